import { getPageLayout, getPaperName } from './pageLayout';

test.each([
  ['US', 'Letter'],
  ['CA', 'Letter'],
  ['MX', 'Letter'],
  ['GB', 'A4'],
  ['AU', 'A4'],
  [null, 'A4'],
])('uses the paper of region %s', (regionCode, expected) => {
  expect(getPaperName(regionCode)).toBe(expected);
});

test('puts the short edge first in portrait', () => {
  expect(getPageLayout('GB', 'portrait')).toMatchObject({ width: 595, height: 842 });
});

test('puts the long edge first in landscape', () => {
  expect(getPageLayout('US', 'landscape')).toMatchObject({ width: 792, height: 612 });
});
