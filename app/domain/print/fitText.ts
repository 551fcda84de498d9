import type {Size} from './paper';

export const LINE_HEIGHT = 1.35;

const MIN_FONT_SIZE = 4;
const FONT_SIZE_STEP = 0.5;
/** Below this size, line breaks are given up before the text shrinks further. */
const MIN_MULTILINE_FONT_SIZE = 7;
const SPACE_WIDTH = 0.34;

/** Upper estimates of glyph widths in em, for Lexend and its fallback fonts. */
const GLYPH_WIDTHS: [RegExp, number][] = [
  [/[fijlrtI.,:;!'’]/, 0.44],
  [/[mwMW@%]/, 1.08],
  [/[a-z0-9]/, 0.65],
  [/[\u0020-\u052f]/, 0.85],
  [/\p{Mn}/u, 0],
  [/[\u0590-\u0eff]/, 0.85],
];
const WIDEST_GLYPH_WIDTH = 1.3;

function estimateWordWidth(word: string): number {
  let width = 0;
  for (const character of word) {
    const match = GLYPH_WIDTHS.find(([pattern]) => pattern.test(character));
    width += match?.[1] ?? WIDEST_GLYPH_WIDTH;
  }
  return width;
}

/** Simulates greedy wrapping of one paragraph. All widths are in em. */
function countLines(wordWidths: number[], lineWidth: number): number {
  let lineCount = 1;
  let usedWidth = 0;
  for (const wordWidth of wordWidths) {
    if (usedWidth > 0 && usedWidth + wordWidth > lineWidth) {
      lineCount += 1;
      usedWidth = 0;
    }
    usedWidth += wordWidth;
    while (usedWidth > lineWidth) {
      lineCount += 1;
      usedWidth -= lineWidth - WIDEST_GLYPH_WIDTH;
    }
    usedWidth += SPACE_WIDTH;
  }
  return lineCount;
}

function findFontSize(text: string, box: Size, maxFontSize: number): number {
  const paragraphs = text
    .split('\n')
    .map(paragraph => paragraph.split(/\s+/).map(estimateWordWidth));
  const estimateHeight = (fontSize: number) =>
    paragraphs.reduce(
      (lineCount, words) => lineCount + countLines(words, box.width / fontSize),
      0,
    ) *
    fontSize *
    LINE_HEIGHT;

  let fontSize = maxFontSize;
  while (fontSize > MIN_FONT_SIZE && estimateHeight(fontSize) > box.height) {
    fontSize -= FONT_SIZE_STEP;
  }
  return fontSize;
}

/**
 * Chooses the largest font size, in points, at which `text` fits in `box`.
 * Android prints with JavaScript off, so the page cannot measure itself.
 * Line breaks become spaces only when the text would be illegible with them.
 */
export function fitText(
  text: string,
  box: Size,
  maxFontSize: number,
): {text: string; fontSize: number} {
  const fontSize = findFontSize(text, box, maxFontSize);
  return fontSize < MIN_MULTILINE_FONT_SIZE && text.includes('\n')
    ? fitText(text.replace(/\s+/g, ' '), box, maxFontSize)
    : {text, fontSize};
}
