import {LINE_HEIGHT} from './fitText';
import {
  BOTTOM_MARGIN,
  FOOTER_GAP,
  FOOTER_HEIGHT,
  getBodySize,
  HEADER_GAP,
  HEADER_HEIGHT,
  MARGIN,
  MAX_STORY_PICTURE_HEIGHT,
  ROW_GAP,
  TILE_GAP,
} from './geometry';
import type {PrintLayout} from './layouts';
import type {Size} from './paper';

export const PRINT_COLORS = {
  text: '#212529',
  secondaryText: '#495057',
  rowBorder: '#b9c4ce',
  cutLine: '#7e8d9d',
};

/** The app's area colors, each with a tint that is light on ink. */
const SCHEDULE_COLORS = {accent: '#0077b6', tint: '#e7f5ff'};
const BOARD_COLORS = {accent: '#2a9d8f', tint: '#e8f6f4'};
export const LAYOUT_COLORS: Record<
  PrintLayout,
  {accent: string; tint: string}
> = {
  checklist: SCHEDULE_COLORS,
  stepCards: SCHEDULE_COLORS,
  board: BOARD_COLORS,
  choiceCards: BOARD_COLORS,
  storyPages: {accent: '#7b61c9', tint: '#f5f2fc'},
};

/**
 * Margins are padding, because iOS ignores `@page` margins. A sheet ends above
 * the bottom margin, so a rounding error cannot spill onto a blank page.
 */
export function buildStylesheet(layout: PrintLayout, paperSize: Size): string {
  const {accent, tint} = LAYOUT_COLORS[layout];
  return `
@page { size: ${paperSize.width}pt ${paperSize.height}pt; margin: 0; }
* { box-sizing: border-box; margin: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { width: ${paperSize.width}pt; color: ${PRINT_COLORS.text}; background: #fff; font-family: Lexend, system-ui, sans-serif; line-height: ${LINE_HEIGHT}; }
p { white-space: pre-line; overflow-wrap: anywhere; unicode-bidi: plaintext; }

.sheet { height: ${paperSize.height - BOTTOM_MARGIN}pt; padding: ${MARGIN}pt ${MARGIN}pt 0; overflow: hidden; break-inside: avoid; }
.sheet + .sheet { break-before: page; }
header { display: flex; align-items: center; gap: 12pt; height: ${HEADER_HEIGHT}pt; margin-bottom: ${HEADER_GAP}pt; border-bottom: 3pt solid ${accent}; }
.title { flex: 1; }
.sheet-number { padding: 3pt 10pt; border-radius: 12pt; background: ${tint}; font-size: 11pt; }
main { height: ${getBodySize(paperSize).height}pt; }
footer { display: flex; align-items: flex-end; height: ${FOOTER_HEIGHT}pt; margin-top: ${FOOTER_GAP}pt; color: ${PRINT_COLORS.secondaryText}; }
.credits { flex: 1; }

.picture { position: relative; }
.picture img { position: absolute; top: 0; right: 0; bottom: 0; left: 0; width: 100%; height: 100%; object-fit: contain; }

.rows { display: grid; gap: ${ROW_GAP}pt; }
.row { display: flex; align-items: center; gap: 16pt; padding: 5pt 18pt 5pt 14pt; border: 1.5pt solid ${PRINT_COLORS.rowBorder}; border-radius: 14pt; }
.row .picture { flex: none; align-self: stretch; }
.number { flex: none; width: 32pt; border-radius: 50%; background: ${tint}; font-size: 14pt; line-height: 32pt; text-align: center; }
.step { flex: 1; min-width: 0; }
.note { color: ${PRINT_COLORS.secondaryText}; font-size: 11pt; }
.checkbox { flex: none; width: 40pt; height: 40pt; border: 2.25pt solid ${accent}; border-radius: 10pt; }

.tile { display: flex; flex-direction: column; justify-content: center; gap: 4pt; padding: 8pt; border: 2.25pt solid ${accent}; border-radius: 14pt; text-align: center; }
.tile .picture { flex: 1; }
.board { display: flex; flex-wrap: wrap; justify-content: center; gap: ${TILE_GAP}pt; }
.cards { display: grid; justify-content: center; gap: ${TILE_GAP}pt; }
.cards .tile { position: relative; }
.cards .tile::after { content: ''; position: absolute; top: -7pt; right: -7pt; bottom: -7pt; left: -7pt; border: 0.75pt dashed ${PRINT_COLORS.cutLine}; border-radius: 18pt; }

.page { display: flex; flex-direction: column; justify-content: center; gap: 20pt; height: 100%; }
.page .picture { flex: 1; }
.page img { max-height: ${MAX_STORY_PICTURE_HEIGHT}pt; margin: auto; }
.prose { padding: 22pt 26pt; border-radius: 16pt; background: ${tint}; }
.prose:empty, .tile .caption:empty { display: none; }
`;
}
