import { normalizeText } from '../plainText';

/** HTML that is safe to embed. Only `markup` constructs it. */
export interface Markup {
  readonly html: string;
}

/** False and null render nothing, so that `condition && markup` works. */
type MarkupValue = Markup | string | number | false | null | readonly MarkupValue[];

function escapeHtml(text: string): string {
  return normalizeText(text).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderValue(value: MarkupValue): string {
  if (value === false || value === null) return '';
  if (typeof value === 'string') return escapeHtml(value);
  if (typeof value === 'number') return String(value);
  return 'html' in value ? value.html : value.map(renderValue).join('');
}

/** A template tag that escapes every interpolated string, so that users' text stays text. */
export function markup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  const parts = literals.map((literal, index) => literal + renderValue(values[index] ?? null));
  return { html: parts.join('') };
}
