import { getShiftTypeLabel } from '../../domain/shiftTypes';
import {
  buildOneDayException,
  buildRotation,
  buildSegment,
  DAY_SHIFT,
  NIGHT_SHIFT,
} from '../../testing/builders';
import { listOfferedShiftTypes } from './listOfferedShiftTypes';

function listOfferedLabels(rotations) {
  return listOfferedShiftTypes(rotations, '2026-03').map(getShiftTypeLabel);
}

test('offers typical shift types to a profile without shifts', () => {
  expect(listOfferedLabels([])).toEqual(['Day', 'Night', 'Early', 'Late']);
});

test("replaces a typical shift type with the profile's own of the same label", () => {
  const ownNight = [buildSegment('21:00', '07:30', { label: 'Night' })];

  const actual = listOfferedLabels([buildOneDayException('2026-03-02', ownNight)]);

  expect(actual).toEqual(['Night', 'Day', 'Early', 'Late']);
});

test("offers a profile with a rotation only its own shift types, the month's first", () => {
  const rotations = [buildRotation([NIGHT_SHIFT]), buildOneDayException('2025-06-01', DAY_SHIFT)];

  expect(listOfferedLabels(rotations)).toEqual(['Night', 'Day']);
});
