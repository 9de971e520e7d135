import { isException } from '../../domain/rotations';
import { formatCount } from '../../domain/textFormat';
import type { Schedule } from '../../domain/types';

/** Returns texts such as "4 shifts", "1 exception" and "0 commitments". A segment is one shift. */
export function listScheduleCounts({ rotations, commitments }: Schedule): string[] {
  return [
    formatCount(rotations.flatMap(({ segments }) => segments).length, 'shift'),
    formatCount(rotations.filter(isException).length, 'exception'),
    formatCount(commitments.length, 'commitment'),
  ];
}
