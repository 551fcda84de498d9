import {
  clickButtons,
  clickControl,
  fillField,
  waitForText,
} from '../e2e/support/controls';
import {captureScreen} from './support/captureScreen';

const scenario = 'items';
const longestText = {
  scenario: 'itemsWithLongestText',
  variants: 'all',
} as const;
const playMorningRoutine = page =>
  clickControl(page, 'Continue Morning routine');

async function playFirstItem(page, area) {
  await clickControl(page, area);
  await page
    .getByRole('button', {name: /^Play /})
    .first()
    .click();
}

captureScreen(
  'schedule-review',
  {scenario, variants: 'all'},
  playMorningRoutine,
);

captureScreen(
  'schedule-presentation',
  {scenario, variants: 'all'},
  async page => {
    await playMorningRoutine(page);
    await clickControl(page, 'Presentation', 'radio');
  },
);

captureScreen(
  'schedule-first-then',
  {scenario, variants: 'all'},
  async page => {
    await playMorningRoutine(page);
    await clickControl(page, 'First/Then', 'radio');
  },
);

captureScreen('choice-player', {scenario, variants: 'all'}, async page => {
  await playFirstItem(page, 'Choices');
  await clickControl(page, 'Banana', 'radio');
});

captureScreen('story-player', {variants: 'all'}, async page => {
  await clickControl(page, 'Stories');
  await clickControl(page, 'Classics', 'radio');
  await page
    .getByRole('button', {name: /^Play /})
    .first()
    .click();
  await clickControl(page, 'Next');
});

captureScreen('schedule-all-done', {scenario}, async page => {
  await clickButtons(page, 'Schedules', 'Play Bedtime');
  for (const name of ['Bath', 'Story', 'Bed']) {
    await clickControl(page, name, 'checkbox');
  }
  await waitForText(page, 'All done');
});

captureScreen('schedule-change-of-plan', {scenario}, async page => {
  await playMorningRoutine(page);
  await clickButtons(
    page,
    'More options for Morning routine',
    'Change of plan',
    'Cross out Breakfast',
  );
});

captureScreen('schedule-crossed-out', {scenario}, async page => {
  await clickButtons(
    page,
    'Schedules',
    'Play Swimming day',
    'More options for Swimming day',
  );
  await clickButtons(page, 'Change of plan', 'Cross out Swim', 'Done');
});

captureScreen('schedule-reset', {scenario}, async page => {
  await playMorningRoutine(page);
  await clickControl(page, 'Reset');
});

captureScreen('choice-player-linked', {scenario}, async page => {
  await clickButtons(
    page,
    'Schedules',
    'Play Swimming day',
    'Choose for Snack',
  );
  await clickControl(page, 'Cheese', 'radio');
});

captureScreen('choice-player-two-options', {scenario}, page =>
  clickButtons(page, 'Choices', 'Play After school'),
);

captureScreen(
  'story-player-end',
  {scenario: 'itemsWithLongestText'},
  async page => {
    await playFirstItem(page, 'Stories');
    await clickControl(page, 'Next');
  },
);

captureScreen('schedule-longest-text', longestText, page =>
  playFirstItem(page, 'Schedules'),
);

captureScreen('choice-longest-text', longestText, page =>
  playFirstItem(page, 'Choices'),
);

captureScreen('story-longest-text', longestText, page =>
  playFirstItem(page, 'Stories'),
);

captureScreen('choice-player-draft', {scenario}, async page => {
  await clickControl(page, 'Search', 'tab');
  await fillField(page, 'Search items and pictures', 'weekend');
  await clickControl(page, 'Weekend, Choice board');
  await waitForText(page, 'This board is a draft');
});

captureScreen(
  'player-missing-item',
  {scenario: 'itemsWithMissingLink'},
  async page => {
    await clickButtons(
      page,
      'Schedules',
      'Play Afternoon',
      'Watch the video for Break',
    );
    await waitForText(page, 'This is no longer here');
  },
);
