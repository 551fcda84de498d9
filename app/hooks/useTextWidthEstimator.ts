import {useWindowDimensions} from 'react-native';

import {useTheme} from '../context/ThemeContext';
import type {Typography} from '../styles/typography';

/** The mean width of a bold Lexend character, as a share of the font size. */
const CHARACTER_WIDTH_RATIO = 0.56;

/** Returns a function that estimates a line's width, for choosing a layout before the text is measured. */
export function useTextWidthEstimator(
  variant: keyof Typography,
  maxFontScale: number,
) {
  const {fontSize} = useTheme().typography[variant];
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScale);

  return (text: string): number =>
    text.length * fontSize * fontScale * CHARACTER_WIDTH_RATIO;
}
