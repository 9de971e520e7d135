import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import type { YearMonth } from '../../domain/types';
import { IconButton } from '../../ui/IconButton';
import { getAdjacentMonth } from './monthLimits';

interface MonthStepButtonProps {
  month: YearMonth;
  monthOffset: -1 | 1;
  onChange(month: YearMonth): void;
}

export function MonthStepButton({ month, monthOffset, onChange }: MonthStepButtonProps) {
  const targetMonth = getAdjacentMonth(month, monthOffset);
  return (
    <IconButton
      icon={monthOffset < 0 ? ChevronLeft : ChevronRight}
      label={monthOffset < 0 ? 'Previous month' : 'Next month'}
      isDisabled={targetMonth === null}
      onPress={() => targetMonth && onChange(targetMonth)}
    />
  );
}
