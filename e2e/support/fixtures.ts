import { test as baseTest, expect } from '@playwright/test';

import type { RecordedFile } from '../../src/testing/createFakeFileService';
import { PreviewApp, type OpenAppOptions } from './PreviewApp';
import { printPdf, type PrintedPdf } from './printPdf';

/** Matches the errors that a test causes on purpose through the `failures` option. */
const INJECTED_ERROR_PATTERN = /Injected failure/;

interface Fixtures {
  app: PreviewApp;
  openApp(options?: OpenAppOptions): Promise<void>;
  printPdf(file: Pick<RecordedFile, 'content' | 'pageLayout'>): Promise<PrintedPdf>;
}

export const test = baseTest.extend<Fixtures>({
  // Fails the test on any uncaught exception, console error or request to another origin.
  app: async ({ page, baseURL }, provide) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' && !INJECTED_ERROR_PATTERN.test(message.text())) {
        errors.push(message.text());
      }
    });
    page.on('request', (request) => {
      const url = new URL(request.url());
      if (url.protocol.startsWith('http') && url.origin !== new URL(baseURL ?? '').origin) {
        errors.push(`Request to another origin: ${url}`);
      }
    });

    await provide(new PreviewApp(page));

    expect(errors, 'errors in the page').toEqual([]);
  },
  openApp: ({ app }, provide) => provide((options) => app.open(options)),
  printPdf: ({ browser }, provide, testInfo) => {
    let pdfCount = 0;
    return provide((file) => {
      pdfCount += 1;
      return printPdf(browser, file, testInfo.outputPath(`printed-${pdfCount}.pdf`));
    });
  },
});

export { expect };
