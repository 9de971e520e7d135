import { buildRotation, DAY_SHIFT } from '../../testing/builders';
import { findRotationErrors } from './rotationValidator';

const findErrors = (fields) =>
  findRotationErrors({ ...buildRotation([DAY_SHIFT], { profileId: 'profile' }), ...fields });

test.each([{ cycleLength: 84 }, { anchorDate: '1980-01-01' }, { anchorDate: '2100-12-31' }])(
  'accepts %j',
  (fields) => {
    expect(findErrors(fields)).toEqual({});
  },
);

test.each([
  ['A rotation can be 1 to 84 days long', { cycleLength: 85 }],
  ['Pick a real date from 1980 to 2100', { anchorDate: '1979-12-31' }],
  ['The main rotation has no start date', { effectiveFrom: '2026-03-12' }],
  ['The main rotation has no end date', { effectiveUntil: '2026-03-12' }],
  ['An exception needs a start date', { effectiveFrom: null, isBase: false }],
  [
    'The last day cannot be before the first day',
    { effectiveUntil: '2026-03-11', effectiveFrom: '2026-03-12', isBase: false },
  ],
])('says "%s"', (message, fields) => {
  const [field] = Object.keys(fields);

  expect(findErrors(fields)).toEqual({ [field]: message });
});
