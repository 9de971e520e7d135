import { match } from 'ts-pattern';

import { formatMonth } from '../../domain/dateFormat';
import { formatCount, formatList } from '../../domain/textFormat';
import type { Schedule, Settings, YearMonth } from '../../domain/types';
import { createMonthFileName } from '../../export/fileNames';
import { countMonthItems, type MonthContent } from '../../export/monthContent';
import { buildMonthHtml } from '../../export/monthHtml';
import { buildMonthIcs } from '../../export/monthIcs';
import { getPageLayout } from '../../export/pageLayout';
import { selectExportedSchedules } from '../../export/privacy';
import type { ExportedFile, FileService } from '../../platform/services';

export type ExportKind = 'pdf' | 'ics';

export interface ExportRequest {
  kind: ExportKind;
  month: YearMonth;
  /** Null selects all profiles that are not private. */
  profileId: string | null;
  includePrivateData: boolean;
  /** Minutes before setting off, or null for no reminder. Applies to ICS only. */
  reminderLeadMin: number | null;
}

interface ExportEnvironment {
  files: FileService;
  settings: Settings;
  regionCode: string | null;
  nowUtc: number;
}

export function getExportFileName(schedules: readonly Schedule[], request: ExportRequest): string {
  const namedSchedule = schedules.find(({ profile }) => profile.id === request.profileId);
  return createMonthFileName(request.month, namedSchedule?.profile.name ?? null, request.kind);
}

/** An ICS file cannot tell a date that is not entered from a day off, so the screen does. */
function describeUnknownDays({ profile, days }: MonthContent): string[] {
  const unknownDayCount = days.filter(({ status }) => status === 'unknown').length;
  if (unknownDayCount === 0) return [];
  return [`${formatCount(unknownDayCount, 'day')} not entered for ${profile.name}.`];
}

/** "13 shifts and 5 commitments.", then a line each for unknown days and for private data. */
export function describeExportContents(
  contents: readonly MonthContent[],
  { includePrivateData }: ExportRequest,
): string {
  const { shiftCount, commitmentCount, dayNoteCount } = countMonthItems(contents);
  const counts = formatList([
    formatCount(shiftCount, 'shift'),
    ...(commitmentCount > 0 ? [formatCount(commitmentCount, 'commitment')] : []),
    ...(dayNoteCount > 0 ? [formatCount(dayNoteCount, 'day note')] : []),
  ]);
  const owners = contents.length > 1 ? ` for ${contents.length} people` : '';
  const privacy = includePrivateData
    ? 'Notes and private commitments are included.'
    : 'No notes or private commitments.';
  return [`${counts}${owners}.`, ...contents.flatMap(describeUnknownDays), privacy].join('\n');
}

/** Returns the reason why `request` gives no file, or null. An empty month still prints. */
export function findExportProblem(
  contents: readonly MonthContent[],
  { kind, month }: ExportRequest,
): string | null {
  if (contents.length === 0) return 'Every profile is private. Pick one by name to export it.';
  const hasEvents = Object.values(countMonthItems(contents)).some((count) => count > 0);
  return match(kind)
    .with('pdf', () => null)
    .with('ics', () =>
      hasEvents ? null : `Nothing to export in ${formatMonth(month)}. Pick another month.`,
    )
    .exhaustive();
}

/** `schedules` holds every profile; `request` selects among them. */
export function writeExportFile(
  schedules: readonly Schedule[],
  request: ExportRequest,
  { files, settings, regionCode, nowUtc }: ExportEnvironment,
): Promise<ExportedFile> {
  const name = getExportFileName(schedules, request);
  const exportedSchedules = selectExportedSchedules(schedules, request.profileId);
  return match(request.kind)
    .with('pdf', () => {
      const pageLayout = getPageLayout(regionCode, 'landscape');
      const html = buildMonthHtml(exportedSchedules, { ...request, ...settings, pageLayout });
      return files.writePdfFile(name, html, pageLayout);
    })
    .with('ics', () => {
      const ics = buildMonthIcs(exportedSchedules, { ...request, exportedAtUtc: nowUtc });
      return files.writeTextFile(name, 'ics', ics);
    })
    .exhaustive();
}
