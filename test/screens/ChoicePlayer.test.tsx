import {screen} from '@testing-library/react-native';

import {createFakeServices} from '../fakes/createFakeServices';
import {chooseMenuAction, openPlayer} from '../support/items';
import {pressControl} from '../support/renderApp';
import {seedRecording} from '../support/seedRecords';

async function openBoard() {
  const services = createFakeServices();
  const apple = await seedRecording(services, 500);
  const banana = await seedRecording(services, 600);
  const entries = [
    {text: 'Apple', audioId: apple.id},
    {text: 'Banana', audioId: banana.id},
    'Cookie',
  ];
  await openPlayer({kind: 'board', title: 'Snack', entries}, services);
  return {services, apple, banana};
}

const chooseOption = name => pressControl(name, 'radio');

function listDimmedOptions() {
  return screen
    .getAllByTestId('option-picture')
    .map(picture =>
      [picture.props.style].flat().some(style => style?.opacity < 1),
    );
}

test('a tapped option is highlighted, the others dim, and its recording plays', async () => {
  const {services, banana} = await openBoard();

  await chooseOption('Banana');

  expect(screen.getByRole('radio', {name: 'Banana'})).toBeChecked();
  expect(listDimmedOptions()).toEqual([true, false, true]);
  expect(services.audioPlayer.playedSources).toEqual([banana.uri]);
});

test('five taps on an option within a second play it once', async () => {
  const {services} = await openBoard();

  for (let tapCount = 0; tapCount < 5; tapCount++) {
    await chooseOption('Apple');
    services.clock.advanceTime(200);
  }

  expect(services.audioPlayer.playedSources).toHaveLength(1);
});

test('another option plays at once', async () => {
  const {services, apple, banana} = await openBoard();

  await chooseOption('Apple');
  await chooseOption('Banana');

  expect(services.audioPlayer.playedSources).toEqual([apple.uri, banana.uri]);
});

test('an option without a recording stops the previous one', async () => {
  const {services} = await openBoard();
  await chooseOption('Apple');

  await chooseOption('Cookie');

  expect(services.audioPlayer.isPlaying).toBe(false);
});

test('options keep their positions after a choice', async () => {
  await openBoard();

  await chooseOption('Cookie');

  expect(
    screen.getAllByRole('radio').map(option => option.props.accessibilityLabel),
  ).toEqual(['Apple', 'Banana', 'Cookie']);
});

test('Clear choice removes the highlight and the dimming', async () => {
  await openBoard();
  await chooseOption('Apple');

  await pressControl('Clear choice');

  expect(screen.queryByRole('radio', {checked: true})).toBeNull();
  expect(listDimmedOptions()).toEqual([false, false, false]);
});

test('removing the chosen option in the editor clears the dimming', async () => {
  await openBoard();
  await chooseOption('Cookie');

  await chooseMenuAction('Snack', 'Edit');
  await chooseMenuAction('Cookie', 'Remove');
  await pressControl('Remove');
  await pressControl('Save');

  expect(listDimmedOptions()).toEqual([false, false]);
});
