import type {Page} from '@playwright/test';

import type {Preferences} from '../../../app/domain/preferences';

export interface PreviewOptions {
  /** Comma-separated names from dev/scenarios/. */
  scenario?: string;
  preferences?: Partial<Preferences>;
  serverUrl?: string;
}

const METRO_SOCKET_PATTERN = /\/(hot|message)(\?|$)/;
const LAUNCH_TIMEOUT_MS = 60_000;

/** Launches the app in `page`, and waits until it shows its first text. */
export async function openPreview(
  page: Page,
  {scenario, preferences, serverUrl}: PreviewOptions = {},
) {
  const parameters = new URLSearchParams({
    ...(scenario && {scenario}),
    ...(preferences && {preferences: JSON.stringify(preferences)}),
    ...(serverUrl && {serverUrl}),
  });

  // With a running Metro as the preview, saving a file would otherwise reload the page mid-test.
  await page.routeWebSocket(METRO_SOCKET_PATTERN, () => {});
  await page.goto(`/?${parameters}`);
  await page
    .locator('#root')
    .getByText(/\S/)
    .first()
    .waitFor({state: 'attached', timeout: LAUNCH_TIMEOUT_MS});
}
