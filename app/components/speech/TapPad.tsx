import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import {faHandPointer} from '@fortawesome/free-solid-svg-icons/faHandPointer';
import type {TFunction} from 'i18next';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, type GestureResponderEvent} from 'react-native';

import {useServices} from '../../context/ServicesContext';
import {useStyles} from '../../context/ThemeContext';
import {getTempoReading, type TempoReading} from '../../domain/speech/tempo';
import {useTapTimes} from '../../hooks/speech/useTapTimes';
import {radii, spacing} from '../../styles/metrics';
import type {Theme} from '../../styles/theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Row} from '../Row';
import {Touchable} from '../Touchable';

const textProps = {align: 'center', maxFontSizeMultiplier: 1.3} as const;

function formatSignedNumber(value: number): string {
  return value > 0 ? `+${value}` : String(value).replace('-', '−');
}

function describeReading(
  t: TFunction,
  reading: TempoReading | null,
  tapCount: number,
) {
  if (!reading) {
    return {
      title: t(
        tapCount > 0 ? 'speech.tempo.keepTapping' : 'speech.tempo.padPrompt',
      ),
      pace: null,
      detail: t('speech.tempo.padHint'),
    };
  }
  return {
    title: t('speech.tempo.bpm', {value: reading.bpm}),
    pace: t(`speech.tempo.paces.${reading.pace}`),
    detail: t('speech.tempo.deviation', {
      value: formatSignedNumber(reading.deviationBpm),
    }),
  };
}

/** The pad, which shows the tempo that is tapped on it. */
export function TapPad({targetBpm}: {targetBpm: number}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {haptics} = useServices();
  const {tapTimesMs, recordTap} = useTapTimes();
  const reading = getTempoReading(tapTimesMs, targetBpm);
  const hasTouchedDown = useRef(false);

  const handleTouchDown = (event: GestureResponderEvent) => {
    hasTouchedDown.current = true;
    recordTap(event.timeStamp);
    haptics.playTap();
  };

  // TalkBack and switch access press a control without a touch-down.
  const handlePress = (event: GestureResponderEvent) => {
    if (!hasTouchedDown.current) {
      recordTap(event.timeStamp);
    }
    hasTouchedDown.current = false;
  };

  const isOnBeat = reading?.pace === 'onBeat';
  const {title, pace, detail} = describeReading(t, reading, tapTimesMs.length);

  return (
    <Touchable
      aria-label={[t('speech.tempo.pad'), title, pace, detail]
        .filter(Boolean)
        .join(', ')}
      onPressIn={handleTouchDown}
      onPress={handlePress}
      style={[styles.pad, isOnBeat && styles.onBeatPad]}>
      {!reading && <Icon icon={faHandPointer} size={30} />}
      <AppText {...textProps} variant={reading ? 'heading' : 'title'}>
        {title}
      </AppText>
      {pace !== null && (
        <Row style={styles.pace}>
          {isOnBeat && <Icon icon={faCircleCheck} color="success" />}
          <AppText {...textProps} weight="semibold" style={styles.paceText}>
            {pace}
          </AppText>
        </Row>
      )}
      <AppText {...textProps} variant="label" color="secondaryText">
        {detail}
      </AppText>
    </Touchable>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    pad: {
      flex: 1,

      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      padding: spacing.sm,
      borderRadius: radii.dialog,
      borderWidth: 3,
      borderColor: colors.accent,
      backgroundColor: colors.tint,
    },
    onBeatPad: {
      borderColor: colors.success,
      backgroundColor: `${colors.success}1f`,
    },
    pace: {gap: spacing.sm},
    paceText: {flexShrink: 1},
  });
