import { compareStrings, groupByKey } from './collections';
import { addDays } from './dates';
import { listRotationDays } from './rotations';
import { extractSegmentDefinition, getSegmentLabel } from './segments';
import type {
  IdGenerator,
  LocalDate,
  Rotation,
  SegmentDefinition,
  ShiftSegment,
  ShiftType,
} from './types';

const NEARBY_DAY_COUNT = 35;

function getSegmentKey({ start, end, overnight, color, label }: SegmentDefinition): string {
  return `${start}|${end}|${overnight}|${color}|${label.length}|${label}`;
}

/** Equal for two days exactly when their times, labels and colours are equal. Empty for a day off. */
export function getShiftTypeKey(shiftType: ShiftType): string {
  return shiftType.map(getSegmentKey).join(';');
}

export function isSameShiftType(first: ShiftType, second: ShiftType): boolean {
  return getShiftTypeKey(first) === getShiftTypeKey(second);
}

/** Returns the one label of the segments, "Split" when they differ, or "Off". */
export function getShiftTypeLabel(shiftType: ShiftType): string {
  const [firstLabel = 'Off', ...otherLabels] = new Set(shiftType.map(getSegmentLabel));
  return otherLabels.length > 0 ? 'Split' : firstLabel;
}

/** Returns the distinct worked days among `days`, ordered by start time. */
export function listDistinctShiftTypes(days: readonly ShiftType[]): ShiftType[] {
  const typesByKey = new Map(days.map((day) => [getShiftTypeKey(day), day]));
  typesByKey.delete('');
  return [...typesByKey]
    .sort(([firstKey], [secondKey]) => compareStrings(firstKey, secondKey))
    .map(([, shiftType]) => shiftType.map(extractSegmentDefinition));
}

/** Returns one shift type per day of the cycle. */
export function listCycleDays({ cycleLength, segments }: Rotation): ShiftType[] {
  const segmentsByCycleDay = groupByKey(segments, ({ cycleDay }) => cycleDay);
  return Array.from(
    { length: cycleLength },
    (_, cycleDay) => segmentsByCycleDay.get(cycleDay)?.map(extractSegmentDefinition) ?? [],
  );
}

/** Returns the distinct worked days of all `rotations`, ordered by start time. */
export function listShiftTypes(rotations: readonly Rotation[]): ShiftType[] {
  return listDistinctShiftTypes(
    rotations.flatMap(({ cycleLength, segments }) =>
      cycleLength === 1
        ? [segments]
        : [...groupByKey(segments, ({ cycleDay }) => cycleDay).values()],
    ),
  );
}

/** Returns the shift types worked within `NEARBY_DAY_COUNT` days of `date`, or else all of them. */
export function listNearbyShiftTypes(rotations: readonly Rotation[], date: LocalDate): ShiftType[] {
  const range = { from: addDays(date, -NEARBY_DAY_COUNT), to: addDays(date, NEARBY_DAY_COUNT) };
  const days = listRotationDays(rotations, range).map(({ segments }) => segments);
  const shiftTypes = listDistinctShiftTypes(days);
  return shiftTypes.length > 0 ? shiftTypes : listShiftTypes(rotations);
}

/**
 * Gives each definition the id of the previous segment that it continues: an identical one if
 * possible, otherwise the first unmatched one. Exported events derive their UID from that id.
 */
function matchSegmentIds(
  definitions: ShiftType,
  previousSegments: readonly ShiftSegment[],
  generateId: IdGenerator,
): (SegmentDefinition & { id: string })[] {
  const keys = definitions.map(getSegmentKey);
  const unmatchedIds = previousSegments
    .filter((segment) => !keys.includes(getSegmentKey(segment)))
    .map(({ id }) => id);
  return definitions.map((definition, index) => {
    const identical = previousSegments.find((segment) => getSegmentKey(segment) === keys[index]);
    const id = identical?.id ?? unmatchedIds.shift() ?? generateId();
    return { id, ...extractSegmentDefinition(definition) };
  });
}

/** Returns `rotation` with `days` as its cycle. Segments that remain keep their ids. */
export function replaceCycleDays<Target extends Rotation>(
  rotation: Target,
  days: readonly ShiftType[],
  generateId: IdGenerator,
): Target {
  const previousByCycleDay = groupByKey(rotation.segments, ({ cycleDay }) => cycleDay);
  const segments = days.flatMap((day, cycleDay) => {
    const definitions = [...day].sort((first, second) => compareStrings(first.start, second.start));
    return matchSegmentIds(definitions, previousByCycleDay.get(cycleDay) ?? [], generateId).map(
      (segment) => ({ ...segment, rotationId: rotation.id, cycleDay }),
    );
  });
  return { ...rotation, cycleLength: days.length, segments };
}

/** Returns a copy of `rotation` with new ids for it and its segments. */
export function copyRotation<Target extends Rotation>(
  rotation: Target,
  generateId: IdGenerator,
): Target {
  const id = generateId();
  const segments = rotation.segments.map((segment) => ({
    ...segment,
    id: generateId(),
    rotationId: id,
  }));
  return { ...rotation, id, segments };
}
