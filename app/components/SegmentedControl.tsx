import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

import {useStyles} from '../context/ThemeContext';
import {radii, spacing, touchSizes} from '../styles/metrics';
import type {Theme} from '../styles/theme';
import {AppText} from './AppText';
import {Icon, type IconDefinition} from './Icon';
import {Touchable} from './Touchable';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value> {
  label: string;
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

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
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
            {option.icon && <Icon icon={option.icon} size={14} color={color} />}
            <AppText
              variant="label"
              weight="semibold"
              color={color}
              align="center"
              maxFontSizeMultiplier={1.4}
              style={styles.label}>
              {option.label}
            </AppText>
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
