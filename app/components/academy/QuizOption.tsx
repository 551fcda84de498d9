import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import {faCircleXmark} from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type ViewProps} from 'react-native';

import {useStyles, useTheme} from '../../context/ThemeContext';
import type {QuizQuestion} from '../../domain/academy';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {radii, spacing, touchSizes} from '../../styles/metrics';
import {createCardSurface} from '../../styles/surfaces';
import type {Theme} from '../../styles/theme';
import {AppText} from '../AppText';
import {Touchable} from '../Touchable';
import {IconLabel} from './IconLabel';

type Option = QuizQuestion['options'][number];

export function OpenOption({
  option,
  onPress,
}: {
  option: Option;
  onPress: () => void;
}) {
  const styles = useStyles(createStyles);

  return (
    <Touchable
      aria-label={option.text}
      onPress={onPress}
      style={[styles.option, styles.open]}>
      <View style={styles.marker} />
      <AppText weight="medium" style={styles.text}>
        {option.text}
      </AppText>
    </Touchable>
  );
}

interface GradedOptionProps {
  option: Option;
  isChosen: boolean;
  isCorrect: boolean;
  onLayout?: ViewProps['onLayout'];
}

/** An option after the question was answered, with the reason why it is or is not the answer. */
export function GradedOption({
  option,
  isChosen,
  isCorrect,
  onLayout,
}: GradedOptionProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const isMarked = isChosen || isCorrect;
  const color = isCorrect ? 'success' : 'danger';
  const chosenVerdict = isCorrect ? 'correct' : 'incorrect';
  const verdict = t(`academy.quiz.${isChosen ? chosenVerdict : 'answer'}`);
  useAnnouncement(isChosen ? `${verdict}. ${option.explanation}` : null);

  return (
    <View
      accessible
      onLayout={onLayout}
      style={[
        styles.option,
        isMarked && {borderWidth: 2, borderColor: colors[color]},
      ]}>
      {isMarked && (
        <IconLabel
          icon={isCorrect ? faCircleCheck : faCircleXmark}
          label={verdict}
          color={color}
        />
      )}
      <AppText weight="medium" color={isMarked ? 'text' : 'secondaryText'}>
        {option.text}
      </AppText>
      <AppText variant="label" color="secondaryText">
        {option.explanation}
      </AppText>
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    option: {
      ...createCardSurface(theme),
      gap: spacing.xs,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
    open: {
      minHeight: touchSizes.learner,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      borderColor: theme.colors.outline,
    },
    marker: {
      width: 22,
      height: 22,
      borderRadius: radii.round,
      borderWidth: 2,
      borderColor: theme.colors.outline,
    },
    text: {flex: 1},
  });
