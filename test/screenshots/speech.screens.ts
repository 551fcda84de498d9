import type {Page} from '@playwright/test';

import {joinSamples} from '../../app/domain/audio/level';
import {clickButtons, clickControl, waitForText} from '../e2e/support/controls';
import {SPEECH_FILE, writeMicrophoneFile} from '../e2e/support/microphoneFiles';
import {createPhrase, createSilence, createTone} from '../support/signals';
import {captureScreen} from './support/captureScreen';

const writeTone = (levelDb: number) =>
  writeMicrophoneFile(`tone${levelDb}`, createTone(220, {levelDb}));

const SILENCE_FILE = writeMicrophoneFile('silence', createSilence());
const GLIDES_FILE = writeMicrophoneFile(
  'glides',
  joinSamples([
    createPhrase([
      {f0Hz: 200, endHz: 460, durationS: 1.2},
      {f0Hz: 440, endHz: 220, durationS: 1.2},
      {f0Hz: 240, endHz: 280, durationS: 0.6},
    ]),
    createSilence({durationS: 0.2}),
  ]),
);
const CHART_DURATION_MS = 4500;
const DOUBLE_TAP_TIMEOUT_MS = 600;

const openTool = (page: Page, name: string) =>
  clickButtons(page, 'Speech', name);

const waitForZone = (page: Page, label: string) =>
  page.getByRole('status').filter({hasText: label}).waitFor();

async function openSavedPair(page: Page) {
  await clickButtons(page, 'Speech', 'Saved pairs', 'Can I have a turn?');
  await page.getByRole('img', {name: 'The student’s waveform'}).waitFor();
}

captureScreen('speech-hub', {variants: 'all'}, async page => {
  await clickControl(page, 'Speech');
  await waitForText(page, 'Saved pairs');
});

for (const [name, label, levelDb, variants] of [
  ['just-right', 'Just Right', -24, 'all'],
  ['too-loud', 'Too Loud', -8, 'phone'],
  ['too-quiet', 'Too Quiet', -48, 'phone'],
] as const) {
  captureScreen(
    `speech-volume-${name}`,
    {variants, microphoneFile: writeTone(levelDb)},
    async page => {
      await openTool(page, 'Volume chart');
      await waitForZone(page, label);
    },
  );
}

captureScreen(
  'speech-volume-listening-locked',
  {microphoneFile: SILENCE_FILE, preferences: {steadyFeedback: true}},
  async page => {
    await openTool(page, 'Volume chart');
    await clickControl(page, 'Lock the zones');
  },
);

captureScreen(
  'speech-volume-calibration',
  {microphoneFile: SPEECH_FILE},
  async page => {
    await openTool(page, 'Volume chart');
    await clickButtons(page, 'Set from a voice', 'Start');
    await page.waitForTimeout(1000);
  },
);

captureScreen(
  'speech-volume-calibration-no-voice',
  {microphoneFile: SILENCE_FILE},
  async page => {
    await openTool(page, 'Volume chart');
    await clickButtons(page, 'Set from a voice', 'Start');
    await waitForText(page, /No voice was heard/);
  },
);

captureScreen(
  'speech-microphone-failed',
  {scenario: 'speechMicrophoneFails'},
  async page => {
    await openTool(page, 'Volume chart');
    await waitForText(page, 'The microphone stopped');
  },
);

captureScreen(
  'speech-voice-match',
  {scenario: 'speechPairs', variants: 'all'},
  async page => {
    await openSavedPair(page);
    await clickControl(page, 'Highlight differences', 'switch');
    await page.getByRole('textbox').scrollIntoViewIfNeeded();
  },
);

captureScreen(
  'speech-voice-match-playing',
  {scenario: 'speechPairs'},
  async page => {
    await openSavedPair(page);
    await clickControl(page, 'Pitch lines', 'switch');
    await clickControl(page, 'Play both');
  },
);

captureScreen('speech-voice-match-empty', {}, async page => {
  await openTool(page, 'Voice match');
  await waitForText(page, 'Play both');
});

captureScreen('speech-voice-match-invalid', {}, async page => {
  await openTool(page, 'Voice match');
  await clickControl(page, 'Save');
  await waitForText(page, 'Record the teacher first.');
});

captureScreen(
  'speech-voice-match-recording',
  {microphoneFile: SPEECH_FILE},
  async page => {
    await openTool(page, 'Voice match');
    await clickControl(page, 'Record the teacher');
    await waitForText(page, '3 of 10 s');
    await clickButtons(page, 'Stop recording', 'Record the student');
    await waitForText(page, '1 of 10 s');
  },
);

captureScreen(
  'speech-voice-match-silent',
  {microphoneFile: SILENCE_FILE},
  async page => {
    await openTool(page, 'Voice match');
    await clickControl(page, 'Record the teacher');
    await page.waitForTimeout(DOUBLE_TAP_TIMEOUT_MS);
    await clickControl(page, 'Stop recording');
    await waitForText(page, /Nothing was heard/);
  },
);

captureScreen(
  'speech-pairs',
  {scenario: 'speechPairs', variants: 'all'},
  async page => {
    await openTool(page, 'Saved pairs');
    await waitForText(page, 'Good morning!');
  },
);

captureScreen('speech-pairs-empty', {}, async page => {
  await openTool(page, 'Saved pairs');
  await waitForText(page, 'No saved pairs yet');
});

captureScreen(
  'speech-pitch',
  {microphoneFile: GLIDES_FILE, variants: 'all'},
  async page => {
    await openTool(page, 'Pitch chart');
    await waitForText(page, 'Listening');
    await page.waitForTimeout(CHART_DURATION_MS);
  },
);

captureScreen(
  'speech-pitch-paused',
  {microphoneFile: SPEECH_FILE},
  async page => {
    await openTool(page, 'Pitch chart');
    await page.waitForTimeout(CHART_DURATION_MS);
    await clickControl(page, 'Pause');
  },
);

captureScreen(
  'speech-pitch-denied',
  {scenario: 'recorderDenied'},
  async page => {
    await openTool(page, 'Pitch chart');
    await waitForText(page, 'Open Settings');
  },
);

captureScreen('speech-tempo', {variants: 'all'}, async page => {
  await openTool(page, 'Tempo match');
  await waitForText(page, 'Tap here');
});

captureScreen('speech-tempo-tapping', {}, async page => {
  await openTool(page, 'Tempo match');
  await clickButtons(page, 'Start the beat', 'Tap pad');
  await page.waitForTimeout(650);
  await clickControl(page, 'Tap pad');
});

captureScreen(
  'speech-tempo-denied',
  {scenario: 'recorderDenied'},
  async page => {
    await openTool(page, 'Tempo match');
    await waitForText(page, 'Open Settings');
  },
);
