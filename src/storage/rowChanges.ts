import { shallow } from 'zustand/vanilla/shallow';

import { flattenSchedules } from '../domain/records';
import type { Schedule } from '../domain/types';
import { convertToSqlBoolean, type Tables } from './schema';

export type ScheduleTableName = Exclude<keyof Tables, 'settings'>;
export type ScheduleRows = { [Name in ScheduleTableName]: Tables[Name][] };

export interface RowChanges<Row> {
  deletedIds: string[];
  updatedRows: Row[];
  insertedRows: Row[];
}

export function convertSchedulesToRows(schedules: readonly Schedule[]): ScheduleRows {
  const { profiles, rotations, segments, commitments, notes } = flattenSchedules(schedules);
  return {
    profiles: profiles.map((item) => ({ ...item, isPrivate: convertToSqlBoolean(item.isPrivate) })),
    rotations: rotations.map((item) => ({ ...item, isBase: convertToSqlBoolean(item.isBase) })),
    segments: segments.map((item) => ({ ...item, overnight: convertToSqlBoolean(item.overnight) })),
    commitments: commitments.map((item) => ({
      ...item,
      repeatWeekdays: item.repeatWeekdays.join(''),
      isPrivate: convertToSqlBoolean(item.isPrivate),
    })),
    notes: notes.map((item) => ({ ...item, isPrivate: convertToSqlBoolean(item.isPrivate) })),
  };
}

function omitSharedItems<Item>(items: Item[], otherItems: Item[]): Item[] {
  if (items === otherItems) return [];
  const sharedItems = new Set(otherItems);
  return items.filter((item) => !sharedItems.has(item));
}

/**
 * Reduces `schedules` to the objects that `otherSchedules` does not share by reference, so that an
 * edit converts and compares only what it touched.
 */
export function omitSharedObjects(schedules: Schedule[], otherSchedules: Schedule[]): Schedule[] {
  return omitSharedItems(schedules, otherSchedules).map((schedule) => {
    const other = otherSchedules.find(({ profile }) => profile.id === schedule.profile.id);
    if (!other) return schedule;
    return {
      profile: schedule.profile,
      rotations: omitSharedItems(schedule.rotations, other.rotations),
      commitments: omitSharedItems(schedule.commitments, other.commitments),
      notes: omitSharedItems(schedule.notes, other.notes),
    };
  });
}

export function diffRows<Row extends { id: string }>(
  previousRows: readonly Row[],
  nextRows: readonly Row[],
): RowChanges<Row> {
  const previousRowsById = new Map(previousRows.map((row) => [row.id, row]));
  const nextIds = new Set(nextRows.map(({ id }) => id));
  if (nextIds.size < nextRows.length) {
    throw new RangeError(`nextRows has ${nextRows.length} rows but ${nextIds.size} distinct ids`);
  }
  return {
    deletedIds: [...previousRowsById.keys()].filter((id) => !nextIds.has(id)),
    updatedRows: nextRows.filter(
      (row) => previousRowsById.has(row.id) && !shallow(previousRowsById.get(row.id), row),
    ),
    insertedRows: nextRows.filter(({ id }) => !previousRowsById.has(id)),
  };
}
