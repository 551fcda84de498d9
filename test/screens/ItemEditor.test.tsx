import {act, fireEvent, screen} from '@testing-library/react-native';

import {listBundledItems} from '../../app/content/bundledItems';
import {openRepositories} from '../../app/database/repositories';
import {
  chooseMenuAction,
  getCheckboxNames,
  openEditor,
  pickPicture,
} from '../support/items';
import {
  enterText,
  flushUpdates,
  pressControl,
  renderApp,
} from '../support/renderApp';

const bedtime = {
  id: 'bedtime',
  kind: 'schedule',
  title: 'Bedtime',
  entries: ['Bath', 'Story', 'Bed'],
};
const LIST_LABEL = 'One on each line, or separated by commas';

async function openNewEditor(areaName = 'Schedules') {
  const services = await renderApp();
  await pressControl(areaName);
  await pressControl('Create');
  return services;
}

async function readItems(services) {
  const {items} = await openRepositories(services);
  const summaries = await items.listAllSummaries(null);
  return Promise.all(summaries.map(({id}) => items.get(id)));
}

async function saveAndReadEntries(services) {
  await pressControl('Save');
  const [item] = await readItems(services);
  return item.entries;
}

describe('adding entries', () => {
  test('several pictures become one step each, captioned with their names', async () => {
    const services = await openNewEditor();
    await enterText('Title', 'Morning');
    await pressControl('Add pictures');
    await pickPicture('Banana');
    await pickPicture('Wake up');
    await pressControl('Add 2 pictures');

    expect(await saveAndReadEntries(services)).toMatchObject([
      {text: 'Banana', imageId: 'banana'},
      {text: 'Wake up', imageId: 'wake-up'},
    ]);
  });

  test('a typed list becomes illustrated steps', async () => {
    const services = await openNewEditor();
    await enterText('Title', 'Evening');
    await pressControl('Type a list');
    await enterText(LIST_LABEL, '1. Time for a bath\r\n2. Brush your teeth');
    await pressControl('Add 2 steps');

    expect(await saveAndReadEntries(services)).toMatchObject([
      {text: 'Time for a bath', imageId: 'bath'},
      {text: 'Brush your teeth', imageId: 'brush-teeth'},
    ]);
  });

  test('a typed line over 60 characters is named, and the list is kept', async () => {
    const list = `Bath\n${'a'.repeat(61)}`;
    await openNewEditor();
    await pressControl('Type a list');
    await enterText(LIST_LABEL, list);

    await pressControl('Add 2 steps');

    expect(
      screen.getByText(/^Shorten “A?a+…” to 60 characters/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText(LIST_LABEL)).toHaveDisplayValue(list, {
      normalizer: text => text,
    });
  });

  test('a seventh option is blocked with a message', async () => {
    await openEditor({
      kind: 'board',
      title: 'Snack',
      entries: ['A', 'B', 'C', 'D', 'E', 'F'],
    });

    await pressControl('Add pictures');

    expect(
      screen.getByText(/A board can have up to 6 options/),
    ).toBeOnTheScreen();
  });

  test('a typed list of seven options is blocked with a message', async () => {
    await openNewEditor('Choices');
    await pressControl('Type a list');
    await enterText(LIST_LABEL, 'a, b, c, d, e, f, g');

    await pressControl('Add 6 options');

    expect(
      screen.getByText('This list has 7, but there is room for only 6.'),
    ).toBeOnTheScreen();
  });

  test('a story page takes the picture suggested for its text', async () => {
    const services = await openNewEditor('Stories');
    await enterText('Title', 'Clean hands');
    await pressControl('Write a page');
    await enterText('Text', 'I wash my hands.');
    await pressControl('Use this picture');
    await pressControl('Done');

    expect(await saveAndReadEntries(services)).toMatchObject([
      {imageId: 'wash-hands'},
    ]);
  });
});

describe('text limits', () => {
  test('a caption of 61 characters is refused beside its field', async () => {
    await openEditor(bedtime);
    await pressControl('Edit Bath');
    await enterText('Caption', 'a'.repeat(61));

    await pressControl('Done');

    expect(screen.getByText('Use 60 characters or fewer.')).toBeOnTheScreen();
  });

  test('a caption of 60 emoji is saved whole', async () => {
    const services = await openEditor(bedtime);
    await pressControl('Edit Bath');
    await enterText('Caption', '🛁'.repeat(60));
    await pressControl('Done');

    const [firstStep] = await saveAndReadEntries(services);

    expect(firstStep.text).toBe('🛁'.repeat(60));
  });

  test('a page of 501 characters is refused beside its field', async () => {
    await openNewEditor('Stories');
    await pressControl('Write a page');
    await enterText('Text', 'a'.repeat(501));

    await pressControl('Done');

    expect(screen.getByText('Use 500 characters or fewer.')).toBeOnTheScreen();
  });

  test('a blank title is refused beside its field', async () => {
    await openNewEditor();
    await enterText('Title', '   ');

    await pressControl('Save');

    expect(screen.getByText('Enter a title.')).toBeVisible();
  });
});

describe('changing entries', () => {
  test('Move down swaps a step with the next one', async () => {
    const services = await openEditor(bedtime);

    await chooseMenuAction('Bath', 'Move down');

    expect((await saveAndReadEntries(services)).map(step => step.text)).toEqual(
      ['Story', 'Bath', 'Bed'],
    );
  });

  test('a confirmed removal deletes the step', async () => {
    const services = await openEditor(bedtime);
    await chooseMenuAction('Story', 'Remove');

    await pressControl('Remove');

    expect((await saveAndReadEntries(services)).map(step => step.text)).toEqual(
      ['Bath', 'Bed'],
    );
  });

  test('a step can be linked to a timer', async () => {
    const services = await openEditor(bedtime);
    await chooseMenuAction('Bath', 'Link an activity');
    await pressControl('Timer');
    await pressControl('10 min', 'checkbox');
    await pressControl('Done');

    const [firstStep] = await saveAndReadEntries(services);

    expect(firstStep.link).toEqual({type: 'timer', durationSec: 600});
  });

  test('the number of steps on a screen applies to the player', async () => {
    await openEditor(bedtime);
    await pressControl('2', 'radio');
    await pressControl('Save');

    await pressControl('Play Bedtime');

    expect(getCheckboxNames()).toEqual(['Bath', 'Story']);
  });
});

describe('saving', () => {
  test('a double tap on Save adds one schedule and leaves once', async () => {
    const services = await openNewEditor();
    await enterText('Title', 'Morning');
    const saveButton = screen.getByRole('button', {name: 'Save'});

    await act(async () => {
      await Promise.all([
        fireEvent.press(saveButton),
        fireEvent.press(saveButton),
      ]);
    });
    await flushUpdates();

    expect(
      await screen.findByRole('heading', {name: 'Schedules'}),
    ).toBeVisible();
    expect(await readItems(services)).toHaveLength(1);
  });

  test('a full disk is reported, and the draft stays open', async () => {
    const services = await openNewEditor();
    await enterText('Title', 'Morning');
    services.disk.isFull = true;

    await pressControl('Save');
    await screen.findByText('This device is full');
    await pressControl('OK');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Morning');
  });

  test('closing with changes asks first, and Keep editing keeps them', async () => {
    await openEditor(bedtime);
    await enterText('Title', 'Night');
    await pressControl('Close');

    await pressControl('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Night');
  });

  test('Discard leaves the saved schedule unchanged', async () => {
    await openEditor(bedtime);
    await enterText('Title', 'Night');
    await pressControl('Close');

    await pressControl('Discard');

    expect(await screen.findByText('Bedtime')).toBeVisible();
  });

  test('Android Back closes a dialog and leaves the editor open', async () => {
    const services = await openEditor(bedtime);
    await pressControl('More options for Bath');

    await act(() => services.backButton.press());

    expect(screen.getByRole('heading', {name: 'Edit schedule'})).toBeVisible();
  });

  test('a new schedule takes the default format from Settings', async () => {
    await renderApp();
    await pressControl('Settings', 'tab');
    await pressControl('Default format');
    await pressControl('Presentation', 'radio');
    await pressControl('Create', 'tab');

    await pressControl('Schedule');

    expect(screen.getByRole('radio', {name: 'Presentation'})).toBeChecked();
  });
});

describe('bundled items', () => {
  test('customizing a classic leaves it unchanged and adds an editable copy', async () => {
    const [{title, entries}] = structuredClone(listBundledItems('story'));
    await renderApp();
    await pressControl('Stories');
    await pressControl('Classics', 'radio');
    await pressControl(`Customize ${title}`);
    await pressControl('Edit Page 1');
    await enterText('Text', 'My own first page.');
    await pressControl('Done');
    await pressControl('Save');

    await pressControl(`Play ${title}`);
    expect(await screen.findByText('My own first page.')).toBeVisible();

    await pressControl('Back');
    await pressControl('Classics', 'radio');
    await pressControl(`Play ${title}`);
    expect(await screen.findByText(entries[0].text)).toBeVisible();
  });

  test('a saved template appears under My schedules', async () => {
    const [{title}] = listBundledItems('schedule');
    await renderApp();
    await pressControl('Schedules');
    await pressControl('Templates', 'radio');
    await pressControl(`Customize ${title}`);

    await pressControl('Save');

    expect(
      await screen.findByRole('button', {name: `Play ${title}`}),
    ).toBeVisible();
    expect(screen.getByRole('radio', {name: 'My schedules'})).toBeChecked();
  });
});

test('a First/Then plays after five taps from Create', async () => {
  await renderApp();

  await pressControl('Create', 'tab');
  await pressControl('First/Then');
  await pickPicture('Brush teeth', 'button');
  await pickPicture('Banana', 'button');
  await pressControl('Start');

  await screen.findByRole('heading', {name: 'Brush teeth, then Banana'});
  await flushUpdates();
  expect(getCheckboxNames()).toEqual(['Brush teeth', 'Banana']);
});
