import { countRecords } from '../../domain/recordCounts';
import { formatCount } from '../../domain/textFormat';
import type { Schedule } from '../../domain/types';

/** Returns texts such as "4 shifts", "1 exception" and "0 commitments". */
export function listScheduleCounts(schedule: Schedule): string[] {
  const { shiftCount, exceptionCount, commitmentCount } = countRecords([schedule]);
  return [
    formatCount(shiftCount, 'shift'),
    formatCount(exceptionCount, 'exception'),
    formatCount(commitmentCount, 'commitment'),
  ];
}
