import {UNLOCK_HOLD_MS} from '../../app/domain/lock';
import {
  clickButtons,
  clickControl,
  fillField,
  waitForText,
} from '../e2e/support/controls';
import {captureScreen} from './support/captureScreen';

const lockedSchedule = {
  scenario: 'items,lockPasscode',
  preferences: {hasSeenLockGuide: true},
};
const openSetup = page => clickControl(page, 'Timer', 'tab');
const openTimer = page => clickControl(page, 'Show Timer');

async function openPasscodeDialog(page) {
  await clickButtons(page, 'Continue Morning routine', 'Lock');
  await page
    .getByRole('button', {name: 'Unlock'})
    .click({delay: UNLOCK_HOLD_MS + 1000});
}

captureScreen('timer-setup', {variants: 'all'}, openSetup);

captureScreen(
  'timer-running',
  {scenario: 'timerRunning', variants: 'all'},
  openTimer,
);

captureScreen('timer-paused', {scenario: 'timerPaused'}, openTimer);

captureScreen('timer-finished', {scenario: 'timerFinished'}, openTimer);

captureScreen('timer-without-picture', {}, async page => {
  await openSetup(page);
  await clickControl(page, 'Start');
});

captureScreen('timer-on-home', {scenario: 'items,timerRunning'}, page =>
  waitForText(page, 'Now: Brush teeth'),
);

captureScreen('timer-setup-zero', {}, async page => {
  await openSetup(page);
  await fillField(page, 'Minutes', '0');
  await clickControl(page, 'Start');
});

captureScreen('timer-presets', {scenario: 'timerPresets'}, openSetup);

captureScreen('timer-sound', {}, async page => {
  await clickControl(page, 'Settings', 'tab');
  await clickControl(page, 'Timer sound');
});

captureScreen('lock-guide', {scenario: 'items'}, page =>
  clickButtons(page, 'Continue Morning routine', 'Lock'),
);

captureScreen('lock-locked', lockedSchedule, page =>
  clickButtons(page, 'Continue Morning routine', 'Lock', 'Unlock'),
);

captureScreen('lock-wrong-passcode', lockedSchedule, async page => {
  await openPasscodeDialog(page);
  await fillField(page, 'Passcode', '0000');
  await waitForText(page, '4 tries left');
});

captureScreen('lock-blocked', lockedSchedule, async page => {
  await openPasscodeDialog(page);
  for (const message of [
    '4 tries',
    '3 tries',
    '2 tries',
    '1 try',
    'Too many tries',
  ]) {
    await fillField(page, 'Passcode', '0000');
    await waitForText(page, message);
  }
  await clickControl(page, 'Forgot the passcode?');
});

captureScreen('lock-set-passcode', {}, async page => {
  await clickControl(page, 'Settings', 'tab');
  await clickControl(page, 'Ask for a passcode', 'switch');
});
