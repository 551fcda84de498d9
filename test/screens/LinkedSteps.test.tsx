import {screen} from '@testing-library/react-native';

import {bundledClips} from '../../app/content/bundledClips';
import {createFakeServices} from '../fakes/createFakeServices';
import {getCheckboxNames, openPlayer} from '../support/items';
import {pressControl} from '../support/renderApp';
import {seedItem} from '../support/seedRecords';

function openLinkedSchedule(link, services = createFakeServices()) {
  return openPlayer(
    {kind: 'schedule', title: 'Afternoon', entries: [{text: 'Break', link}]},
    services,
  );
}

async function chooseOnLinkedBoard() {
  const services = createFakeServices();
  const board = await seedItem(services, {
    kind: 'board',
    title: 'Snack',
    entries: ['Apple', {text: 'Cookie', imageId: 'cookie'}],
  });
  await openLinkedSchedule({type: 'board', targetId: board.id}, services);
  await pressControl('Choose for Break');
  await pressControl('Cookie', 'radio');
  await pressControl('Back to schedule');
}

test('the option chosen on a linked board replaces the step', async () => {
  await chooseOnLinkedBoard();

  expect(getCheckboxNames()).toEqual(['Cookie']);
});

test('Reset takes the chosen option off the step', async () => {
  await chooseOnLinkedBoard();

  await pressControl('Reset');
  await pressControl('Clear checks');

  expect(getCheckboxNames()).toEqual(['Break']);
});

test('a linked timer starts when it is opened', async () => {
  await openLinkedSchedule({type: 'timer', durationSec: 300});

  await pressControl('Start 5 min for Break');

  expect(screen.getByRole('button', {name: 'Pause'})).toBeVisible();
});

test('opening a linked timer again does not restart it', async () => {
  const services = await openLinkedSchedule({type: 'timer', durationSec: 300});
  await pressControl('Start 5 min for Break');
  await pressControl('Back');
  services.clock.advanceTime(60_000);

  await pressControl('Start 5 min for Break');

  expect(screen.getByLabelText('04:00 left')).toBeVisible();
});

test('a linked story returns to its step from the end page', async () => {
  const services = createFakeServices();
  const story = await seedItem(services, {
    kind: 'story',
    title: 'Resting',
    entries: ['I can rest.'],
  });
  await openLinkedSchedule({type: 'story', targetId: story.id}, services);
  await pressControl('Read the story for Break');
  await pressControl('Next');

  await pressControl('Back to schedule');

  expect(getCheckboxNames()).toEqual(['Break']);
});

test('a linked clip opens in the video player', async () => {
  const [clip] = bundledClips;
  await openLinkedSchedule({type: 'clip', targetId: clip.id});

  await pressControl('Watch the video for Break');

  expect(await screen.findByRole('heading', {name: clip.title})).toBeVisible();
});

test('a link to a board that is not on the device says so', async () => {
  await openLinkedSchedule({type: 'board', targetId: 'unknown-board'});

  await pressControl('Choose for Break');

  expect(await screen.findByText('This is no longer here')).toBeVisible();
});
