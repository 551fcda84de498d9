import {readFileSync} from 'node:fs';
import {expect, test} from '@playwright/test';

import {
  MAX_CAPTION_LENGTH,
  MAX_PAGE_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../app/constants/limits';
import {buildPrintHtml} from '../../app/domain/print/buildPrintHtml';
import type {PrintLayout} from '../../app/domain/print/layouts';
import {PAPER_SIZES, type Paper} from '../../app/domain/print/paper';
import type {
  PrintDocument,
  PrintEntry,
} from '../../app/domain/print/printDocument';
import {listOverflowingTexts, renderPdf} from './support/renderPdf';

function readDataUri(modulePath: string, mimeType: string): string {
  return `data:${mimeType};base64,${readFileSync(require.resolve(modulePath), 'base64')}`;
}

const fontDataUri = readDataUri(
  '@expo-google-fonts/lexend/500Medium/Lexend_500Medium.ttf',
  'font/ttf',
);
const picture = {
  dataUri: readDataUri('../../assets/starter/apple.webp', 'image/webp'),
  attribution: 'Noto Emoji by Google, Apache 2.0',
};

const PAPERS: Paper[] = ['a4', 'letter'];
const LAYOUT_CASES: {layout: PrintLayout; expectedPictureCounts: number[]}[] = [
  {layout: 'checklist', expectedPictureCounts: [8, 8]},
  {layout: 'stepCards', expectedPictureCounts: [12, 1]},
  {layout: 'board', expectedPictureCounts: [6]},
  {layout: 'choiceCards', expectedPictureCounts: [6]},
  {layout: 'storyPages', expectedPictureCounts: [1, 1, 1, 1, 1, 1, 1]},
];

function buildEntries(texts: string[]): PrintEntry[] {
  return texts.map(text => ({text, picture, note: null}));
}

function buildNumberedEntries(entryCount: number): PrintEntry[] {
  return buildEntries(
    Array.from({length: entryCount}, (_, index) => `Caption ${index + 1}.`),
  );
}

function buildHtml(overrides: Partial<PrintDocument>): string {
  return buildPrintHtml({
    title: 'My day',
    layout: 'checklist',
    paper: 'a4',
    entries: [],
    creditsLabel: 'Pictures:',
    fontDataUri,
    ...overrides,
  });
}

function repeatToLength(text: string, codePointCount: number): string {
  return [...text.repeat(codePointCount)].slice(0, codePointCount).join('');
}

for (const paper of PAPERS) {
  test(`a document on ${paper} has that page size`, async ({page}) => {
    const pdf = await renderPdf(
      page,
      buildHtml({paper, entries: buildNumberedEntries(1)}),
    );

    expect(pdf.pageSize).toEqual(PAPER_SIZES[paper]);
  });

  for (const {layout, expectedPictureCounts} of LAYOUT_CASES) {
    const entries = buildNumberedEntries(
      expectedPictureCounts.reduce((sum, count) => sum + count),
    );

    test(`${layout} on ${paper} has no blank page and no split picture`, async ({
      page,
    }) => {
      const pdf = await renderPdf(page, buildHtml({layout, paper, entries}));

      expect(pdf.pictureCounts).toEqual(expectedPictureCounts);
      expect(pdf.pageTexts.join(' ').match(/Caption \d+\./g)).toEqual(
        entries.map(({text}) => text),
      );
    });

    test(`${layout} on ${paper} fits the longest texts`, async ({page}) => {
      const maxLength =
        layout === 'storyPages' ? MAX_PAGE_TEXT_LENGTH : MAX_CAPTION_LENGTH;
      const texts = ['W', 'WWWWW MMMMMM ', '刷牙', '🦷', 'ดื่มน้ำ', 'a\n'];
      const longEntries = entries.map((_, index) => ({
        text: repeatToLength(texts[index % texts.length], maxLength),
        picture: {
          ...picture,
          attribution: `Photo ${index} by ${'Long Name '.repeat(8)}, CC BY-SA 4.0`,
        },
        note: 'Timer: 2 min',
      }));
      const title = repeatToLength('W', MAX_TITLE_LENGTH);

      await renderPdf(
        page,
        buildHtml({layout, paper, title, entries: longEntries}),
      );

      expect(await listOverflowingTexts(page)).toEqual([]);
    });
  }
}

test('every sheet carries the title and the credits of its pictures', async ({
  page,
}) => {
  const pdf = await renderPdf(
    page,
    buildHtml({layout: 'storyPages', entries: buildNumberedEntries(2)}),
  );

  expect(pdf.pageTexts).toEqual([
    'My day 1 / 2 Caption 1. Pictures: Noto Emoji by Google, Apache 2.0',
    'My day 2 / 2 Caption 2. Pictures: Noto Emoji by Google, Apache 2.0',
  ]);
});

test('an entry with a missing picture prints its caption, and the later pictures print', async ({
  page,
}) => {
  const entries = buildNumberedEntries(6);
  entries[1].picture = null;

  const pdf = await renderPdf(page, buildHtml({entries}));

  expect(pdf.pageTexts[0]).toContain('Caption 2.');
  expect(pdf.pictureCounts).toEqual([5]);
});

for (const text of ['<b>Tom & Jo</b>', '刷牙', 'खाना', 'อาหาร', 'Teeth 🦷']) {
  test(`the caption "${text}" prints as typed`, async ({page}) => {
    const pdf = await renderPdf(
      page,
      buildHtml({entries: buildEntries([text])}),
    );

    expect(pdf.pageTexts[0]).toContain(text);
  });
}

test('an Arabic caption runs right to left beside an English one', async ({
  page,
}) => {
  await renderPdf(
    page,
    buildHtml({entries: buildEntries(['اغسل يديك', 'Wash hands'])}),
  );

  await expect(page.getByText('اغسل يديك')).toHaveCSS('direction', 'rtl');
  await expect(page.getByText('Wash hands')).toHaveCSS('direction', 'ltr');
});

test('a line break in a page prints as a line break', async ({page}) => {
  await renderPdf(
    page,
    buildHtml({layout: 'storyPages', entries: buildEntries(['One\nTwo'])}),
  );

  expect(await page.getByText('One').innerText()).toBe('One\nTwo');
});
