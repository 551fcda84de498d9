import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import {faCircleXmark} from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import {faLightbulb} from '@fortawesome/free-solid-svg-icons/faLightbulb';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  gradeQuiz,
  PASSING_SCORE,
  type QuizQuestion,
} from '../../domain/academy';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {spacing} from '../../styles/metrics';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Row} from '../Row';
import {SectionCard} from '../SectionCard';
import {IconLabel} from './IconLabel';
import {IllustratedCard} from './IllustratedCard';

interface QuizSummaryProps {
  quiz: QuizQuestion[];
  chosenIndexes: number[];
  /** The best score of all attempts, once this one is stored. */
  bestScore: number | undefined;
}

export function QuizSummary({
  quiz,
  chosenIndexes,
  bestScore = 0,
}: QuizSummaryProps) {
  const {t} = useTranslation();
  const {correctCount, score, completed} = gradeQuiz(quiz, chosenIndexes);
  const missedQuestions = quiz.filter(
    ({answerIndex}, index) => chosenIndexes[index] !== answerIndex,
  );
  const title = t(
    completed ? 'academy.result.passedTitle' : 'academy.result.failedTitle',
  );
  const scoreLabel = t('academy.result.score', {
    correctCount,
    questionCount: quiz.length,
    score,
  });
  useAnnouncement(`${title}. ${scoreLabel}`);

  return (
    <>
      <IllustratedCard imageId={completed ? 'trophy' : 'seedling'}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <Row style={styles.marks}>
          {quiz.map(question =>
            missedQuestions.includes(question) ? (
              <Icon
                key={question.prompt}
                icon={faCircleXmark}
                size={28}
                color="outline"
              />
            ) : (
              <Icon
                key={question.prompt}
                icon={faCircleCheck}
                size={28}
                color="success"
              />
            ),
          )}
        </Row>
        <AppText weight="medium" align="center">
          {scoreLabel}
        </AppText>
        {!completed && bestScore < PASSING_SCORE && (
          <AppText color="secondaryText" align="center">
            {t('academy.result.failedMessage', {passingScore: PASSING_SCORE})}
          </AppText>
        )}
        {bestScore > score && (
          <AppText color="secondaryText" align="center">
            {t('academy.result.bestKept', {score: bestScore})}
          </AppText>
        )}
      </IllustratedCard>
      {missedQuestions.length > 0 && (
        <SectionCard icon={faLightbulb} title={t('academy.result.review')}>
          {missedQuestions.map(({prompt, options, answerIndex}) => (
            <View key={prompt} style={styles.question}>
              <AppText weight="medium">{prompt}</AppText>
              <IconLabel
                icon={faCircleCheck}
                label={options[answerIndex].text}
                color="success"
              />
              <AppText variant="label" color="secondaryText">
                {options[answerIndex].explanation}
              </AppText>
            </View>
          ))}
        </SectionCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  marks: {justifyContent: 'center', gap: spacing.sm},
  question: {gap: spacing.xs, paddingBottom: spacing.xs},
});
