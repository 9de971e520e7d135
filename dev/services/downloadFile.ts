import type { FileKind } from '../../src/platform/services';
import type { RecordedFile } from '../../src/testing/createFakeFileService';

const CONTENT_TYPES: Record<FileKind, string> = {
  pdf: 'text/html;charset=utf-8',
  ics: 'text/calendar;charset=utf-8',
  json: 'application/json',
};

function createFileUrl({ content, kind }: RecordedFile): string {
  return URL.createObjectURL(new Blob([content], { type: CONTENT_TYPES[kind] }));
}

/** A page cannot write a PDF, so a PDF is saved as the HTML that a phone would print. */
export function downloadFile(file: RecordedFile): void {
  const link = document.createElement('a');
  link.href = createFileUrl(file);
  link.download = file.kind === 'pdf' ? `${file.name}.html` : file.name;
  link.click();
}

/** Opens the HTML of a PDF in a new tab with the browser's print dialog, which can save a PDF. */
export function printFile(file: RecordedFile): void {
  const printWindow = window.open(createFileUrl(file));
  printWindow?.addEventListener('load', () => printWindow.print());
}
