import type { Page } from '@playwright/test';
import path from 'node:path';

import { findAccessibilityViolations } from './findAccessibilityViolations';
import { expect, test as appTest } from './fixtures';
import type { OpenAppOptions, PreviewApp } from './PreviewApp';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const COLOR_SCHEMES = ['light', 'dark'] as const;
const STABLE_DURATION_MS = 200;
const STABLE_TIMEOUT_MS = 3000;

const VARIANTS = {
  narrow: { viewport: { width: 320, height: 640 }, fontScale: 1 },
  wide: { viewport: { width: 430, height: 932 }, fontScale: 1 },
  largeText: { viewport: { width: 390, height: 844 }, fontScale: 2 },
};

export interface ScreenStateOptions {
  stateAction: 'scan' | 'capture';
}

interface ScreenState extends OpenAppOptions {
  /** Leads from the opened app to the state, and ends by asserting that it is on screen. */
  steps?(page: Page, app: PreviewApp): Promise<unknown>;
  /** Further screenshots, in the light scheme. */
  variants?: (keyof typeof VARIANTS)[];
}

const test = appTest.extend<ScreenStateOptions>({ stateAction: ['scan', { option: true }] });

/** Waits until the DOM stops changing, or for the timeout if an animation never ends. */
async function waitForStableDom(page: Page): Promise<void> {
  await expect(page.getByLabel('Loading', { exact: true })).toHaveCount(0);
  await page.evaluate(
    ([stableDurationMs, timeoutMs]) =>
      new Promise<void>((resolve) => {
        let stableTimer = setTimeout(finish, stableDurationMs);
        const observer = new MutationObserver(() => {
          clearTimeout(stableTimer);
          stableTimer = setTimeout(finish, stableDurationMs);
        });
        function finish() {
          observer.disconnect();
          requestAnimationFrame(() => resolve());
        }
        observer.observe(document.body, { attributes: true, childList: true, subtree: true });
        setTimeout(finish, timeoutMs);
      }),
    [STABLE_DURATION_MS, STABLE_TIMEOUT_MS],
  );
}

async function captureScreenshot(page: Page, fileName: string): Promise<void> {
  await waitForStableDom(page);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${fileName}.png`) });
}

/**
 * Declares one state of a screen. The accessibility project scans it with axe, and the screenshots
 * project saves it as screenshots/NAME.SCHEME.png, both in the light and the dark scheme.
 */
export function defineScreenState(name: string, state: ScreenState = {}): void {
  const { steps, variants = [], ...openOptions } = state;

  test(name, async ({ page, app, stateAction }) => {
    await app.open(openOptions);
    await steps?.(page, app);

    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      if (stateAction === 'capture') {
        await captureScreenshot(page, `${name}.${colorScheme}`);
      } else {
        await waitForStableDom(page);
        expect(await findAccessibilityViolations(page), `${colorScheme} scheme`).toEqual([]);
      }
    }

    for (const variant of stateAction === 'capture' ? variants : []) {
      await page.emulateMedia({ colorScheme: 'light' });
      await page.setViewportSize(VARIANTS[variant].viewport);
      await app.updateDevice({ fontScale: VARIANTS[variant].fontScale });
      await captureScreenshot(page, `${name}.${variant}`);
    }
  });
}
