import { formatCount } from '../../domain/textFormat';
import type { ShiftType } from '../../domain/types';
import type { Services } from '../../platform/services';

/**
 * Asks before the shifts after the first `keptDayCount` days of a cycle are removed. Resolves to
 * true without asking when there are none.
 */
export async function confirmShiftRemoval(
  showDialog: Services['showDialog'],
  days: readonly ShiftType[],
  keptDayCount = 0,
): Promise<boolean> {
  const shiftCount = days.slice(keptDayCount).flat().length;
  if (shiftCount === 0) return true;

  const shifts = formatCount(shiftCount, 'shift');
  const actionId = await showDialog(
    keptDayCount === 0
      ? {
          title: 'Set all days off?',
          message: `This removes ${shifts} from the cycle.`,
          actions: [{ id: 'remove', label: 'Remove', isDestructive: true }],
        }
      : {
          title: `Shorten to ${formatCount(keptDayCount, 'day')}?`,
          message: `This removes ${shifts} after day ${keptDayCount}.`,
          actions: [{ id: 'remove', label: 'Shorten', isDestructive: true }],
        },
  );
  return actionId !== null;
}
