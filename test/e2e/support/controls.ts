import type {Page} from '@playwright/test';

import {matchName} from '../../support/matchName';

type Role = Parameters<Page['getByRole']>[0];

/** Clicks the control called `name`. */
export function clickControl(page: Page, name: string, role: Role = 'button') {
  return page.getByRole(role, {name: matchName(name)}).click();
}

/** Clicks each named button in turn. */
export async function clickButtons(page: Page, ...names: string[]) {
  for (const name of names) {
    await clickControl(page, name);
  }
}

export function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', {name, exact: true}).fill(text);
}

export function waitForText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({visible: true}).first().waitFor();
}
