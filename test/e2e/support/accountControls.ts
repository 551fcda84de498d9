import type {Page} from '@playwright/test';

import {clickControl, fillField} from './controls';

interface Mailbox {
  waitForCode(email: string): Promise<string>;
}

/** Starts on any screen with the tab bar, and ends on the code step. */
export async function requestCode(page: Page, email: string) {
  await clickControl(page, 'Settings', 'tab');
  await clickControl(page, 'Sign in to back up');
  await fillField(page, 'Email address', email);
  await clickControl(page, 'Send code');
}

/** Signs in with the emailed code, and ends on Settings. */
export async function signIn(page: Page, mailbox: Mailbox, email: string) {
  await requestCode(page, email);
  await fillField(page, '6-digit code', await mailbox.waitForCode(email));
  await page.getByRole('button', {name: 'Back up now'}).waitFor();
}

export async function searchTheWeb(page: Page, query: string) {
  await page.getByRole('button', {name: /^Library/}).click();
  await clickControl(page, 'Add your own picture');
  await page.getByText('Search the web').click();
  await fillField(page, 'Search for a picture', query);
}
