import { removeById, upsertById } from '../domain/collections';
import { assignShift, revertDayToRotation, saveRotation, swapDays } from '../domain/exceptionEdits';
import { getNextSortOrder } from '../domain/profiles';
import type {
  Commitment,
  DayNote,
  LocalDate,
  PlannerData,
  Profile,
  Rotation,
  Schedule,
  Settings,
  ShiftType,
} from '../domain/types';
import type { Services } from '../platform/services';
import type { DataWriter } from './createDataWriter';

export type ProfileChanges = Partial<Omit<Profile, 'id' | 'sortOrder' | 'createdAt' | 'updatedAt'>>;
export type Commands = ReturnType<typeof createCommands>;

type ScheduleEdit = (schedule: Schedule) => Schedule;

/** Each command is one transaction. It rejects, and changes nothing, if the write fails. */
export function createCommands(
  { applyEdit, replaceData }: DataWriter,
  { getCurrentTime, generateId }: Pick<Services, 'getCurrentTime' | 'generateId'>,
) {
  /** Later than `timestamp` even when the clock has not moved or was set back. */
  function getNextTimestamp(timestamp: string): string {
    return new Date(Math.max(getCurrentTime(), Date.parse(timestamp) + 1)).toISOString();
  }

  function editSchedule(data: PlannerData, profileId: string, edit: ScheduleEdit): PlannerData {
    const previous = data.schedules.find(({ profile }) => profile.id === profileId);
    if (!previous) throw new RangeError(`No profile has profileId ${profileId}`);
    const edited = edit(previous);
    if (edited === previous) return data;
    // An edit that restores an older copy must not move the profile or set `updatedAt` back.
    const { sortOrder, updatedAt } = previous.profile;
    const profile = { ...edited.profile, sortOrder, updatedAt: getNextTimestamp(updatedAt) };
    const next = { ...edited, profile };
    const schedules = data.schedules.map((schedule) => (schedule === previous ? next : schedule));
    return { ...data, schedules };
  }

  function updateSchedule(profileId: string, edit: ScheduleEdit): Promise<void> {
    return applyEdit((data) => editSchedule(data, profileId, edit));
  }

  return {
    /** Applies any pure edit to one schedule. Returning the argument writes nothing. */
    updateSchedule,
    replaceData,

    /** Adds the schedule last. Does nothing if its profile already exists. */
    addSchedule: (schedule: Schedule) =>
      applyEdit((data) => {
        if (data.schedules.some(({ profile }) => profile.id === schedule.profile.id)) return data;
        const profile = { ...schedule.profile, sortOrder: getNextSortOrder(data.schedules) };
        return { ...data, schedules: [...data.schedules, { ...schedule, profile }] };
      }),

    updateProfile: (profileId: string, changes: ProfileChanges) =>
      updateSchedule(profileId, (schedule) => ({
        ...schedule,
        profile: { ...schedule.profile, ...changes },
      })),

    deleteProfile: (profileId: string) =>
      applyEdit((data) => ({
        ...data,
        schedules: data.schedules.filter(({ profile }) => profile.id !== profileId),
      })),

    moveProfile: (profileId: string, toIndex: number) =>
      applyEdit((data) => {
        const reordered = data.schedules.filter(({ profile }) => profile.id !== profileId);
        const moved = data.schedules.filter(({ profile }) => profile.id === profileId);
        reordered.splice(Math.max(0, toIndex), 0, ...moved);
        const schedules = reordered.map((schedule, sortOrder) =>
          schedule.profile.sortOrder === sortOrder
            ? schedule
            : { ...schedule, profile: { ...schedule.profile, sortOrder } },
        );
        return { ...data, schedules };
      }),

    saveRotation: (rotation: Rotation) =>
      updateSchedule(rotation.profileId, (schedule) => saveRotation(schedule, rotation)),

    deleteRotation: ({ id, profileId }: Rotation) =>
      updateSchedule(profileId, (schedule) => ({
        ...schedule,
        rotations: removeById(schedule.rotations, id),
      })),

    assignShift: (profileId: string, dates: readonly LocalDate[], shiftType: ShiftType) =>
      updateSchedule(profileId, (schedule) =>
        dates.reduce((edited, date) => assignShift(edited, date, shiftType, generateId), schedule),
      ),

    swapDays: (profileId: string, firstDate: LocalDate, secondDate: LocalDate) =>
      updateSchedule(profileId, (schedule) =>
        swapDays(schedule, firstDate, secondDate, generateId),
      ),

    revertDayToRotation: (profileId: string, date: LocalDate) =>
      updateSchedule(profileId, (schedule) => revertDayToRotation(schedule, date, generateId)),

    /** The commitments may belong to different profiles. */
    saveCommitments: (commitments: readonly Commitment[]) =>
      applyEdit((data) =>
        commitments.reduce(
          (edited, commitment) =>
            editSchedule(edited, commitment.profileId, (schedule) => ({
              ...schedule,
              commitments: upsertById(schedule.commitments, commitment),
            })),
          data,
        ),
      ),

    deleteCommitment: ({ id, profileId }: Commitment) =>
      updateSchedule(profileId, (schedule) => ({
        ...schedule,
        commitments: removeById(schedule.commitments, id),
      })),

    saveNote: (note: DayNote) =>
      updateSchedule(note.profileId, (schedule) => ({
        ...schedule,
        notes: upsertById(schedule.notes, note),
      })),

    deleteNote: ({ id, profileId }: DayNote) =>
      updateSchedule(profileId, (schedule) => ({
        ...schedule,
        notes: removeById(schedule.notes, id),
      })),

    updateSettings: (changes: Partial<Settings>) =>
      applyEdit((data) => ({ ...data, settings: { ...data.settings, ...changes } })),
  };
}
