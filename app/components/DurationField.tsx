import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {useStyles, useTheme} from '../context/ThemeContext';
import {
  joinDuration,
  splitDuration,
  type DurationParts,
} from '../domain/duration';
import {useDurationFormatter} from '../hooks/useDurationFormatter';
import {spacing} from '../styles/metrics';
import type {Theme} from '../styles/theme';
import {Chip} from './Chip';
import {FieldError} from './FieldError';
import {TextField} from './TextField';

const QUICK_DURATIONS_SEC = [30, 60, 120, 180, 300, 600, 900, 1800];
/** A chip's minimum width, in multiples of its font size. */
const CHIP_WIDTH_RATIO = 5;
const UNITS = ['hours', 'minutes', 'seconds'] as const;

interface DurationFieldProps {
  valueSec: number;
  /** Receives any typed total, such as 0 or 99 hours; the form validates it. */
  onChange: (valueSec: number) => void;
  error?: string;
}

/** Hours, minutes and seconds fields, with quick durations. */
export function DurationField({valueSec, onChange, error}: DurationFieldProps) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {typography} = useTheme();
  const {fontScale} = useWindowDimensions();
  const formatDuration = useDurationFormatter();
  // Typed parts stay as typed (90 minutes) for as long as they add up to `valueSec`.
  const [typedParts, setTypedParts] = useState(() => splitDuration(valueSec));
  const parts =
    joinDuration(typedParts) === valueSec
      ? typedParts
      : splitDuration(valueSec);

  const changePart = (unit: keyof DurationParts, text: string) => {
    const nextParts = {...parts, [unit]: Number(text.replace(/\D/g, ''))};
    setTypedParts(nextParts);
    onChange(joinDuration(nextParts));
  };

  return (
    <View style={styles.container}>
      <View style={styles.fields}>
        {UNITS.map(unit => (
          <TextField
            key={unit}
            label={t(`duration.fields.${unit}`)}
            value={parts[unit] === 0 ? '' : String(parts[unit])}
            placeholder="0"
            onChangeText={text => changePart(unit, text)}
            keyboardType="number-pad"
            returnKeyType="done"
            maxLength={2}
            selectTextOnFocus
            containerStyle={styles.field}
            style={styles.input}
          />
        ))}
      </View>
      <FieldError message={error} />
      <View style={styles.chips}>
        {QUICK_DURATIONS_SEC.map(durationSec => (
          <Chip
            key={durationSec}
            label={formatDuration(durationSec)}
            isSelected={durationSec === valueSec}
            onPress={() => onChange(durationSec)}
            style={[
              styles.chip,
              {
                minWidth:
                  typography.label.fontSize * CHIP_WIDTH_RATIO * fontScale,
              },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const createStyles = ({typography}: Theme) =>
  StyleSheet.create({
    container: {gap: spacing.md},
    fields: {flexDirection: 'row', gap: spacing.sm},
    field: {flex: 1},
    input: {
      minHeight: 56,
      textAlign: 'center',
      fontFamily: typography.title.fontFamily,
      fontSize: typography.title.fontSize,
    },
    chips: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
    chip: {
      flexGrow: 1,
      flexBasis: '22%',
      justifyContent: 'center',
      gap: spacing.xs,
      paddingHorizontal: 0,
    },
  });
