import { getDurationMin } from '../domain/intervals';
import { buildProfile } from '../testing/builders';
import { extractHtmlText } from '../testing/extractHtmlText';
import { parseIcsEvents } from '../testing/parseIcsEvents';
import { createAvailability } from './availability';
import { buildAvailabilityHtml } from './availabilityHtml';
import { buildAvailabilityText, buildWindowText } from './availabilityText';
import { getPageLayout } from './pageLayout';
import { buildWindowIcs } from './windowIcs';

const EXPORTED_AT_UTC = Date.parse('2026-03-12T09:41Z');

function buildWindow(start: string, end: string) {
  const interval = { startUtc: Date.parse(start), endUtc: Date.parse(end) };
  return { ...interval, durationMin: getDurationMin(interval) };
}

const EVENING = buildWindow('2026-03-13T18:00Z', '2026-03-13T22:30Z');

function buildAvailability(overrides: Partial<Parameters<typeof createAvailability>[0]> = {}) {
  return createAvailability({
    profiles: [buildProfile({ name: 'Ann' }), buildProfile({ name: 'Bo' })],
    windows: [EVENING],
    range: { from: '2026-03-13', to: '2026-03-15' },
    timeZone: 'Europe/London',
    hour24: true,
    ...overrides,
  });
}

function buildPdfText(overrides: Parameters<typeof buildAvailability>[0] = {}) {
  const pageLayout = getPageLayout('GB', 'portrait');
  return extractHtmlText(buildAvailabilityHtml(buildAvailability(overrides), pageLayout));
}

describe('createAvailability', () => {
  test('keeps nothing of a private profile', () => {
    const profiles = [buildProfile({ name: 'Ann' }), buildProfile({ isPrivate: true })];

    expect(buildAvailability({ profiles }).names).toEqual(['Ann', 'Private profile']);
  });

  test('drops the other properties of its arguments', () => {
    const profiles = [buildProfile({ id: 'zq', timeZone: 'zq' })];
    const windows = [{ ...EVENING, reason: 'zq' }];
    const range = { from: '2026-03-13', to: '2026-03-15', profileIds: ['zq'] } as const;

    expect(JSON.stringify(buildAvailability({ profiles, windows, range }))).not.toContain('zq');
  });

  test('drops a last known date that is beyond the range', () => {
    expect(buildAvailability({ lastKnownDate: '2026-04-30' }).lastKnownDate).toBeNull();
  });
});

describe('the PDF', () => {
  test('holds the range, the names, the zone and the windows, and nothing else', () => {
    expect(buildPdfText()).toBe(
      [
        'Free together 13–15 Mar 2026 Ann and Bo Times are in London time',
        '1 window · 4 h 30 min in total 06:00 12:00 18:00',
        'Fri 13 Mar 18:00–22:30 4 h 30 min Sat 14 Mar None Sun 15 Mar None',
      ].join(' '),
    );
  });

  test('writes a window over several days once and continues it', () => {
    const windows = [buildWindow('2026-03-13T22:00Z', '2026-03-15T07:00Z')];

    expect(buildPdfText({ windows })).toContain(
      '22:00 – Sun 15 Mar 07:00 33 h Sat 14 Mar Continues all day Sun 15 Mar Continues until 07:00',
    );
  });

  test('tells days that are not known from days without a window', () => {
    expect(buildPdfText({ lastKnownDate: '2026-03-14' })).toContain(
      'Sat 14 Mar None Sun 15 Mar Not known',
    );
  });

  test('says that a day with a window is known only in part', () => {
    expect(buildPdfText({ lastKnownDate: '2026-03-12' })).toContain(
      'Fri 13 Mar 18:00–22:30 4 h 30 min Later hours not known',
    );
  });

  test('denies free time only for the days that are entered', () => {
    expect(buildPdfText({ windows: [], lastKnownDate: '2026-03-14' })).toContain(
      'No shared free time on the days entered',
    );
  });

  test('marks a day with a clock change', () => {
    const range = { from: '2026-03-29', to: '2026-03-29' } as const;

    expect(buildPdfText({ range, windows: [] })).toContain('Sun 29 Mar Clocks change');
  });

  test('prints a name with markup as text', () => {
    expect(buildPdfText({ profiles: [buildProfile({ name: '<b>&' })] })).toContain('<b>&');
  });
});

describe('the text', () => {
  test('lists every window in the device zone', () => {
    expect(buildAvailabilityText(buildAvailability({ timeZone: 'America/New_York' }))).toBe(
      [
        'Free together: Ann and Bo',
        '13–15 Mar 2026',
        '',
        'Fri 13 Mar, 14:00–18:30 (4 h 30 min)',
        '',
        'Times are in New York time',
      ].join('\n'),
    );
  });

  test('says so when there is no window', () => {
    expect(buildAvailabilityText(buildAvailability({ windows: [] }))).toContain(
      'No shared free time in this range',
    );
  });

  test('denies free time only for the days that are entered', () => {
    const availability = buildAvailability({ windows: [], lastKnownDate: '2026-03-14' });

    expect(buildAvailabilityText(availability)).toContain(
      'No shared free time on the days entered',
    );
  });

  test('says from when the schedule is unknown', () => {
    expect(buildAvailabilityText(buildAvailability({ lastKnownDate: '2026-03-14' }))).toContain(
      'Not everyone’s shifts are entered after Sat 14 Mar 2026',
    );
  });

  test('gives one window with its year, in 12-hour time', () => {
    expect(buildWindowText(buildAvailability({ hour24: false }), EVENING)).toBe(
      [
        'Free together: Ann and Bo',
        'Fri 13 Mar 2026, 6:00 pm–10:30 pm (4 h 30 min)',
        'Times are in London time',
      ].join('\n'),
    );
  });
});

describe('the ICS of a window', () => {
  const exportEvents = (overrides = {}, exportedAtUtc = EXPORTED_AT_UTC) =>
    parseIcsEvents(buildWindowIcs(buildAvailability(overrides), EVENING, exportedAtUtc));

  test('holds one event with the names and the times', () => {
    expect(exportEvents()).toMatchObject([
      {
        summary: 'Free together: Ann and Bo',
        description: null,
        start: '2026-03-13T18:00:00Z',
        end: '2026-03-13T22:30:00Z',
      },
    ]);
  });

  test('keeps its UID when it is shared again', () => {
    expect(exportEvents({}, EXPORTED_AT_UTC + 60_000)[0]?.uid).toBe(exportEvents()[0]?.uid);
  });

  test('has another UID for other people', () => {
    const profiles = [buildProfile({ name: 'Ann' }), buildProfile({ name: 'Cy' })];

    expect(exportEvents({ profiles })[0]?.uid).not.toBe(exportEvents()[0]?.uid);
  });
});
