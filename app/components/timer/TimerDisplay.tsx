import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {useStyles} from '../../context/ThemeContext';
import type {TimerState} from '../../domain/timer';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useIsLandscape} from '../../hooks/useIsLandscape';
import {useTimeLeft} from '../../hooks/useTimeLeft';
import {radii, spacing} from '../../styles/metrics';
import {pictureColors} from '../../styles/palettes';
import {createCardSurface} from '../../styles/surfaces';
import type {Theme} from '../../styles/theme';
import {AppText} from '../AppText';
import {Picture} from '../Picture';
import {CountdownText} from './CountdownText';
import {TimerDial} from './TimerDial';

/** The countdown's font size, as a share of the window's shorter side. */
const FONT_SIZE_RATIO = 0.15;

/** The picture, the pie and the countdown. At zero, the picture takes the larger share. */
export function TimerDisplay({timer}: {timer: TimerState}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const isLandscape = useIsLandscape();
  const {width, height} = useWindowDimensions();
  const {remainingSec, remainingRatio} = useTimeLeft(timer);
  const {status} = timer.phase;
  const {imageId} = timer.configuration;
  const isFinished = status === 'finished';
  const fontSize = Math.round(Math.min(width, height) * FONT_SIZE_RATIO);
  const shownImageId = imageId ?? (isFinished ? 'bell' : null);
  useAnnouncement(isFinished ? t('timer.timeIsUp') : null);

  return (
    <View style={[styles.layout, isLandscape && styles.landscapeLayout]}>
      {shownImageId !== null && (
        <View style={[styles.pictureArea, isFinished && styles.largeArea]}>
          <Picture
            imageId={shownImageId}
            style={[styles.picture, isLandscape && styles.landscapePicture]}
          />
        </View>
      )}
      <View style={[styles.dialArea, !isFinished && styles.largeArea]}>
        <View style={StyleSheet.absoluteFill}>
          <TimerDial ratio={remainingRatio} />
        </View>
      </View>
      <View style={styles.time}>
        {isFinished ? (
          <AppText
            role="heading"
            weight="bold"
            allowFontScaling={false}
            style={{fontSize: fontSize * 0.8, lineHeight: fontSize * 1.2}}>
            {t('timer.timeIsUp')}
          </AppText>
        ) : (
          <CountdownText remainingSec={remainingSec} fontSize={fontSize} />
        )}
        <AppText
          variant="button"
          color="secondaryText"
          maxFontSizeMultiplier={1.4}>
          {status === 'paused' ? t('timer.paused') : '\u00a0'}
        </AppText>
      </View>
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    layout: {flex: 1, gap: spacing.xl, paddingTop: spacing.sm},
    landscapeLayout: {flexDirection: 'row', paddingTop: 0},
    pictureArea: {flex: 3, alignItems: 'center', justifyContent: 'center'},
    dialArea: {flex: 3},
    largeArea: {flex: 5},
    picture: {
      ...createCardSurface(theme),
      height: '100%',
      maxWidth: '100%',
      aspectRatio: 1,
      padding: spacing.md,
      borderRadius: radii.dialog,
      backgroundColor: pictureColors.surface,
    },
    landscapePicture: {width: '100%', height: 'auto', maxHeight: '100%'},
    time: {alignItems: 'center', justifyContent: 'center'},
  });
