/** Returns the text of an exported document's body, with one space between its blocks. */
export function extractHtmlText(html: string): string {
  return html
    .slice(html.indexOf('<body>'))
    .replace(/<\/(p|div|h1|h2)>/g, ' ')
    .replace(/<[^>]*>/g, '')
    .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(Number(code)))
    .replace(/\s+/g, ' ')
    .trim();
}
