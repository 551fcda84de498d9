import {expect, type Page} from '@playwright/test';

import {createTone} from '../support/signals';
import {
  clickButtons,
  clickControl,
  fillField,
  waitForText,
} from './support/controls';
import {SPEECH_FILE, writeMicrophoneFile} from './support/microphoneFiles';
import {openPreview} from './support/openPreview';
import {test} from './support/previewTest';

async function openTool(page: Page, name: string) {
  await openPreview(page);
  await clickButtons(page, 'Speech', name);
}

async function recordClip(page: Page, speaker: string) {
  await clickControl(page, `Record the ${speaker}`);
  await waitForText(page, /^[3-9] of 10 s$/);
  await clickControl(page, 'Stop recording');
  await page.getByRole('img', {name: `The ${speaker}’s waveform`}).waitFor();
}

test.describe('with a 330 Hz tone at -8 dBFS', () => {
  test.use({
    microphoneFile: writeMicrophoneFile(
      'loud-tone',
      createTone(330, {levelDb: -8}),
    ),
  });

  test('the volume chart reads "Too Loud"', async ({page}) => {
    await openTool(page, 'Volume chart');

    await expect(page.getByRole('status')).toHaveText('Too Loud');
  });

  test('the pitch chart reads 330 Hz', async ({page}) => {
    await openTool(page, 'Pitch chart');

    await expect(page.getByText('330 Hz')).toBeVisible();
  });
});

test.describe('with speech', () => {
  test.use({microphoneFile: SPEECH_FILE});

  test('"Set from a voice" makes that voice read "Just Right"', async ({
    page,
  }) => {
    await openTool(page, 'Volume chart');
    await clickControl(page, 'Steady feedback', 'switch');

    await clickButtons(page, 'Set from a voice', 'Start');
    await waitForText(page, 'The zones now fit this voice');

    await expect(
      page.getByRole('status').filter({hasText: 'Just Right'}),
    ).toBeVisible();
  });

  test('the pitch chart draws a line and reads the voice’s pitch', async ({
    page,
  }) => {
    await openTool(page, 'Pitch chart');

    // The voice is near 240 Hz. The pattern excludes the axis label of 200 Hz.
    await waitForText(page, /^2[1-9]\d Hz$/);

    const chart = page.getByRole('img', {name: /The pitch of/});
    await expect(chart.locator('path[stroke]').first()).toBeAttached();
  });

  test('a recorded pair is saved, and plays after a relaunch', async ({
    page,
  }) => {
    await openTool(page, 'Voice match');
    await recordClip(page, 'teacher');
    await recordClip(page, 'student');
    await fillField(page, 'Phrase', 'Can I have a turn?');
    await clickControl(page, 'Save');
    await waitForText(page, /Teacher and student/);

    await page.reload();
    await clickButtons(
      page,
      'Speech',
      'Saved pairs',
      'Can I have a turn?',
      'Play both',
    );

    await page.waitForFunction('window.previewLog.playedUris.length === 2');
  });
});

test('dragging the low threshold to its end pushes the high one along', async ({
  page,
}) => {
  await openTool(page, 'Volume chart');
  const slider = page.getByRole('slider', {name: 'Too quiet below'});

  await slider.dragTo(page.getByRole('button', {name: 'Lock the zones'}), {
    steps: 5,
  });

  await expect(page.getByText('−10 dB')).toBeVisible();
  await expect(page.getByText('−5 dB')).toBeVisible();
});

test('the tap pad reads the interval between touches', async ({page}) => {
  await openTool(page, 'Tempo match');
  const pad = page.getByRole('button', {name: 'Tap pad'});
  await pad.hover();
  const box = await pad.boundingBox();
  const session = await page.context().newCDPSession(page);
  const startS = Date.now() / 1000;

  // Explicit timestamps keep the reading independent of the machine's load.
  for (const offsetS of [0, 0.5, 1, 1.5]) {
    for (const type of ['mousePressed', 'mouseReleased'] as const) {
      await session.send('Input.dispatchMouseEvent', {
        type,
        x: box!.x + 20,
        y: box!.y + 20,
        button: 'left',
        clickCount: 1,
        timestamp: startS + offsetS,
      });
    }
  }

  await expect(pad).toContainText('120 BPM');
});

test.describe('with the microphone denied', () => {
  test.use({permissions: []});

  test('the pitch chart shows the explanation and Open Settings', async ({
    page,
  }) => {
    await openTool(page, 'Pitch chart');

    await expect(page.getByText('The microphone is off')).toBeVisible();
    await expect(
      page.getByRole('button', {name: 'Open Settings'}),
    ).toBeVisible();
  });
});
