import { formatUnambiguousDate } from '../../domain/dateFormat';
import {
  findOverriddenExceptions,
  findRotationWithSamePeriod,
  isNoteOnlyEdit,
} from '../../domain/exceptionEdits';
import { formatExceptionContent, formatExceptionPeriod } from '../../domain/exceptionSummary';
import {
  compareByEffectiveFrom,
  comparePrecedence,
  isException,
  isTemporaryException,
} from '../../domain/rotations';
import { truncateMiddle } from '../../domain/textFormat';
import type { LocalDate, Rotation, RotationException } from '../../domain/types';
import type { Dialog } from '../../platform/services';

export interface FormatOptions {
  today: LocalDate;
  hour24: boolean;
}

const MAX_LISTED_COUNT = 6;
const MAX_QUOTED_NOTE_LENGTH = 60;

/** "18–21 Mar: 4 days off, “Annual leave”". */
export function describeException(exception: RotationException, options: FormatOptions): string {
  const period = formatExceptionPeriod(exception, options.today);
  const content = formatExceptionContent(exception, options.hour24);
  if (exception.note === null) return `${period}: ${content}`;
  const note = truncateMiddle(exception.note.replace(/\s+/g, ' '), MAX_QUOTED_NOTE_LENGTH);
  return `${period}: ${content}, “${note}”`;
}

/** One line each, by start date. When there are too many, those with a note are the ones named. */
function formatExceptionLines(exceptions: RotationException[], options: FormatOptions): string {
  const lines = [...exceptions]
    .sort(
      (first, second) =>
        Number(first.note === null) - Number(second.note === null) ||
        compareByEffectiveFrom(first, second),
    )
    .slice(0, MAX_LISTED_COUNT)
    .sort(compareByEffectiveFrom)
    .map((exception) => `• ${describeException(exception, options)}`);
  const unlistedCount = exceptions.length - lines.length;
  return [...lines, ...(unlistedCount > 0 ? [`• and ${unlistedCount} more`] : [])].join('\n');
}

function formatSections(
  sections: [heading: string, exceptions: RotationException[]][],
  options: FormatOptions,
): string[] {
  return sections
    .filter(([, exceptions]) => exceptions.length > 0)
    .map(([heading, exceptions]) => `${heading}\n${formatExceptionLines(exceptions, options)}`);
}

/** Returns the dialog to show before `exception` is saved, or null when it affects no other. */
export function buildSaveConfirmation(
  rotations: readonly Rotation[],
  exception: RotationException,
  options: FormatOptions,
): Dialog<'save'> | null {
  if (isNoteOnlyEdit(rotations, exception)) return null;
  if (isTemporaryException(exception)) {
    const overridden = findOverriddenExceptions(rotations, exception);
    if (overridden.length === 0) return null;
    const lastDate = exception.effectiveUntil;
    const sections = formatSections(
      [
        ['This replaces:', overridden.filter((other) => other.effectiveUntil <= lastDate)],
        [
          `This replaces the days up to ${formatUnambiguousDate(lastDate, options.today)} of:`,
          overridden.filter((other) => other.effectiveUntil > lastDate),
        ],
      ],
      options,
    );
    return {
      title: 'Replace earlier changes?',
      message: sections.join('\n\n'),
      actions: [{ id: 'save', label: 'Replace', isDestructive: true }],
    };
  }

  const others = rotations.filter(isException).filter(({ id }) => id !== exception.id);
  const replaced = findRotationWithSamePeriod(others, exception);
  const higherPrecedenceExceptions = others.filter(
    (other) =>
      comparePrecedence(other, exception) > 0 &&
      (other.effectiveUntil === null || other.effectiveUntil >= exception.effectiveFrom),
  );
  const sections = formatSections(
    [
      ['This replaces:', others.filter((other) => other === replaced)],
      ['These still apply on their dates:', higherPrecedenceExceptions],
    ],
    options,
  );
  if (sections.length === 0) return null;
  return {
    title: replaced ? 'Replace the exception on this date?' : 'Other changes stay in force',
    message: sections.join('\n\n'),
    actions: [
      { id: 'save', label: replaced ? 'Replace' : 'Save', isDestructive: replaced !== undefined },
    ],
  };
}
