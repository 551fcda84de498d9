import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import type {StaticScreenProps} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {QuestionPage} from '../../components/academy/QuestionPage';
import {QuizResultActions} from '../../components/academy/QuizResultActions';
import {QuizSummary} from '../../components/academy/QuizSummary';
import {Button} from '../../components/Button';
import {FieldError} from '../../components/FieldError';
import {Screen} from '../../components/Screen';
import {getAcademyModule} from '../../content/academy/academyModules';
import {gradeQuiz} from '../../domain/academy';
import {useSaveModuleProgress} from '../../hooks/useAcademyProgress';

export function AcademyQuizScreen({
  route,
}: StaticScreenProps<{moduleId: string}>) {
  const {t} = useTranslation();
  const {id: moduleId, title, quiz} = getAcademyModule(route.params.moduleId);
  const [questionIndex, setQuestionIndex] = useState(0);
  const [chosenIndexes, setChosenIndexes] = useState<number[]>([]);
  const saveProgress = useSaveModuleProgress();

  const saveResult = (indexes: number[]) => {
    const {score, completed} = gradeQuiz(quiz, indexes);
    saveProgress.mutate({moduleId, score, completed});
  };

  // The last answer saves the result, so leaving before the summary loses nothing.
  const chooseOption = (optionIndex: number) => {
    const indexes = [...chosenIndexes, optionIndex];
    setChosenIndexes(indexes);
    if (indexes.length === quiz.length) {
      saveResult(indexes);
    }
  };

  const saveFailure = saveProgress.isError && (
    <>
      <FieldError message={t('academy.result.saveFailed')} />
      <Button
        variant="outline"
        label={t('academy.result.saveAgain')}
        onPress={() => saveResult(chosenIndexes)}
      />
    </>
  );

  if (questionIndex === quiz.length) {
    return (
      <Screen
        key="summary"
        title={title}
        leading="close"
        footer={
          <>
            {saveFailure}
            <QuizResultActions
              moduleId={moduleId}
              isPassed={gradeQuiz(quiz, chosenIndexes).completed}
            />
          </>
        }>
        <QuizSummary
          quiz={quiz}
          chosenIndexes={chosenIndexes}
          bestScore={saveProgress.data?.score}
        />
      </Screen>
    );
  }

  const isAnswered = questionIndex < chosenIndexes.length;
  const isLastQuestion = questionIndex === quiz.length - 1;

  return (
    <Screen
      title={t('academy.quiz.title')}
      leading="close"
      layout="bare"
      footer={
        <>
          {saveFailure}
          <Button
            trailingIcon={faChevronRight}
            label={t(
              isLastQuestion ? 'academy.quiz.showResult' : 'academy.quiz.next',
            )}
            disabled={!isAnswered}
            onPress={() => setQuestionIndex(questionIndex + 1)}
          />
        </>
      }>
      <QuestionPage
        key={questionIndex}
        quiz={quiz}
        questionIndex={questionIndex}
        chosenIndex={chosenIndexes.at(questionIndex)}
        onChoose={chooseOption}
      />
    </Screen>
  );
}
