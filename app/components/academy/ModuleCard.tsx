import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {useStyles} from '../../context/ThemeContext';
import {estimateMinutes, type AcademyModule} from '../../domain/academy';
import type {ModuleProgress} from '../../domain/records';
import {spacing} from '../../styles/metrics';
import {createRowCardSurface} from '../../styles/surfaces';
import type {Theme} from '../../styles/theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Thumbnail} from '../Picture';
import {Touchable} from '../Touchable';

const NARROW_WINDOW_WIDTH = 360;

interface ModuleCardProps {
  module: AcademyModule;
  progress: ModuleProgress | undefined;
  /** Marks the first module that is not complete. */
  isNext: boolean;
  onPress: () => void;
}

export function ModuleCard({
  module,
  progress,
  isNext,
  onPress,
}: ModuleCardProps) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const thumbnailSize =
    useWindowDimensions().width < NARROW_WINDOW_WIDTH ? 44 : 64;
  const isComplete = progress?.completed ?? false;
  const status = [
    isComplete && t('academy.complete'),
    isNext && t('academy.upNext'),
    progress
      ? t('academy.bestScore', {score: progress.score})
      : t('academy.length', {
          lessonCount: module.lessons.length,
          minutes: estimateMinutes(module),
        }),
  ]
    .filter(Boolean)
    .join(' · ');
  const pendingColor = isNext ? 'accent' : 'secondaryText';

  return (
    <Touchable
      aria-label={`${module.title}, ${module.summary} ${status}`}
      onPress={onPress}
      style={[styles.card, isNext && styles.next]}>
      <Thumbnail imageId={module.imageId} size={thumbnailSize} />
      <View style={styles.text}>
        <AppText weight="semibold">{module.title}</AppText>
        <AppText variant="label" color="secondaryText">
          {module.summary}
        </AppText>
        <AppText
          variant="caption"
          weight="medium"
          color={isComplete ? 'success' : pendingColor}>
          {status}
        </AppText>
      </View>
      {isComplete ? (
        <Icon icon={faCircleCheck} size={24} color="success" />
      ) : (
        <Icon icon={faChevronRight} size={14} color={pendingColor} />
      )}
    </Touchable>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    card: createRowCardSurface(theme),
    next: {
      borderWidth: 2,
      borderColor: theme.colors.accent,
      padding: spacing.md - 1,
    },
    text: {flex: 1, gap: 2},
  });
