import {expect} from '@playwright/test';

import {
  clickButtons,
  clickControl,
  fillField,
  waitForText,
} from './support/controls';
import {openPreview} from './support/openPreview';
import {test} from './support/previewTest';

const STEP_NAMES = [
  'Wake up',
  'Sit on toilet',
  'Brush teeth',
  'Get dressed',
  'Breakfast',
];

function readCheckboxNames(page) {
  return page
    .getByRole('checkbox')
    .evaluateAll(boxes => boxes.map(box => box.getAttribute('aria-label')));
}

async function buildMorningSchedule(page) {
  await clickButtons(page, 'Schedules', 'Create');
  await page.getByRole('textbox', {name: 'Title'}).click();
  await page.keyboard.type('Morning');
  await clickControl(page, 'Add pictures');
  for (const name of STEP_NAMES) {
    await page.getByRole('checkbox', {name, exact: true}).first().click();
  }
  await clickControl(page, 'Add 5 pictures');
}

/** Decodes the first sound that the app played. */
async function measurePlayedSeconds(page) {
  await page.waitForFunction(() => window.previewLog.playedUris.length > 0);
  return page.evaluate(async () => {
    const response = await fetch(window.previewLog.playedUris[0]);
    const audio = await new AudioContext().decodeAudioData(
      await response.arrayBuffer(),
    );
    return audio.duration;
  });
}

async function dragPointer(page, from, to, {holdMs = 0} = {}) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.waitForTimeout(holdMs);
  await page.mouse.move(to.x, to.y, {steps: 20});
  await page.waitForTimeout(holdMs);
  await page.mouse.up();
}

test('a schedule with a recorded voice is built, played, and unchanged after a restart', async ({
  page,
}) => {
  await openPreview(page);
  await buildMorningSchedule(page);
  await clickButtons(page, 'Record a voice for Wake up', 'Record');
  await waitForText(page, /0:0[2-9]/);
  await clickButtons(page, 'Stop', 'Save');
  await page.getByRole('button', {name: /^Listen to or change/}).waitFor();
  await clickButtons(page, 'Save', 'Play Morning');
  await clickControl(page, 'Wake up', 'checkbox');
  await waitForText(page, '1 of 5 done');

  await page.reload();
  await clickButtons(page, 'Continue Morning', 'Listen to Wake up');

  expect(await readCheckboxNames(page)).toEqual(STEP_NAMES);
  await expect(page.getByRole('checkbox', {name: 'Wake up'})).toBeChecked();
  expect(await measurePlayedSeconds(page)).toBeGreaterThanOrEqual(2);
});

test('a five-step schedule takes at most 11 taps from Home', async ({page}) => {
  await openPreview(page);
  await page.evaluate(() => {
    window.tapCount = 0;
    addEventListener('pointerdown', () => window.tapCount++, true);
  });

  await buildMorningSchedule(page);
  await clickControl(page, 'Save');

  await waitForText(page, '5 steps');
  expect(await page.evaluate(() => window.tapCount)).toBeLessThanOrEqual(11);
});

test('holding and dragging a step reorders it', async ({page}) => {
  await openPreview(page, {scenario: 'items'});
  await clickButtons(page, 'Schedules', 'Edit Bedtime');
  await fillField(page, 'Title', 'Night');
  // The list ignores a press until it has measured its rows and positioned them.
  await page
    .locator('[style*="position: absolute"] [aria-label="Edit Bath"]')
    .waitFor();
  const firstRow = await page
    .getByRole('button', {name: 'Edit Bath'})
    .boundingBox();
  const lastRow = await page
    .getByRole('button', {name: 'Edit Bed', exact: true})
    .boundingBox();

  await dragPointer(
    page,
    {x: 32, y: firstRow.y + 20},
    {x: 32, y: lastRow.y + 40},
    {holdMs: 1000},
  );
  await clickButtons(page, 'Save', 'Play Night');

  await expect
    .poll(() => readCheckboxNames(page))
    .toEqual(['Story', 'Bed', 'Bath']);
});

test('a swipe shows the next step in presentation format', async ({page}) => {
  await openPreview(page, {scenario: 'items'});
  await clickButtons(page, 'Schedules', 'Play Bedtime');
  await clickControl(page, 'Presentation', 'radio');

  await dragPointer(page, {x: 320, y: 350}, {x: 80, y: 350});

  await expect.poll(() => readCheckboxNames(page)).toEqual(['Story']);
});

test('the lock survives a restart, and opens only after a hold of 3 seconds', async ({
  page,
}) => {
  await openPreview(page, {scenario: 'items'});
  await clickButtons(page, 'Continue Morning routine', 'Lock', 'Lock now');
  const padlock = page.getByRole('button', {name: 'Unlock'});
  await padlock.waitFor();
  await page.reload();

  await padlock.click({delay: 1000, timeout: 60_000});
  await expect(padlock).toBeVisible();

  await padlock.click({delay: 4000});
  await expect(page.getByRole('button', {name: 'Reset'})).toBeVisible();
});
