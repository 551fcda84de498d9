import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';

import {useStyles} from '../context/ThemeContext';
import {radii, spacing} from '../styles/metrics';
import type {Theme} from '../styles/theme';
import {AppText} from './AppText';
import {Icon, type IconDefinition} from './Icon';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** When given, the chip is a checkbox; otherwise it is a button. */
  isSelected?: boolean;
  trailingIcon?: IconDefinition;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  isSelected,
  trailingIcon,
  accessibilityLabel = label,
  style,
}: ChipProps) {
  const styles = useStyles(createStyles);
  const color = isSelected ? 'onFill' : 'text';

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      hitSlop={spacing.xs}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected, style]}>
      {isSelected && <Icon icon={faCheck} size={12} color={color} />}
      <AppText
        variant="label"
        weight="medium"
        color={color}
        numberOfLines={1}
        style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon icon={trailingIcon} size={12} color={color} />}
    </Touchable>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    chip: {
      minHeight: 40,
      maxWidth: 260,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      borderRadius: radii.round,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.card,
    },
    selected: {backgroundColor: colors.fill, borderColor: colors.fill},
    label: {flexShrink: 1},
  });
