import type {TextSize} from '../domain/preferences';
import {palettes, type Palette} from './palettes';
import {createTypography, type Typography} from './typography';

export interface Theme {
  colors: Palette;
  typography: Typography;
  isDark: boolean;
}

interface ThemeOptions {
  isDark: boolean;
  highContrast: boolean;
  textSize: TextSize;
}

export function createTheme({
  isDark,
  highContrast,
  textSize,
}: ThemeOptions): Theme {
  const standardPalette = isDark ? palettes.dark : palettes.light;
  const highContrastPalette = isDark
    ? palettes.highContrastDark
    : palettes.highContrastLight;

  return {
    colors: highContrast ? highContrastPalette : standardPalette,
    typography: createTypography(textSize),
    isDark,
  };
}
