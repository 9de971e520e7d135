import { buildOneDayException, buildRotation, DAY_SHIFT } from '../../testing/builders';
import { partitionExceptions } from './partitionExceptions';

const TODAY = '2026-03-12';

test('omits the base rotation', () => {
  expect(partitionExceptions([buildRotation([DAY_SHIFT])], TODAY)).toEqual({
    current: [],
    past: [],
  });
});

test('orders current exceptions earliest first and past ones latest first', () => {
  const [tenth, eleventh, twelfth, thirteenth] = [10, 11, 12, 13].map((day) =>
    buildOneDayException(`2026-03-${day}` as typeof TODAY, DAY_SHIFT),
  );

  expect(partitionExceptions([thirteenth, tenth, twelfth, eleventh], TODAY)).toEqual({
    current: [twelfth, thirteenth],
    past: [eleventh, tenth],
  });
});

test('counts a permanent exception as past only once a later one has started', () => {
  const replaced = buildRotation([DAY_SHIFT], { effectiveFrom: '2025-01-01' });
  const active = buildRotation([DAY_SHIFT], { effectiveFrom: '2026-01-01' });
  const upcoming = buildRotation([DAY_SHIFT], { effectiveFrom: '2026-06-01' });

  expect(partitionExceptions([replaced, active, upcoming], TODAY)).toEqual({
    current: [active, upcoming],
    past: [replaced],
  });
});
