import {useState} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

import {useStyles} from '../context/ThemeContext';
import {useTextWidthEstimator} from '../hooks/useTextWidthEstimator';
import {radii, spacing, touchSizes} from '../styles/metrics';
import type {Theme} from '../styles/theme';
import {AppText} from './AppText';
import {Icon, type IconDefinition} from './Icon';
import {Touchable} from './Touchable';

const TRACK_PADDING = 3;
const MAX_FONT_SCALE = 1.4;

interface SegmentedControlProps<Value> {
  label: string;
  /** An `icon` replaces its label where the labels do not fit. */
  options: readonly {value: Value; label: string; icon?: IconDefinition}[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles(createStyles);
  const estimateWidth = useTextWidthEstimator('label', MAX_FONT_SCALE);
  const [trackWidth, setTrackWidth] = useState(Infinity);
  const labelsWidth = options.reduce(
    (sum, option) => sum + estimateWidth(option.label) + spacing.sm,
    2 * TRACK_PADDING,
  );
  const doLabelsFit = labelsWidth <= trackWidth;

  return (
    <View
      role="radiogroup"
      aria-label={label}
      onLayout={event => setTrackWidth(event.nativeEvent.layout.width)}
      style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onFill' : 'accent';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            hitSlop={TRACK_PADDING}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}>
            {option.icon && !doLabelsFit ? (
              <Icon icon={option.icon} size={20} color={color} />
            ) : (
              <AppText
                variant="label"
                weight="semibold"
                color={color}
                align="center"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={styles.label}>
                {option.label}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      padding: TRACK_PADDING,
      borderRadius: radii.card,
      backgroundColor: colors.tint,
    },
    segment: {
      flexGrow: 1,
      flexShrink: 1,
      minHeight: touchSizes.header,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.xs,
      borderRadius: radii.input,
    },
    selected: {backgroundColor: colors.fill},
    label: {flexShrink: 1},
  });
