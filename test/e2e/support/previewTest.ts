import {expect, test as baseTest} from '@playwright/test';

import {CHROMIUM_ARGUMENTS} from './chromium';

interface PreviewFixtures {
  /** Absolute path of a WAV file that the microphone plays in a loop. Without one it beeps. */
  microphoneFile: string | undefined;
}

/** Playwright's `test`, pointed at the preview. An uncaught error in any page fails the test. */
export const test = baseTest.extend<PreviewFixtures>({
  microphoneFile: [undefined, {option: true}],

  // Read here because the global setup sets PREVIEW_URL after the configuration has loaded.
  baseURL: async ({baseURL}, provide) => {
    await provide(process.env.PREVIEW_URL ?? baseURL);
  },

  context: async ({browser, playwright, microphoneFile}, provide) => {
    // The microphone file is a launch argument, so it takes a browser of its own.
    const microphoneBrowser = microphoneFile
      ? await playwright.chromium.launch({
          args: [
            ...CHROMIUM_ARGUMENTS,
            `--use-file-for-fake-audio-capture=${microphoneFile}`,
          ],
        })
      : undefined;
    const context = await (microphoneBrowser ?? browser).newContext();
    const pageErrors: Error[] = [];
    context.on('weberror', event => pageErrors.push(event.error()));

    await provide(context);

    await context.close();
    await microphoneBrowser?.close();
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },
});
