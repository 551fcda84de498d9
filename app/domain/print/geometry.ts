import type {PrintLayout} from './layouts';
import type {Size} from './paper';

// All lengths are in points.
export const MARGIN = 36;
export const HEADER_HEIGHT = 44;
export const HEADER_GAP = 16;
export const FOOTER_GAP = 8;
export const FOOTER_HEIGHT = 44;
export const BOTTOM_MARGIN = 20;
export const ROW_GAP = 8;
export const TILE_GAP = 14;

/** A 512 px starter drawing looks soft when it is printed any larger. */
export const MAX_STORY_PICTURE_HEIGHT = 420;

const MAX_ROW_HEIGHT = 116;
/** Cards have one size on every paper, so that a reprint matches a laminated set. */
const STEP_CARD_SIZE = {width: 144, height: 144};
const CHOICE_CARD_SIZE = {width: 198, height: 198};

/** The area of a sheet between its header and its footer. */
export function getBodySize(paperSize: Size): Size {
  const headerExtent = MARGIN + HEADER_HEIGHT + HEADER_GAP;
  const footerExtent = FOOTER_GAP + FOOTER_HEIGHT + BOTTOM_MARGIN;
  return {
    width: paperSize.width - 2 * MARGIN,
    height: paperSize.height - headerExtent - footerExtent,
  };
}

/** Cards stay in aligned columns, so that a paper cutter can separate them. */
export const CARD_COLUMN_COUNTS = {stepCards: 3, choiceCards: 2};

function divideLength(length: number, count: number, gap: number): number {
  return Math.floor((length - gap * (count - 1)) / count);
}

/** The area of one entry, when the fullest sheet holds `slotCount` entries. */
export function getSlotSize(
  layout: PrintLayout,
  slotCount: number,
  bodySize: Size,
): Size {
  switch (layout) {
    case 'checklist':
      return {
        width: bodySize.width,
        height: Math.min(
          MAX_ROW_HEIGHT,
          divideLength(bodySize.height, slotCount, ROW_GAP),
        ),
      };
    case 'board': {
      const columnCount = slotCount <= 2 ? 1 : 2;
      const rowCount = Math.ceil(slotCount / columnCount);
      return {
        width: divideLength(bodySize.width, columnCount, TILE_GAP),
        height: divideLength(bodySize.height, rowCount, TILE_GAP),
      };
    }
    case 'stepCards':
      return STEP_CARD_SIZE;
    case 'choiceCards':
      return CHOICE_CARD_SIZE;
    case 'storyPages':
      return bodySize;
  }
}
