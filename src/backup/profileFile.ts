import { flattenSchedules } from '../domain/records';
import type { Commitment, Schedule } from '../domain/types';
import {
  createFileError,
  PROFILE_FILE_FORMAT,
  PROFILE_FILE_VERSION,
  type FileResult,
} from './fileFormat';
import { parseEnvelope } from './parseEnvelope';
import { parseSchedules } from './parseSchedules';

/** Replaces the title of a private commitment. */
export const REDACTED_TITLE = 'Busy';

const CONTENT_KEYS = ['profile', 'rotations', 'segments', 'commitments'];

function redactCommitment(commitment: Commitment): Commitment {
  const title = commitment.isPrivate ? REDACTED_TITLE : commitment.title;
  return { ...commitment, title, note: null };
}

/** Removes every note and private title, and the profile's index on this device. */
function redactSchedule({ profile, rotations, commitments }: Schedule): Schedule {
  return {
    profile: { ...profile, sortOrder: 0 },
    rotations: rotations.map((rotation) => ({ ...rotation, note: null })),
    commitments: commitments.map(redactCommitment),
    notes: [],
  };
}

export function serializeProfileFile(schedule: Schedule, exportedAtUtc: number): string {
  const redacted = redactSchedule(schedule);
  const { rotations, segments, commitments } = flattenSchedules([redacted]);
  return JSON.stringify({
    format: PROFILE_FILE_FORMAT,
    version: PROFILE_FILE_VERSION,
    exportedAt: new Date(exportedAtUtc).toISOString(),
    profile: redacted.profile,
    rotations,
    segments,
    commitments,
  });
}

/** Never throws. The result holds no note or private title, even if the file was edited to. */
export function parseProfileFile(bytes: Uint8Array): FileResult<Schedule> {
  const envelope = parseEnvelope(bytes, {
    format: PROFILE_FILE_FORMAT,
    version: PROFILE_FILE_VERSION,
    contentKeys: CONTENT_KEYS,
  });
  if (!envelope.ok) return envelope;

  const { profile, rotations, segments, commitments } = envelope.data;
  const result = parseSchedules({
    profiles: [profile],
    rotations,
    segments,
    commitments,
    notes: [],
  });
  if (!result.ok) return result;
  const [schedule] = result.data;
  return schedule
    ? { ok: true, data: redactSchedule(schedule) }
    : createFileError('invalidData', 'The file holds no profile.');
}
