import type { Locator, Page } from '@playwright/test';

import type {} from '../../dev/previewControls';
import type { PreviewOptions } from '../../dev/previewOptions';
import type { PlannerData } from '../../src/domain/types';
import type { RecordedFile } from '../../src/testing/createFakeFileService';
import { DEFAULT_DEVICE_INFO, DEFAULT_NOW } from '../../src/testing/defaultDevice';

export interface OpenAppOptions extends Partial<PreviewOptions> {
  /** The household sample, with the `weekStart` and `hour24` of these options. */
  sample?: 'household';
  /** PlannerData, or the object of a backup file. Both bring their own settings. */
  data?: PlannerData | { format: string };
}

/** Drives the simulated device around the app. The app itself is driven through `page`. */
export class PreviewApp {
  readonly dialog: Locator;
  readonly toast: Locator;

  constructor(private readonly page: Page) {
    this.dialog = page.getByRole('alertdialog');
    this.toast = page.locator('.system-overlay').getByRole('status');
  }

  /** Without `sample` or `data`, opens a fresh install. */
  async open({ data, ...options }: OpenAppOptions = {}): Promise<void> {
    const parameters = { now: DEFAULT_NOW, ...DEFAULT_DEVICE_INFO, ...options };
    const query = new URLSearchParams();
    for (const [name, value] of Object.entries(parameters)) {
      query.set(name, String(value));
    }
    if (data) {
      query.set('sample', 'custom');
      await this.page.route('**/seed.json', (route) => route.fulfill({ json: data }));
    }
    await this.page.goto(`/?${query}`);
    await this.waitUntilLoaded();
    // Any route turns off the browser's cache.
    await this.page.unrouteAll();
  }

  /** Restarts the app on the stored data. */
  async reload(): Promise<void> {
    await this.page.reload();
    await this.waitUntilLoaded();
  }

  /** Changes the clock, zone, text size or failing operations without notifying the app. */
  async updateDevice(changes: Partial<PreviewOptions>): Promise<void> {
    await this.page.evaluate((options) => window.preview.updateOptions(options), changes);
  }

  /** Applies `changes` as if they had happened while the app was in the background. */
  async returnToForeground(changes: Partial<PreviewOptions> = {}): Promise<void> {
    await this.updateDevice(changes);
    await this.page.evaluate(() => window.preview.returnToForeground());
  }

  async tapWidget(): Promise<void> {
    await this.page.evaluate(() => window.preview.tapWidget());
  }

  async answerDialog(label: string): Promise<void> {
    await this.dialog.getByRole('button', { name: label, exact: true }).click();
  }

  /** Clicks `trigger` and answers the document picker that it opens. */
  async pickFile(
    trigger: Locator,
    content: string | Buffer,
    { name = 'backup.json', mimeType = 'application/json' } = {},
  ): Promise<void> {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      trigger.click(),
    ]);
    await fileChooser.setFiles({ name, mimeType, buffer: Buffer.from(content) });
  }

  /** Waits until the app has shared the file with zero-based `index` since it was loaded. */
  async waitForSharedFile(index = 0): Promise<RecordedFile> {
    await this.page.waitForFunction(
      (fileIndex) => window.preview.store.getState().sharedFiles.length > fileIndex,
      index,
    );
    return (await this.getSharedFiles())[index];
  }

  getSharedFiles() {
    return this.page.evaluate(() => window.preview.store.getState().sharedFiles);
  }

  getSharedTexts() {
    return this.page.evaluate(() => window.preview.store.getState().sharedTexts);
  }

  getWidgetSnapshot() {
    return this.page.evaluate(() => window.preview.store.getState().widgetSnapshot);
  }

  private async waitUntilLoaded(): Promise<void> {
    await this.page.waitForFunction(
      () =>
        window.preview?.store.getState().isSplashScreenVisible === false ||
        document.querySelector('.startup-notice'),
    );
    const [notice] = await this.page.locator('.startup-notice').allInnerTexts();
    if (notice) {
      throw new Error(notice);
    }
  }
}
