import {Text, type TextProps, type TextStyle} from 'react-native';

import {useTheme} from '../context/ThemeContext';
import type {Palette} from '../styles/palettes';
import {
  fontFamilies,
  type FontWeight,
  type Typography,
} from '../styles/typography';

export interface AppTextProps extends TextProps {
  variant?: keyof Typography;
  color?: keyof Palette;
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...textProps
}: AppTextProps) {
  const {colors, typography} = useTheme();

  return (
    <Text
      {...textProps}
      style={[
        typography[variant],
        {color: colors[color], textAlign: align},
        weight && {fontFamily: fontFamilies[weight]},
        style,
      ]}
    />
  );
}
