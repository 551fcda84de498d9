import path from 'node:path';
import {expect, type Page} from '@playwright/test';

import {openPreview, type PreviewOptions} from '../../e2e/support/openPreview';
import {test} from '../../e2e/support/previewTest';
import {
  CAPTURE_ANNOTATION,
  SCREENSHOT_DIRECTORY,
  type Capture,
} from './contactSheets';
import {findAccessibilityViolations} from './findAccessibilityViolations';
import {selectVariants, type Variant} from './variants';

interface RunningServer {
  url: string;
  close(): Promise<void>;
}

interface CaptureOptions<Server> extends Omit<PreviewOptions, 'serverUrl'> {
  /** `all` marks the main state of a screen, which is captured in every theme and size. */
  variants?: 'all' | 'phone';
  /** Absolute path of a WAV file that the microphone plays. */
  microphoneFile?: string;
  /** Starts the server that the app talks to during this capture. */
  startServer?: () => Promise<Server>;
}

/** Longer than the app's transitions, which run in JavaScript, where Playwright cannot skip them. */
const TRANSITION_DURATION_MS = 400;

async function emulateSafeArea(page: Page, insets: Variant['safeAreaInsets']) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
}

async function waitForRendering(page: Page) {
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      [...document.images].every(image => {
        const {top, left, width} = image.getBoundingClientRect();
        const isOnScreen = width > 0 && top < innerHeight && left < innerWidth;
        return image.complete || !isOnScreen;
      }),
  );
  await page.waitForTimeout(TRANSITION_DURATION_MS);
}

async function saveCapture(page: Page, name: string, variant: Variant) {
  const testInfo = test.info();
  const areaName = path.basename(testInfo.titlePath[0], '.screens.ts');
  const capture: Capture = {
    filePath: path.join(SCREENSHOT_DIRECTORY, variant.name, `${name}.png`),
    label: testInfo.title,
    sheetName: `${areaName}-${variant.sheetName}`,
    viewportWidth: variant.viewport.width,
  };
  await page.screenshot({path: capture.filePath, animations: 'disabled'});
  testInfo.annotations.push({
    type: CAPTURE_ANNOTATION,
    description: JSON.stringify(capture),
  });
}

/**
 * Declares a test for each variant: it launches the app, runs `navigate`, writes
 * screenshots/<variant>/<name>.png and fails on an accessibility violation.
 */
export function captureScreen<
  Server extends RunningServer | undefined = undefined,
>(
  name: string,
  options: CaptureOptions<Server>,
  navigate?: (page: Page, server: Server) => Promise<unknown>,
) {
  const {scenario, preferences, microphoneFile, startServer} = options;

  for (const variant of selectVariants(options.variants ?? 'phone')) {
    test.describe(() => {
      test.use({viewport: variant.viewport, microphoneFile});

      test(`${name} (${variant.name})`, async ({page}) => {
        const server = (await startServer?.()) as Server;
        try {
          await emulateSafeArea(page, variant.safeAreaInsets);
          await openPreview(page, {
            scenario,
            preferences: {...preferences, ...variant.preferences},
            serverUrl: server?.url,
          });
          await navigate?.(page, server);
          await waitForRendering(page);
          await saveCapture(page, name, variant);

          expect(await findAccessibilityViolations(page)).toEqual([]);
        } finally {
          await server?.close();
        }
      });
    });
  }
}
