import {expect} from '@playwright/test';
import {openPreview} from './support/openPreview';
import {test} from './support/previewTest';
import {renderPdf} from './support/renderPdf';

test('a choice board exported from the app prints with its pictures and credits', async ({
  page,
  context,
}) => {
  await openPreview(page);
  await page.getByRole('button', {name: 'Choices'}).click();
  await page.getByRole('radio', {name: 'Templates'}).click();
  await page.getByRole('button', {name: 'More options for Snack time'}).click();
  await page.getByRole('button', {name: 'Export'}).click();

  const download = page.waitForEvent('download');
  await page.getByRole('button', {name: 'Share PDF'}).click();
  await download;
  const {html} = await page.evaluate(() => window.previewLog.pdfRequests[0]);
  const pdf = await renderPdf(await context.newPage(), html);

  expect(pdf.pictureCounts).toEqual([6]);
  expect(pdf.pageTexts).toEqual([
    'Snack time Apple Banana Crackers Yogurt Cheese Cookie Pictures: Noto Emoji by Google, Apache 2.0',
  ]);
});
