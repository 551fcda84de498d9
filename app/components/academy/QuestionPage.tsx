import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, type LayoutChangeEvent} from 'react-native';

import type {QuizQuestion} from '../../domain/academy';
import {spacing} from '../../styles/metrics';
import {AppText} from '../AppText';
import {GradedOption, OpenOption} from './QuizOption';
import {SequencePage} from './SequencePage';

interface QuestionPageProps {
  quiz: QuizQuestion[];
  questionIndex: number;
  /** Undefined until the question is answered. */
  chosenIndex: number | undefined;
  onChoose: (optionIndex: number) => void;
}

export function QuestionPage({
  quiz,
  questionIndex,
  chosenIndex,
  onChoose,
}: QuestionPageProps) {
  const {t} = useTranslation();
  const {prompt, options, answerIndex} = quiz[questionIndex];
  // The explanations can push the chosen option off a small screen.
  const [chosenOptionBottom, setChosenOptionBottom] = useState(0);
  const measureChosenOption = ({nativeEvent: {layout}}: LayoutChangeEvent) =>
    setChosenOptionBottom(layout.y + layout.height);

  return (
    <SequencePage
      positionLabel={t('academy.quiz.position', {
        number: questionIndex + 1,
        total: quiz.length,
      })}
      ratio={(questionIndex + 1) / quiz.length}
      visibleOffset={chosenOptionBottom}>
      <AppText
        role="heading"
        variant="title"
        weight="semibold"
        style={styles.prompt}>
        {prompt}
      </AppText>
      {options.map((option, index) =>
        chosenIndex === undefined ? (
          <OpenOption
            key={option.text}
            option={option}
            onPress={() => onChoose(index)}
          />
        ) : (
          <GradedOption
            key={option.text}
            option={option}
            isChosen={index === chosenIndex}
            isCorrect={index === answerIndex}
            onLayout={index === chosenIndex ? measureChosenOption : undefined}
          />
        ),
      )}
    </SequencePage>
  );
}

const styles = StyleSheet.create({
  prompt: {marginVertical: spacing.sm},
});
