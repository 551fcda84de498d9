import {screen} from '@testing-library/react-native';

import {photoCredits} from '../../app/content/credits';
import {pressControl, renderApp} from '../support/renderApp';

async function openCredits() {
  await renderApp();
  await pressControl('Settings', 'tab');
  await pressControl('Credits');
}

test('every photo is listed with its author and license', async () => {
  await openCredits();

  for (const {author, license} of photoCredits) {
    expect(screen.queryAllByText(`${author} · ${license}`)).not.toEqual([]);
  }
});

test('a source opens with the full text of its license', async () => {
  await openCredits();

  await pressControl('Noto Emoji');

  expect(screen.getByText(/TERMS AND CONDITIONS FOR USE/)).toBeOnTheScreen();
});
