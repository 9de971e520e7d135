import { getCommitmentDurationMin, isWeekly } from '../../domain/commitments';
import { addDays, createDateRange, getWeekday, listDates } from '../../domain/dates';
import { MAX_WEEKLY_COMMITMENT_DAYS } from '../../domain/limits';
import {
  createLocalTime,
  getMinuteOfDay,
  joinDateTime,
  MINUTES_PER_DAY,
  splitDateTime,
} from '../../domain/times';
import { getLocalDate, getLocalTime } from '../../domain/timeZones';
import type { Commitment, LocalDate, LocalDateTime, LocalTime, Profile } from '../../domain/types';
import { commitmentValidator } from '../../domain/validation/commitmentValidator';
import type { FieldErrors } from '../../domain/validation/createValidator';

/** Keeps the weekdays and the last date while `isRepeating` is off, so that a toggle loses nothing. */
export interface CommitmentDraft extends Commitment {
  note: string;
  isRepeating: boolean;
}

const DEFAULT_START_HOUR = 10;
const DEFAULT_DURATION_MIN = 60;

function addMinutes(dateTime: LocalDateTime, durationMin: number): LocalDateTime {
  const { date, time } = splitDateTime(dateTime);
  const minute = getMinuteOfDay(time) + durationMin;
  return joinDateTime(addDays(date, Math.floor(minute / MINUTES_PER_DAY)), createLocalTime(minute));
}

/** Starts on `date` or today. Today's starts at the next full hour in the profile's zone. */
export function createCommitment(
  id: string,
  profile: Profile,
  date: LocalDate | undefined,
  nowUtc: number,
): Commitment {
  const today = getLocalDate(nowUtc, profile.timeZone);
  const currentHour = Math.floor(getMinuteOfDay(getLocalTime(nowUtc, profile.timeZone)) / 60);
  const startDate = date ?? today;
  const startHour = startDate === today ? Math.min(currentHour + 1, 23) : DEFAULT_START_HOUR;
  const start = joinDateTime(startDate, createLocalTime(startHour * 60));
  return {
    id,
    profileId: profile.id,
    title: '',
    start,
    end: addMinutes(start, DEFAULT_DURATION_MIN),
    repeatWeekdays: [],
    untilDate: null,
    note: null,
    isPrivate: false,
  };
}

export function createDraft(commitment: Commitment): CommitmentDraft {
  return { ...commitment, note: commitment.note ?? '', isRepeating: isWeekly(commitment) };
}

export function buildCommitmentFromDraft({ isRepeating, ...draft }: CommitmentDraft): Commitment {
  return {
    ...draft,
    title: draft.title.trim(),
    note: draft.note.trim() || null,
    repeatWeekdays: isRepeating ? [...draft.repeatWeekdays].sort() : [],
    untilDate: isRepeating ? draft.untilDate : null,
  };
}

function getStartWeekday({ start }: Pick<Commitment, 'start'>): number {
  return getWeekday(splitDateTime(start).date);
}

/** Keeps the length. A selection of only the start's weekday moves with it. */
export function moveStart(draft: CommitmentDraft, start: LocalDateTime): CommitmentDraft {
  const durationMin = getCommitmentDurationMin(draft);
  const followsStart =
    draft.repeatWeekdays.length === 1 && draft.repeatWeekdays[0] === getStartWeekday(draft);
  return {
    ...draft,
    start,
    // An end that is not after the start stays, since moving the start can be the correction.
    end: durationMin > 0 ? addMinutes(start, durationMin) : draft.end,
    repeatWeekdays: followsStart ? [getStartWeekday({ start })] : draft.repeatWeekdays,
  };
}

/** For a commitment shorter than a day, a time before the start's means the next date. */
export function setEndTime(draft: CommitmentDraft, time: LocalTime): CommitmentDraft {
  const start = splitDateTime(draft.start);
  const date =
    getCommitmentDurationMin(draft) < MINUTES_PER_DAY
      ? addDays(start.date, time < start.time ? 1 : 0)
      : splitDateTime(draft.end).date;
  return { ...draft, end: joinDateTime(date, time) };
}

export function setRepeating(draft: CommitmentDraft, isRepeating: boolean): CommitmentDraft {
  const repeatWeekdays = isWeekly(draft) ? draft.repeatWeekdays : [getStartWeekday(draft)];
  return { ...draft, isRepeating, repeatWeekdays };
}

export function findDraftErrors(draft: CommitmentDraft): FieldErrors<Commitment> {
  const commitment = buildCommitmentFromDraft(draft);
  const errors = commitmentValidator.findErrors(commitment);
  if (!draft.isRepeating) return errors;
  if (!isWeekly(commitment)) return { ...errors, repeatWeekdays: 'Pick at least one day' };
  // Such an end is usually meant as the end of the series.
  if (getCommitmentDurationMin(draft) > MAX_WEEKLY_COMMITMENT_DAYS * MINUTES_PER_DAY) {
    return { ...errors, end: `${errors.end}. To end the series, turn on Stops repeating.` };
  }

  const firstDate = listDates(createDateRange(splitDateTime(draft.start).date, 7)).find((date) =>
    draft.repeatWeekdays.includes(getWeekday(date)),
  );
  return firstDate && draft.untilDate !== null && draft.untilDate < firstDate
    ? { untilDate: 'The last date comes before the first of these days', ...errors }
    : errors;
}
