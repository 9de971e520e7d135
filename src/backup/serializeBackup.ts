import { flattenSchedules } from '../domain/records';
import type { PlannerData } from '../domain/types';
import { BACKUP_FORMAT, BACKUP_VERSION } from './fileFormat';

export function serializeBackup(data: PlannerData, exportedAtUtc: number): string {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: new Date(exportedAtUtc).toISOString(),
    ...flattenSchedules(data.schedules),
    settings: data.settings,
  });
}
