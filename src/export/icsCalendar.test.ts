import fc from 'fast-check';

import { parseIcsEvents } from '../testing/parseIcsEvents';
import { serializeCalendar } from './icsCalendar';
import { normalizeText } from './plainText';

const TIME = { startUtc: Date.parse('2026-03-12T10:00Z'), endUtc: Date.parse('2026-03-12T11:00Z') };

function serializeText(text: string, exportedAt = '2026-03-01T00:00Z') {
  const event = { id: 'a', summary: text, description: text, time: TIME, alarmLeadMin: 30 };
  return serializeCalendar([event], Date.parse(exportedAt));
}

function getLongestLineByteCount(ics: string) {
  return Math.max(...ics.split('\r\n').map((line) => Buffer.byteLength(line)));
}

test('ends the last line with CRLF', () => {
  expect(serializeText('A')).toMatch(/\r\nEND:VCALENDAR\r\n$/);
});

test('keeps a title with a line break and END:VEVENT in one event', () => {
  const title = 'Lunch\nEND:VEVENT\nBEGIN:VEVENT';

  const events = parseIcsEvents(serializeText(title));

  expect(events.map(({ summary }) => summary)).toEqual([title]);
});

test('keeps backslashes, semicolons and commas', () => {
  const [event] = parseIcsEvents(serializeText('a\\n;b,c\\'));

  expect(event?.summary).toBe('a\\n;b,c\\');
});

test.each(['\r', '\r\n', '\v', '\f', '\u0085', '\u2028', '\u2029'])(
  'writes the line break %j as an escaped line feed',
  (lineBreak) => {
    expect(serializeText(`A${lineBreak}B`)).toContain('\r\nSUMMARY:A\\nB\r\n');
  },
);

test('removes control characters and lone surrogates', () => {
  const [event] = parseIcsEvents(serializeText('A\0\u0007\u001b\u007f\u009b\ud83dB'));

  expect(event?.summary).toBe('AB');
});

test('folds a title of 40 emoji into lines of at most 75 octets', () => {
  expect(getLongestLineByteCount(serializeText('😀'.repeat(40)))).toBeLessThanOrEqual(75);
});

test('splits no character when it folds a title of 40 emoji', () => {
  const title = '😀'.repeat(40);

  const [event] = parseIcsEvents(Buffer.from(serializeText(title)).toString());

  expect(event?.summary).toBe(title);
});

test('sets SEQUENCE to the whole seconds since 2020', () => {
  const [event] = parseIcsEvents(serializeText('A', '2020-01-02T00:00:01.900Z'));

  expect(event?.sequence).toBe(86_401);
});

test.each([
  ['2019-01-01T00:00Z', 0],
  ['2100-01-01T00:00Z', 2 ** 31 - 1],
])('keeps SEQUENCE a non-negative 32-bit integer when the clock reads %s', (now, expected) => {
  const [event] = parseIcsEvents(serializeText('A', now));

  expect(event?.sequence).toBe(expected);
});

describe('any text', () => {
  const character = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 1 }),
    fc.constantFrom(...'\\;,:"nN \t\r\n\0\u2028é😀', '\ud83d'),
  );
  const anyText = fc.string({ unit: character, maxLength: 500, size: 'max' });

  test('survives encoding as UTF-8 and parsing', () => {
    fc.assert(
      fc.property(anyText, (text) => {
        const events = parseIcsEvents(Buffer.from(serializeText(text)).toString());

        expect(events.map(({ summary }) => summary)).toEqual([normalizeText(text)]);
      }),
      { seed: 1 },
    );
  });

  test('gives lines of at most 75 octets', () => {
    fc.assert(
      fc.property(anyText, (text) => getLongestLineByteCount(serializeText(text)) <= 75),
      { seed: 1 },
    );
  });

  test('leaves no control character but the tab inside a line', () => {
    fc.assert(
      fc.property(anyText, (text) => {
        expect(serializeText(text).replace(/\r\n|\t/g, '')).not.toMatch(/[\p{Cc}\u2028\u2029]/u);
      }),
      { seed: 1 },
    );
  });
});
