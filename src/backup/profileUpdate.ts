import { groupByKey } from '../domain/collections';
import { getEffectivePeriodKey } from '../domain/rotations';
import { getShiftTypeKey, listCycleDays } from '../domain/shiftTypes';
import { splitDateTime } from '../domain/times';
import type {
  Commitment,
  DayNote,
  IdGenerator,
  Profile,
  Rotation,
  Schedule,
} from '../domain/types';
import { REDACTED_TITLE } from './profileFile';
import { resolveIdCollisions } from './profileIds';

export interface RecordChanges<Item> {
  /** As they will be stored. */
  added: Item[];
  changed: { previous: Item; next: Item }[];
  unchanged: Item[];
  /** Stored here and absent from the file. */
  missing: Item[];
}

/** What a profile file would do to a stored schedule. */
export interface ProfileUpdate {
  stored: Schedule;
  nextProfile: Profile;
  /** The missing ones are removed. */
  rotations: RecordChanges<Rotation>;
  /** The missing ones stay unless the user removes them. */
  commitments: RecordChanges<Commitment>;
}

interface MergeRules<Item> {
  /** Narrows the search for a record that the two devices gave different ids. */
  getMatchKey(item: Item): string;
  isMatch(stored: Item, incoming: Item): boolean;
  merge(stored: Item, incoming: Item): Item;
  /** Equal for two records that the user cannot tell apart. */
  getContentKey(item: Item): string;
}

const ROTATION_RULES: MergeRules<Rotation> = {
  getMatchKey: getEffectivePeriodKey,
  isMatch: () => true,
  merge: (stored, incoming) => ({ ...incoming, note: stored.note }),
  getContentKey: (rotation) =>
    JSON.stringify([
      getEffectivePeriodKey(rotation),
      rotation.anchorDate,
      listCycleDays(rotation).map(getShiftTypeKey),
    ]),
};

function getCommitmentTimesKey({ start, end, repeatWeekdays, untilDate }: Commitment): string {
  return [start, end, [...repeatWeekdays].sort().join(''), untilDate].join('|');
}

function isRedacted({ isPrivate, title }: Commitment): boolean {
  return isPrivate && title === REDACTED_TITLE;
}

const COMMITMENT_RULES: MergeRules<Commitment> = {
  getMatchKey: getCommitmentTimesKey,
  isMatch: (stored, incoming) =>
    stored.title === incoming.title || (stored.isPrivate && incoming.isPrivate),
  merge(stored, incoming) {
    const hasPrivateTitle = stored.isPrivate && !isRedacted(stored);
    return hasPrivateTitle || incoming.isPrivate
      ? { ...incoming, title: stored.title, note: stored.note, isPrivate: true }
      : { ...incoming, note: stored.note };
  },
  getContentKey: (commitment) =>
    [getCommitmentTimesKey(commitment), commitment.isPrivate, commitment.title].join('|'),
};

/** Pairs records by id, and the remaining ones by `rules`. */
function compareRecords<Item extends { id: string }>(
  storedItems: readonly Item[],
  incomingItems: readonly Item[],
  rules: MergeRules<Item>,
): RecordChanges<Item> {
  const storedById = new Map(storedItems.map((item) => [item.id, item]));
  const incomingIds = new Set(incomingItems.map(({ id }) => id));
  const unpairedItems = new Set(storedItems.filter(({ id }) => !incomingIds.has(id)));
  const candidatesByKey = groupByKey([...unpairedItems], rules.getMatchKey);
  const changes: RecordChanges<Item> = { added: [], changed: [], unchanged: [], missing: [] };

  for (const incoming of incomingItems) {
    const previous =
      storedById.get(incoming.id) ??
      candidatesByKey
        .get(rules.getMatchKey(incoming))
        ?.find((item) => unpairedItems.has(item) && rules.isMatch(item, incoming));
    if (!previous) {
      changes.added.push(incoming);
      continue;
    }
    unpairedItems.delete(previous);
    const next = rules.merge(previous, incoming);
    if (rules.getContentKey(previous) === rules.getContentKey(next)) changes.unchanged.push(next);
    else changes.changed.push({ previous, next });
  }
  return { ...changes, missing: [...unpairedItems] };
}

/** `incoming` is from `parseProfileFile` and has the profile id of `stored`, one of `schedules`. */
export function previewProfileUpdate(
  stored: Schedule,
  incoming: Schedule,
  schedules: readonly Schedule[],
): ProfileUpdate {
  const { profile, rotations, commitments } = resolveIdCollisions(incoming, schedules);
  return {
    stored,
    nextProfile: {
      ...stored.profile,
      timeZone: profile.timeZone,
      sleepStart: profile.sleepStart,
      sleepEnd: profile.sleepEnd,
      travelBeforeMin: profile.travelBeforeMin,
      travelAfterMin: profile.travelAfterMin,
      recoverySleepMin: profile.recoverySleepMin ?? stored.profile.recoverySleepMin,
    },
    rotations: compareRecords(stored.rotations, rotations, ROTATION_RULES),
    commitments: compareRecords(stored.commitments, commitments, COMMITMENT_RULES),
  };
}

function listIncomingItems<Item>({ unchanged, changed, added }: RecordChanges<Item>): Item[] {
  return [...unchanged, ...changed.map(({ next }) => next), ...added];
}

/**
 * Returns the updated schedule. `removedCommitmentIds` selects among the missing commitments. The
 * note of a removed exception or commitment becomes a day note on its first date.
 */
export function applyProfileUpdate(
  { stored, nextProfile, rotations, commitments }: ProfileUpdate,
  removedCommitmentIds: ReadonlySet<string>,
  generateId: IdGenerator,
): Schedule {
  const removedCommitments = commitments.missing.filter(({ id }) => removedCommitmentIds.has(id));
  const keptCommitments = commitments.missing.filter(({ id }) => !removedCommitmentIds.has(id));
  const detachedNotes = [
    ...rotations.missing.map(({ note, effectiveFrom, anchorDate }) => ({
      note,
      date: effectiveFrom ?? anchorDate,
    })),
    ...removedCommitments.map(({ note, start }) => ({ note, date: splitDateTime(start).date })),
  ].flatMap(({ note, date }): DayNote[] =>
    note?.trim()
      ? [{ id: generateId(), profileId: nextProfile.id, date, text: note, isPrivate: true }]
      : [],
  );

  return {
    profile: nextProfile,
    rotations: listIncomingItems(rotations),
    commitments: [...listIncomingItems(commitments), ...keptCommitments],
    notes: [...stored.notes, ...detachedNotes],
  };
}
