import {Platform} from 'react-native';

import type {TextSize} from '../domain/preferences';

/** Android selects a bundled font by family name alone, so each weight is a family. */
export const fontFamilies = {
  regular: 'Lexend_400Regular',
  medium: 'Lexend_500Medium',
  semibold: 'Lexend_600SemiBold',
  bold: 'Lexend_700Bold',
};

export type FontWeight = keyof typeof fontFamilies;

const LINE_HEIGHT_RATIO = 1.4;

const BASE_FONT_SIZE = Platform.OS === 'ios' ? 17 : 16;

const textSizeScales: Record<TextSize, number> = {
  small: 0.88,
  medium: 1,
  large: 1.12,
};

export function createTypography(textSize: TextSize) {
  const createStyle = (scale: number, weight: FontWeight) => {
    const fontSize = Math.round(
      BASE_FONT_SIZE * textSizeScales[textSize] * scale,
    );
    return {
      fontFamily: fontFamilies[weight],
      fontSize,
      lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
    };
  };

  return {
    heading: createStyle(1.7, 'bold'),
    title: createStyle(1.4, 'bold'),
    subtitle: createStyle(1.1, 'semibold'),
    body: createStyle(1, 'regular'),
    button: createStyle(0.95, 'semibold'),
    label: createStyle(0.9, 'regular'),
    caption: createStyle(0.75, 'regular'),
  };
}

export type Typography = ReturnType<typeof createTypography>;
