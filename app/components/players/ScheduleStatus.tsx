import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useStyles} from '../../context/ThemeContext';
import type {ProgressSummary} from '../../domain/scheduleProgress';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {radii, spacing} from '../../styles/metrics';
import type {Theme} from '../../styles/theme';
import {AppText} from '../AppText';
import {FadeInView} from '../FadeInView';
import {Picture} from '../Picture';
import {ProgressBar} from '../ProgressBar';
import {Row} from '../Row';

/** The progress bar, which becomes "All done" once no step is open. */
export function ScheduleStatus({
  doneCount,
  totalCount,
  currentIndex,
}: ProgressSummary) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const isFinished = currentIndex === null;
  useAnnouncement(isFinished ? t('players.allDone') : null);

  if (isFinished) {
    return (
      <FadeInView style={styles.banner}>
        <Picture imageId="star" style={styles.star} />
        <AppText
          role="heading"
          variant="title"
          color="onStatus"
          maxFontSizeMultiplier={1.4}>
          {t('players.allDone')}
        </AppText>
      </FadeInView>
    );
  }

  const label = t('players.progress', {done: doneCount, total: totalCount});
  return (
    <Row>
      <ProgressBar
        ratio={doneCount / totalCount}
        label={label}
        style={styles.bar}
      />
      <AppText
        variant="label"
        weight="semibold"
        color="secondaryText"
        maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </Row>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    bar: {flex: 1},
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.md,
      padding: spacing.sm,
      borderRadius: radii.dialog,
      backgroundColor: colors.success,
    },
    star: {width: 36, height: 36},
  });
