import { getContrastRatio } from '../theme/colorMath';
import { buildLondonSnapshot, DAYS_AND_NIGHTS, WIDGET_STATES } from '../testing/widgetStates';
import { buildWidgetView } from './buildWidgetView';

const snapshot = buildLondonSnapshot(DAYS_AND_NIGHTS);

function buildLightView(now) {
  return buildWidgetView(snapshot, Date.parse(now), 'light');
}

test('is right on Thursday after a save on Monday', () => {
  const mondaySnapshot = buildLondonSnapshot(DAYS_AND_NIGHTS, '2026-03-09T10:00Z');

  const view = buildWidgetView(mondaySnapshot, Date.parse('2026-03-12T10:00Z'), 'light');

  expect(view.accessibilityLabel).toBe('Me, Thu 12, Night, 19:00 to 07:00, Set off 18:30');
});

test('asks to open the app when the clock is set before the snapshot', () => {
  expect(buildLightView('2026-03-11T12:00Z').accessibilityLabel).toBe('Open the app to update');
});

test('starts the week on the date that it shows', () => {
  const { week } = buildLightView('2026-03-17T12:00Z').medium;

  expect(week.map(({ weekday, icon }) => `${weekday.text} ${icon}`)).toEqual([
    ...['Tue off', 'Wed day', 'Thu day', 'Fri night'],
    ...['Sat night', 'Sun off', 'Mon off'],
  ]);
});

test('has a whole week on the last date before expiry', () => {
  expect(buildLightView('2026-05-12T12:00Z').medium.week).toHaveLength(7);
});

test("shortens a long name in the medium widget's header", () => {
  const namedSnapshot = { ...snapshot, profileName: 'Alexandria Featherstonehaugh' };

  const { medium } = buildWidgetView(namedSnapshot, Date.parse('2026-03-12T12:00Z'), 'light');

  expect(medium.header.name.text).toBe('Alexa…augh');
});

test.each(['light', 'dark'])('keeps a text contrast of 4.5 in every %s state', (scheme) => {
  const ratios = WIDGET_STATES.flatMap(({ data, now }) => {
    const { small, medium } = buildWidgetView(buildLondonSnapshot(data), Date.parse(now), scheme);
    return [
      ...small.lines.map(({ color }) => getContrastRatio(color, small.backgroundColor)),
      ...(medium?.week ?? []).map((day) => getContrastRatio(day.color, day.backgroundColor)),
    ];
  });

  expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
});
