/** "1 shift" or "3 shifts". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** "A", "A and B" or "A, B and C". */
export function formatList(items: readonly string[]): string {
  if (items.length <= 1) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/**
 * Shortens `text` to `maxLength` code points by removing its middle, so that texts which differ
 * only at the end stay distinguishable.
 */
export function truncateMiddle(text: string, maxLength: number): string {
  const characters = [...text];
  if (characters.length <= maxLength) return text;
  const tailLength = Math.floor((maxLength - 1) / 2);
  const head = characters.slice(0, maxLength - 1 - tailLength).join('');
  return `${head.trimEnd()}…${characters
    .slice(characters.length - tailLength)
    .join('')
    .trimStart()}`;
}
