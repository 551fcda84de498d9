import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {useStyles, useTheme} from '../context/ThemeContext';
import {radii, spacing, touchSizes} from '../styles/metrics';
import type {Theme} from '../styles/theme';
import {AppText} from './AppText';
import {Icon, type IconDefinition} from './Icon';
import {Touchable} from './Touchable';

const foregroundColors = {
  primary: 'onFill',
  outline: 'accent',
  text: 'accent',
  danger: 'onStatus',
  dangerOutline: 'danger',
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof foregroundColors;
  icon?: IconDefinition;
  trailingIcon?: IconDefinition;
  /** The size of a learner's main control. */
  isLarge?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isLarge = false,
  isBusy = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const styles = useStyles(createStyles);
  const {colors} = useTheme();
  const color = foregroundColors[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isLarge && styles.large, style]}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon icon={icon} size={16} color={color} />
      )}
      <AppText
        variant={isLarge ? 'subtitle' : 'button'}
        color={color}
        align="center"
        style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon icon={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    button: {
      minHeight: touchSizes.standard,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radii.card,
      borderWidth: 1.5,
      borderColor: 'transparent',
    },
    large: {minHeight: touchSizes.learner},
    label: {flexShrink: 1},
    primary: {backgroundColor: colors.fill},
    outline: {backgroundColor: colors.card, borderColor: colors.accent},
    text: {},
    danger: {backgroundColor: colors.danger},
    dangerOutline: {backgroundColor: colors.card, borderColor: colors.danger},
  });
