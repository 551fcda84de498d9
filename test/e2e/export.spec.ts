import {expect} from '@playwright/test';

import {clickControl} from './support/controls';
import {openPreview} from './support/openPreview';
import {test} from './support/previewTest';
import {renderPdf} from './support/renderPdf';

test('a choice board exported from the app prints with its pictures and credits', async ({
  page,
  context,
}) => {
  await openPreview(page);
  await clickControl(page, 'Choices');
  await clickControl(page, 'Templates', 'radio');
  await clickControl(page, 'More options for Snack time');
  await clickControl(page, 'Export');

  const download = page.waitForEvent('download');
  await clickControl(page, 'Share PDF');
  await download;
  const {html} = await page.evaluate(() => window.previewLog.pdfRequests[0]);
  const pdf = await renderPdf(await context.newPage(), html);

  expect(pdf.pictureCounts).toEqual([6]);
  expect(pdf.pageTexts).toEqual([
    'Snack time Apple Banana Crackers Yogurt Cheese Cookie Pictures: Noto Emoji by Google, Apache 2.0',
  ]);
});
