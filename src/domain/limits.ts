import type { LocalDate } from './types';

export const MIN_DATE: LocalDate = '1980-01-01';
export const MAX_DATE: LocalDate = '2100-12-31';

/** Text limits count Unicode code points. */
export const MAX_NAME_LENGTH = 40;
export const MAX_LABEL_LENGTH = 24;
export const MAX_TITLE_LENGTH = 80;
export const MAX_NOTE_LENGTH = 500;

export const MAX_CYCLE_LENGTH = 84;
export const MAX_SEGMENTS_PER_DAY = 3;
export const MAX_TRAVEL_MIN = 240;
export const MAX_RECOVERY_SLEEP_MIN = 720;
export const MAX_ONE_OFF_COMMITMENT_DAYS = 366;
export const MAX_WEEKLY_COMMITMENT_DAYS = 7;
