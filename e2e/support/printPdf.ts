import type { Browser } from '@playwright/test';
import { execFileSync } from 'node:child_process';

import type { RecordedFile } from '../../src/testing/createFakeFileService';

const POINTS_PER_INCH = 72;

export interface PrintedPdf {
  path: string;
  text: string;
  /** The text of each page. */
  pages: string[];
}

/** Prints the HTML of a shared PDF to `outputPath` and extracts its text with poppler. */
export async function printPdf(
  browser: Browser,
  { content, pageLayout }: Pick<RecordedFile, 'content' | 'pageLayout'>,
  outputPath: string,
): Promise<PrintedPdf> {
  if (!pageLayout) {
    throw new Error('pageLayout is null: the file is not a PDF');
  }
  const page = await browser.newPage({ offline: true });
  await page.setContent(content);
  // As on Android, the margins come from the document's own CSS.
  await page.pdf({
    path: outputPath,
    width: `${pageLayout.width / POINTS_PER_INCH}in`,
    height: `${pageLayout.height / POINTS_PER_INCH}in`,
  });
  await page.close();

  const text = execFileSync('pdftotext', ['-layout', outputPath, '-'], { encoding: 'utf8' });
  // pdftotext ends every page with a form feed.
  return { path: outputPath, text, pages: text.split('\f').slice(0, -1) };
}
