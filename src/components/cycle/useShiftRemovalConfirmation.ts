import { formatCount } from '../../domain/textFormat';
import type { ShiftType } from '../../domain/types';
import { useConfirmation } from '../useConfirmation';

/**
 * Returns a function that asks before the shifts after the first `keptDayCount` of `days` are
 * removed. It resolves to true without asking when there are none.
 */
export function useShiftRemovalConfirmation(days: readonly ShiftType[]) {
  const requestConfirmation = useConfirmation();

  return async function confirmShiftRemoval(keptDayCount = 0): Promise<boolean> {
    const shiftCount = days.slice(keptDayCount).flat().length;
    if (shiftCount === 0) return true;

    const shifts = formatCount(shiftCount, 'shift');
    return requestConfirmation(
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
  };
}
