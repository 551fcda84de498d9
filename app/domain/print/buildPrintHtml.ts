import {
  FOOTER_HEIGHT,
  getBodySize,
  getSlotSize,
  HEADER_HEIGHT,
} from './geometry';
import {escapeHtml, renderText} from './html';
import {paginateEntries} from './layouts';
import {PAPER_SIZES} from './paper';
import type {PrintDocument, PrintEntry} from './printDocument';
import {BODY_RENDERERS} from './sheetBodies';
import {buildStylesheet} from './stylesheet';

/** The width in points that the sheet number takes from the title. */
const SHEET_NUMBER_WIDTH = 80;

/** Credits are printed on the sheet of their pictures, since sheets get handed out singly. */
function buildCredits(entries: PrintEntry[], creditsLabel: string): string {
  const attributions = new Set(
    entries.flatMap(({picture}) => picture?.attribution ?? []),
  );
  return attributions.size === 0
    ? ''
    : `${creditsLabel} ${[...attributions].join(' · ')}`;
}

function renderSheets(document: PrintDocument): string[] {
  const {title, layout, paper, creditsLabel} = document;
  const size = getBodySize(PAPER_SIZES[paper]);
  const titleBox = {
    width: size.width - SHEET_NUMBER_WIDTH,
    height: HEADER_HEIGHT - 4,
  };
  const creditsBox = {width: size.width, height: FOOTER_HEIGHT};
  const titleFontSize = layout === 'storyPages' ? 18 : 26;
  const titleHtml = renderText('title', title, titleBox, titleFontSize);
  const sheets = paginateEntries(layout, document.entries);

  return sheets.map((entries, sheetIndex) => {
    const slotCount = sheets[0].length;
    const slotSize = getSlotSize(layout, slotCount, size);
    const firstEntryIndex = sheetIndex * slotCount;
    const sheetNumber = `<div class="sheet-number">${sheetIndex + 1} / ${sheets.length}</div>`;
    return `<section class="sheet">
      <header>${titleHtml}${sheets.length > 1 ? sheetNumber : ''}</header>
      <main>${BODY_RENDERERS[layout]({entries, firstEntryIndex, slotSize})}</main>
      <footer>
        ${renderText('credits', buildCredits(entries, creditsLabel), creditsBox, 7)}
      </footer>
    </section>`;
  });
}

/** Builds a self-contained page that prints on exactly `countSheets` sheets. */
export function buildPrintHtml(document: PrintDocument): string {
  const {title, layout, paper, fontDataUri} = document;
  const fontFace = fontDataUri
    ? `@font-face { font-family: Lexend; src: url(${fontDataUri}); font-display: swap; }`
    : '';
  return `<!DOCTYPE html>
<html>
<head>
<meta charset="utf-8">
<title>${escapeHtml(title)}</title>
<style>${fontFace}${buildStylesheet(layout, PAPER_SIZES[paper])}</style>
</head>
<body>${renderSheets(document).join('')}</body>
</html>`;
}
