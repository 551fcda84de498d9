import {execFileSync} from 'node:child_process';
import {test, type Page} from '@playwright/test';

export interface RenderedPdf {
  /** The text of each page, with runs of white space collapsed. */
  pageTexts: string[];
  /** In points, rounded. */
  pageSize: {width: number; height: number};
  /** The number of pictures drawn on each page. */
  pictureCounts: number[];
}

function runPoppler(command: string, ...commandArguments: string[]): string {
  return execFileSync(command, commandArguments, {encoding: 'utf8'});
}

/** Prints `html` with Chromium, as Android does, and reads the PDF back with Poppler. */
export async function renderPdf(
  page: Page,
  html: string,
): Promise<RenderedPdf> {
  const pdfPath = test.info().outputPath('export.pdf');
  await page.setContent(html);
  await page.pdf({path: pdfPath, preferCSSPageSize: true});

  const pageTexts = runPoppler('pdftotext', '-raw', pdfPath, '-')
    .split('\f')
    .slice(0, -1)
    .map(text => text.replace(/\s+/g, ' ').trim());
  const [, width, height] =
    /Page size:\s+([\d.]+) x ([\d.]+)/.exec(runPoppler('pdfinfo', pdfPath)) ??
    [];
  const picturePageNumbers = [
    ...runPoppler('pdfimages', '-list', pdfPath).matchAll(
      /^\s*(\d+)\s+\d+ image/gm,
    ),
  ].map(([, pageNumber]) => Number(pageNumber));

  return {
    pageTexts,
    pageSize: {
      width: Math.round(Number(width)),
      height: Math.round(Number(height)),
    },
    pictureCounts: pageTexts.map(
      (_, index) =>
        picturePageNumbers.filter(pageNumber => pageNumber === index + 1)
          .length,
    ),
  };
}

/** Lists the texts of the loaded page that extend beyond the box meant to hold them. */
export function listOverflowingTexts(page: Page): Promise<string[]> {
  return page.locator('p:not(:empty)').evaluateAll(paragraphs =>
    paragraphs
      .filter(paragraph => {
        const inner = paragraph.getBoundingClientRect();
        const outer = paragraph
          .closest('header, footer, .row, .tile, .page')!
          .getBoundingClientRect();
        return (
          inner.top < outer.top - 1 ||
          inner.bottom > outer.bottom + 1 ||
          inner.right > outer.right + 1
        );
      })
      .map(paragraph => paragraph.textContent),
  );
}
