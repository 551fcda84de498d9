import {
  clickButtons,
  clickControl,
  fillField,
  waitForText,
} from '../e2e/support/controls';
import {captureScreen} from './support/captureScreen';

const scenario = 'items';
const openEditor = page =>
  clickButtons(page, 'Schedules', 'Edit Morning routine');

captureScreen('schedules-empty', {}, page => clickControl(page, 'Schedules'));

captureScreen('schedules', {scenario, variants: 'all'}, page =>
  clickControl(page, 'Schedules'),
);

captureScreen('schedule-editor', {scenario, variants: 'all'}, openEditor);

captureScreen('recorder', {scenario, variants: 'all'}, async page => {
  await openEditor(page);
  await clickButtons(page, 'Record a voice for Get dressed', 'Record');
  await waitForText(page, /0:0[2-9]/);
});

captureScreen('recorder-recorded', {scenario}, async page => {
  await openEditor(page);
  await clickButtons(page, 'Record a voice for Get dressed', 'Record');
  await waitForText(page, /0:0[2-9]/);
  await clickControl(page, 'Stop');
});

captureScreen(
  'recorder-denied',
  {scenario: 'items,recorderDenied'},
  async page => {
    await openEditor(page);
    await clickControl(page, 'Record a voice for Get dressed');
  },
);

captureScreen('schedules-templates', {}, async page => {
  await clickControl(page, 'Schedules');
  await clickControl(page, 'Templates', 'radio');
});

captureScreen('schedules-menu', {scenario: 'items,learners'}, page =>
  clickButtons(page, 'Schedules', 'More options for Morning routine'),
);

captureScreen('schedules-copy-to', {scenario: 'items,learners'}, page =>
  clickButtons(
    page,
    'Schedules',
    'More options for Morning routine',
    'Copy to',
  ),
);

captureScreen('schedules-delete', {scenario}, page =>
  clickButtons(page, 'Schedules', 'More options for Morning routine', 'Delete'),
);

captureScreen('schedules-error', {scenario: 'itemsUnreadable'}, page =>
  clickControl(page, 'Schedules'),
);

captureScreen('schedule-editor-new', {}, page =>
  clickButtons(page, 'Schedules', 'Create', 'Save'),
);

captureScreen(
  'schedule-editor-disk-full',
  {scenario: 'itemsDiskFull'},
  async page => {
    await clickButtons(page, 'Schedules', 'Create');
    await fillField(page, 'Title', 'Morning routine');
    await clickControl(page, 'Save');
    await waitForText(page, 'This device is full');
  },
);

captureScreen('schedule-editor-type-a-list', {}, async page => {
  await clickButtons(page, 'Schedules', 'Create', 'Type a list');
  await fillField(
    page,
    'One on each line, or separated by commas',
    '1. Time for a bath\n2. Put your pajamas on\n3. Brush teeth\n4. Go to sleep',
  );
});

captureScreen('schedule-editor-step', {scenario}, async page => {
  await openEditor(page);
  await clickControl(page, 'Edit Brush teeth');
  await fillField(
    page,
    'Caption',
    'Brush the top teeth, then the bottom teeth, then rinse the brush',
  );
  await clickControl(page, 'Done');
});

captureScreen('schedule-editor-step-menu', {scenario}, async page => {
  await openEditor(page);
  await clickControl(page, 'More options for Toilet');
});

captureScreen('schedule-editor-link', {scenario}, async page => {
  await openEditor(page);
  await clickButtons(
    page,
    'More options for Brush teeth',
    'Change the linked activity',
  );
});

captureScreen('schedule-editor-link-timer', {scenario}, async page => {
  await openEditor(page);
  await clickButtons(
    page,
    'More options for Toilet',
    'Link an activity',
    'Timer',
  );
});

captureScreen('schedule-editor-link-story', {scenario}, async page => {
  await openEditor(page);
  await clickButtons(
    page,
    'More options for Toilet',
    'Link an activity',
    'Story',
  );
});

captureScreen('schedule-editor-discard', {scenario}, async page => {
  await openEditor(page);
  await fillField(page, 'Title', 'School morning');
  await clickControl(page, 'Close');
});

captureScreen(
  'schedule-editor-longest-text',
  {scenario: 'itemsWithLongestText'},
  async page => {
    await clickControl(page, 'Schedules');
    await page.getByRole('button', {name: /^Edit Getting/}).click();
  },
);

captureScreen('boards', {scenario}, page => clickControl(page, 'Choices'));

captureScreen('boards-empty', {}, page => clickControl(page, 'Choices'));

captureScreen('board-editor-full', {scenario}, page =>
  clickButtons(page, 'Choices', 'Edit Snack time', 'Add pictures'),
);

captureScreen('stories-empty', {}, page => clickControl(page, 'Stories'));

captureScreen('stories-classics', {variants: 'all'}, async page => {
  await clickControl(page, 'Stories');
  await clickControl(page, 'Classics', 'radio');
});

captureScreen('story-editor', {scenario}, page =>
  clickButtons(page, 'Stories', 'Edit Going on the train'),
);

captureScreen('story-editor-page', {}, async page => {
  await clickButtons(page, 'Stories', 'Create', 'Write a page');
  await fillField(page, 'Text', 'You must wash your hands.');
  await waitForText(page, 'Use this picture');
});

captureScreen('first-then-editor', {variants: 'all'}, async page => {
  await clickControl(page, 'Create', 'tab');
  await clickButtons(page, 'First/Then', 'Wake up', 'Brush teeth');
});
