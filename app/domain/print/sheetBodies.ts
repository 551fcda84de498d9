import {CARD_COLUMN_COUNTS} from './geometry';
import {escapeHtml, renderPicture, renderText} from './html';
import type {PrintLayout} from './layouts';
import type {Size} from './paper';
import type {PrintEntry} from './printDocument';

// All lengths are in points.
/** A tile's border and padding, on both sides together. */
const TILE_INSET = 22;
const MAX_CAPTION_HEIGHT_RATIO = 0.3;

/** A row's border and vertical padding, on both sides together. */
const ROW_INSET = 14;
/** A row's number, checkbox, gaps and horizontal padding. */
const ROW_CONTROLS_WIDTH = 156;
const NOTE_HEIGHT = 16;

/** The text frame's border and padding, on both sides together. */
const STORY_TEXT_INSET = 52;
const MAX_STORY_TEXT_HEIGHT_RATIO = 0.42;

interface SheetBody {
  entries: PrintEntry[];
  /** The index of `entries[0]` in the whole document. */
  firstEntryIndex: number;
  slotSize: Size;
}

function renderRow(
  {text, picture, note}: PrintEntry,
  stepNumber: number,
  size: Size,
): string {
  const innerHeight = size.height - ROW_INSET;
  const textBox = {
    width: size.width - ROW_CONTROLS_WIDTH - innerHeight,
    height: innerHeight - (note ? NOTE_HEIGHT : 0),
  };
  return `<div class="row" style="height:${size.height}pt">
    <div class="number">${stepNumber}</div>
    ${picture ? renderPicture(picture.dataUri, `width:${innerHeight}pt`) : ''}
    <div class="step">
      ${renderText('caption', text, textBox, 24)}
      ${note ? `<p class="note">${escapeHtml(note)}</p>` : ''}
    </div>
    <div class="checkbox"></div>
  </div>`;
}

function renderChecklist(body: SheetBody): string {
  const rows = body.entries.map((entry, index) =>
    renderRow(entry, body.firstEntryIndex + index + 1, body.slotSize),
  );
  return `<div class="rows">${rows.join('')}</div>`;
}

function renderTile(
  {text, picture}: PrintEntry,
  size: Size,
  maxFontSize: number,
): string {
  const textBox = {
    width: size.width - TILE_INSET,
    height: picture
      ? size.height * MAX_CAPTION_HEIGHT_RATIO
      : size.height - 2 * TILE_INSET,
  };
  return `<div class="tile" style="width:${size.width}pt;height:${size.height}pt">
    ${picture ? renderPicture(picture.dataUri) : ''}
    ${renderText('caption', text, textBox, maxFontSize)}
  </div>`;
}

function renderTiles(
  {entries, slotSize}: SheetBody,
  maxFontSize: number,
): string {
  return entries
    .map(entry => renderTile(entry, slotSize, maxFontSize))
    .join('');
}

function renderCards(
  body: SheetBody,
  columnCount: number,
  maxFontSize: number,
): string {
  return `<div class="cards" style="grid-template-columns:repeat(${columnCount},auto)">${renderTiles(body, maxFontSize)}</div>`;
}

function renderStoryPage({
  entries: [{text, picture}],
  slotSize: size,
}: SheetBody): string {
  const textBox = {
    width: size.width - STORY_TEXT_INSET,
    height: picture
      ? size.height * MAX_STORY_TEXT_HEIGHT_RATIO
      : size.height - STORY_TEXT_INSET,
  };
  return `<div class="page">
    ${picture ? renderPicture(picture.dataUri) : ''}
    ${renderText('prose', text, textBox, picture ? 24 : 30)}
  </div>`;
}

export const BODY_RENDERERS: Record<PrintLayout, (body: SheetBody) => string> =
  {
    checklist: renderChecklist,
    stepCards: body => renderCards(body, CARD_COLUMN_COUNTS.stepCards, 14),
    board: body => `<div class="board">${renderTiles(body, 24)}</div>`,
    choiceCards: body => renderCards(body, CARD_COLUMN_COUNTS.choiceCards, 20),
    storyPages: renderStoryPage,
  };
