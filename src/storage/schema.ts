import type { RotationRecord } from '../domain/records';
import type { Commitment, DayNote, Profile, Settings, ShiftSegment } from '../domain/types';

type SqlBoolean = 0 | 1;

/** SQLite has no boolean type. */
type Row<Entity> = {
  [Key in keyof Entity]: Entity[Key] extends boolean ? SqlBoolean : Entity[Key];
};

export interface Tables {
  profiles: Row<Profile>;
  rotations: Row<RotationRecord>;
  segments: Row<ShiftSegment>;
  /** `repeatWeekdays` holds one digit per weekday, such as "135". */
  commitments: Row<Omit<Commitment, 'repeatWeekdays'>> & { repeatWeekdays: string };
  notes: Row<DayNote>;
  /** Empty until the user changes a setting; then one row with id 1. */
  settings: Row<Settings> & { id: 1 };
}

export function convertToSqlBoolean(value: boolean): SqlBoolean {
  return value ? 1 : 0;
}
