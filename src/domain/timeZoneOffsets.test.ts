import { buildLargeData } from '../testing/buildLargeData';
import { countIntlCalls } from '../testing/countIntlCalls';
import { findFreeWindows } from './freeWindows';

describe('a Compare of 4 zones over 31 dates with clock changes', () => {
  const schedules = buildLargeData(0.1).schedules.slice(0, 4);
  const request = { from: '2026-03-01', to: '2026-03-31', minMinutes: 60 };
  const compare = () => findFreeWindows(schedules, request, 'Europe/London');
  const firstCounts = countIntlCalls(compare);

  test('constructs one formatter per zone', () => {
    expect(firstCounts.formatterCount).toBe(4);
  });

  test('formats at most 150 instants on the first call', () => {
    expect(firstCounts.formatCount).toBeGreaterThan(0);
    expect(firstCounts.formatCount).toBeLessThanOrEqual(150);
  });

  test('does not use Intl on the second call', () => {
    expect(countIntlCalls(compare)).toEqual({ formatterCount: 0, formatCount: 0 });
  });
});
