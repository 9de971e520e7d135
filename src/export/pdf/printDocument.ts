import { COLORS } from '../../theme/colors';
import { getPrintableSize, type PageLayout } from '../pageLayout';
import { markup, type Markup } from './markup';

export const PRINT_COLORS = {
  ...COLORS.light,
  /** Darker than the screen's border, which a monochrome printer would drop. */
  rule: '#B9BCCB',
};

/**
 * - iOS takes its margins from expo-print and Android from `@page`. Only iOS supports
 *   `-webkit-touch-callout`, so it never applies both.
 * - WebKit lays a page out at 1.25 CSS pixels per point and Chromium at 1.33. Both scale a wider
 *   body down to the page, so a fixed body width gives them the same scale.
 */
function createBaseStyles(pageLayout: PageLayout): string {
  return `
@supports not (-webkit-touch-callout: none) { @page { margin: ${pageLayout.margin}pt; } }
* { box-sizing: border-box; margin: 0; padding: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
html { -webkit-text-size-adjust: none; text-size-adjust: none; }
body { width: ${getPrintableSize(pageLayout).width}pt; color: ${PRINT_COLORS.text}; font: 10pt/1.3 -apple-system, Inter, Roboto, Arial, sans-serif; font-variant-numeric: tabular-nums; text-rendering: geometricPrecision; overflow-wrap: anywhere; }
h1 { font-size: 24pt; line-height: 30pt; letter-spacing: -0.5pt; }
h1 span { font-weight: 400; }
b { font-weight: 600; }
b, span { unicode-bidi: isolate; }
.secondary, h1 span { color: ${PRINT_COLORS.secondaryText}; }
.unbroken { page-break-inside: avoid; break-inside: avoid; }`;
}

interface PrintDocument {
  /** Becomes the PDF's metadata, so it must reveal no more than `body` does. */
  title: string;
  /** Trusted CSS that holds no text of the user's. */
  styles: string;
  body: Markup;
}

/** Returns a self-contained HTML document. Its content security policy forbids every request. */
export function renderPrintDocument(
  { title, styles, body }: PrintDocument,
  pageLayout: PageLayout,
): string {
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="format-detection" content="telephone=no, date=no, address=no, email=no">
${markup`<title>${title}</title>`.html}
<style>${createBaseStyles(pageLayout)}${styles}</style>
</head>
<body>${body.html}</body>
</html>`;
}
