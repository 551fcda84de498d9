import {
  clickButtons,
  clickControl,
  fillField,
  waitForText,
} from '../e2e/support/controls';
import {captureScreen} from './support/captureScreen';

captureScreen('home', {scenario: 'items', variants: 'all'}, page =>
  waitForText(page, 'Now: Brush teeth'),
);

captureScreen('home-first-start', {}, page => waitForText(page, 'Schedules'));

captureScreen('create', {variants: 'all'}, page =>
  clickControl(page, 'Create', 'tab'),
);

captureScreen('search', {scenario: 'items', variants: 'all'}, async page => {
  await clickControl(page, 'Search', 'tab');
  await fillField(page, 'Search items and pictures', 'bed');
  await waitForText(page, 'Schedule template');
});

captureScreen('search-prompt', {}, page => clickControl(page, 'Search', 'tab'));

captureScreen('search-no-results', {}, async page => {
  await clickControl(page, 'Search', 'tab');
  await fillField(page, 'Search items and pictures', 'zeppelin');
  await waitForText(page, 'Nothing found');
});

captureScreen('settings', {variants: 'all'}, page =>
  clickControl(page, 'Settings', 'tab'),
);

captureScreen('settings-read-aloud', {scenario: 'speechVoices'}, async page => {
  await clickControl(page, 'Settings', 'tab');
  await page
    .getByRole('button', {name: 'Manage learners'})
    .scrollIntoViewIfNeeded();
});

captureScreen('settings-about', {}, async page => {
  await clickControl(page, 'Settings', 'tab');
  await page.getByRole('button', {name: 'Credits'}).scrollIntoViewIfNeeded();
});

captureScreen('settings-default-format', {}, async page => {
  await clickControl(page, 'Settings', 'tab');
  await clickControl(page, 'Default format, Review');
});

captureScreen('learners', {scenario: 'learners', variants: 'all'}, page =>
  clickButtons(page, 'Switch learner, now Everyone', 'Manage learners'),
);

captureScreen('learners-empty', {}, page => clickControl(page, 'Learners'));

captureScreen(
  'learners-switch',
  {scenario: 'learners', preferences: {activeLearnerId: 'learner-fox'}},
  page => clickControl(page, 'Switch learner, now Fox table'),
);

captureScreen('learners-edit', {scenario: 'learners'}, page =>
  clickButtons(
    page,
    'Switch learner, now Everyone',
    'Manage learners',
    'Panda table',
  ),
);

captureScreen(
  'startup-failed-migration',
  {scenario: 'migrationFails', variants: 'all'},
  page => waitForText(page, 'could not finish updating'),
);
