import type { LocalDate, LocalDateTime, LocalTime } from './types';

export const MS_PER_MINUTE = 60_000;
export const MINUTES_PER_DAY = 1440;

export function isLocalTime(text: string): text is LocalTime {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
}

export function getMinuteOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** A `minuteOfDay` outside 0–1439 wraps around midnight. */
export function createLocalTime(minuteOfDay: number): LocalTime {
  return new Date(minuteOfDay * MS_PER_MINUTE).toISOString().slice(11, 16) as LocalTime;
}

export function joinDateTime(date: LocalDate, time: LocalTime): LocalDateTime {
  return `${date}T${time}`;
}

export function splitDateTime(dateTime: LocalDateTime): { date: LocalDate; time: LocalTime } {
  return { date: dateTime.slice(0, 10) as LocalDate, time: dateTime.slice(11) as LocalTime };
}
