import {fireEvent, screen} from '@testing-library/react-native';

import {timerSoundSources} from '../../app/constants/timerSounds';
import {palettes} from '../../app/styles/palettes';
import {pressControl, relaunchApp, renderApp} from '../support/renderApp';

async function openSettings() {
  await pressControl('Settings', 'tab');
}

test('the dark theme is still selected after a relaunch', async () => {
  const services = await renderApp();
  await openSettings();
  await pressControl('Dark', 'radio');

  await relaunchApp(services);
  await openSettings();

  expect(screen.getByRole('radio', {name: 'Dark'})).toBeChecked();
});

test('high contrast changes the text color', async () => {
  await renderApp();
  await openSettings();
  await pressControl('Dark', 'radio');

  await pressControl('High contrast', 'switch');

  expect(screen.getByText('Display')).toHaveStyle({
    color: palettes.highContrastDark.text,
  });
});

test('the large text size enlarges body text', async () => {
  await renderApp();
  await openSettings();

  await pressControl('Large', 'radio');

  expect(screen.getByText('High contrast')).toHaveStyle({fontSize: 19});
});

test('choosing a timer sound plays it', async () => {
  const services = await renderApp();
  await openSettings();
  await pressControl('Timer sound');

  await pressControl('Marimba', 'radio');

  expect(services.audioPlayer.playedSources).toEqual([
    timerSoundSources.marimba,
  ]);
});

test('the speech sample uses the chosen voice', async () => {
  const services = await renderApp();
  await openSettings();
  await pressControl('Voice');
  await pressControl('Daniel', 'radio');

  await pressControl('Hear a sample');

  expect(services.speech.utterances).toMatchObject([{voiceId: 'voice-daniel'}]);
});

test("a screen reader's change of the speech speed is kept", async () => {
  const services = await renderApp();
  await openSettings();

  await fireEvent(screen.getByLabelText('Speed'), 'valueChange', 60);
  await pressControl('Hear a sample');

  expect(services.speech.utterances).toMatchObject([{rate: 0.6}]);
});
