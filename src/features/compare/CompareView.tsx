import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Users from 'lucide-react-native/icons/users';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';

import type { FreeWindow } from '../../domain/freeWindows';
import { getLocalDate } from '../../domain/timeZones';
import { useDeviceTimeZone, useNowUtc, useToday } from '../../store/plannerContext';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { TabHeader } from '../../ui/TabHeader';
import { buildComparison } from './buildComparison';
import { CompareFilters } from './CompareFilters';
import { CompareFooter } from './CompareFooter';
import { findRangeError, getAdjacentRange, WEEK_PRESET } from './compareRange';
import { ComparisonList } from './ComparisonList';
import { ComparisonSummary } from './ComparisonSummary';
import { NoWindowsSummary } from './NoWindowsSummary';
import { findSelectionError } from './profileSelection';
import { describeKnownLimit } from './resultDescriptions';
import { SaveWindowModal } from './SaveWindowModal';
import { summarizeWindows } from './summarizeWindows';
import type { CompareInputs } from './useCompareInputs';
import { WindowSheet } from './WindowSheet';

const RANGE_STEPS = [
  { direction: -1, icon: ChevronLeft, label: 'Earlier dates' },
  { direction: 1, icon: ChevronRight, label: 'Later dates' },
] as const;

interface WindowOverlay {
  kind: 'actions' | 'save';
  freeWindow: FreeWindow;
}

export function CompareView({ inputs }: { inputs: CompareInputs }) {
  const { schedules, request, setRange } = inputs;
  const timeZone = useDeviceTimeZone();
  const nowUtc = useNowUtc();
  const today = useToday();
  const [overlay, setOverlay] = useState<WindowOverlay | null>(null);
  const openWindow = useCallback(
    (freeWindow: FreeWindow) => setOverlay({ kind: 'actions', freeWindow }),
    [],
  );
  const closeOverlay = () => setOverlay(null);

  const selectionError = findSelectionError(schedules.length);
  const rangeError = findRangeError(request);
  const isValid = selectionError === null && rangeError === null;
  const latestComparison = useMemo(
    () => (isValid ? buildComparison(schedules, request, timeZone) : null),
    [isValid, schedules, request, timeZone],
  );
  // The filters answer a tap at once, and the days follow.
  const comparison = useDeferredValue(latestComparison);
  const summary = comparison && summarizeWindows(comparison.windows, nowUtc);

  const header = (
    <TabHeader title="Compare">
      {RANGE_STEPS.map(({ direction, icon, label }) => {
        const adjacentRange = getAdjacentRange(request, direction);
        return (
          <IconButton
            key={label}
            icon={icon}
            label={label}
            isDisabled={adjacentRange === null}
            onPress={() => adjacentRange && setRange(adjacentRange)}
          />
        );
      })}
    </TabHeader>
  );

  return (
    <Screen
      isInTabs
      isScrollable={false}
      header={header}
      footer={<CompareFooter comparison={comparison} />}
    >
      <ComparisonList
        comparison={comparison}
        headlineDate={summary && getLocalDate(summary.longestWindow.startUtc, timeZone)}
        onWindowPress={openWindow}
      >
        <CompareFilters inputs={inputs} />
        {selectionError !== null && (
          <EmptyState
            icon={Users}
            title={selectionError}
            message={`You have picked ${schedules.length}. Tap a name above to add or remove someone.`}
          />
        )}
        {rangeError !== null && (
          <EmptyState icon={CalendarDays} title="Check the dates" message={rangeError}>
            <Button
              variant="secondary"
              label="Show the next 7 days"
              onPress={() => setRange(WEEK_PRESET.getRange(today))}
            />
          </EmptyState>
        )}
        {summary && (
          <ComparisonSummary summary={summary} timeZone={timeZone} onWindowPress={openWindow} />
        )}
        {summary && comparison.knownLimit && (
          <Notice message={describeKnownLimit(comparison.knownLimit, today)} />
        )}
        {comparison && !summary && (
          <NoWindowsSummary comparison={comparison} onRangeChange={setRange} />
        )}
      </ComparisonList>
      {comparison && overlay?.kind === 'actions' && (
        <WindowSheet
          comparison={comparison}
          freeWindow={overlay.freeWindow}
          onSavePress={() => setOverlay({ ...overlay, kind: 'save' })}
          onClose={closeOverlay}
        />
      )}
      {comparison && overlay?.kind === 'save' && (
        <SaveWindowModal
          comparison={comparison}
          freeWindow={overlay.freeWindow}
          onClose={closeOverlay}
        />
      )}
    </Screen>
  );
}
