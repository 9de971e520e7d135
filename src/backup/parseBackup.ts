import type { PlannerData } from '../domain/types';
import { settingsValidator } from '../domain/validation/settingsValidator';
import { BACKUP_FORMAT, BACKUP_VERSION, type FileResult } from './fileFormat';
import { parseEnvelope } from './parseEnvelope';
import { parseRecord, parseSchedules } from './parseSchedules';

const CONTENT_KEYS = ['profiles', 'rotations', 'segments', 'commitments', 'notes', 'settings'];

/** Never throws: any input that is not a valid backup gives an error that names the cause. */
export function parseBackup(bytes: Uint8Array): FileResult<PlannerData> {
  const envelope = parseEnvelope(bytes, {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    contentKeys: CONTENT_KEYS,
  });
  if (!envelope.ok) return envelope;

  const { profiles, rotations, segments, commitments, notes } = envelope.data;
  const schedules = parseSchedules({ profiles, rotations, segments, commitments, notes });
  if (!schedules.ok) return schedules;
  const settings = parseRecord(envelope.data.settings, settingsValidator, 'Settings');
  if (!settings.ok) return settings;
  return { ok: true, data: { schedules: schedules.data, settings: settings.data } };
}
