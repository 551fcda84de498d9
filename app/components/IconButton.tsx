import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';

import {useTheme} from '../context/ThemeContext';
import {radii, touchSizes} from '../styles/metrics';
import {Icon, type IconDefinition} from './Icon';
import {Touchable} from './Touchable';

const variantColors = {
  filled: {background: 'fill', foreground: 'onFill'},
  tinted: {background: 'tint', foreground: 'accent'},
  danger: {background: 'danger', foreground: 'onStatus'},
  plain: {background: null, foreground: 'secondaryText'},
  header: {background: null, foreground: 'onFill'},
} as const;

interface IconButtonProps {
  icon: IconDefinition;
  label: string;
  onPress: () => void;
  variant?: keyof typeof variantColors;
  size?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = touchSizes.standard,
  disabled,
  style,
}: IconButtonProps) {
  const {colors} = useTheme();
  const {background, foreground} = variantColors[variant];

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        {width: size, height: size},
        background && {backgroundColor: colors[background]},
        style,
      ]}>
      <Icon icon={icon} size={Math.round(size * 0.4)} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
