import { SHARE_FAILURE_TITLE, useShareFile } from '../../components/useShareFile';
import { useSubmit } from '../../components/useSubmit';
import type { FreeWindow } from '../../domain/freeWindows';
import { getLocalDate } from '../../domain/timeZones';
import { createAvailability, type Availability } from '../../export/availability';
import { buildAvailabilityHtml } from '../../export/availabilityHtml';
import { buildAvailabilityText, buildWindowText } from '../../export/availabilityText';
import { createAvailabilityFileName, createWindowFileName } from '../../export/fileNames';
import { getPageLayout } from '../../export/pageLayout';
import { buildWindowIcs } from '../../export/windowIcs';
import { useServices, useSettings } from '../../store/plannerContext';
import { getLastFullyKnownDate, type Comparison } from './buildComparison';

/** Every action passes its builder an `Availability` and nothing else of the schedules. */
export function useAvailabilitySharing() {
  const { files, getCurrentTime, getDeviceInfo } = useServices();
  const { hour24 } = useSettings();
  const { shareFile, isSharing } = useShareFile();
  const { submit } = useSubmit();

  function extractAvailability(comparison: Comparison): Availability {
    return createAvailability({
      profiles: comparison.schedules.map(({ profile }) => profile),
      windows: comparison.windows,
      range: comparison.request,
      timeZone: comparison.timeZone,
      hour24,
      lastKnownDate: getLastFullyKnownDate(comparison),
    });
  }

  function shareText(text: string) {
    return submit(() => files.shareText(text), { failureTitle: SHARE_FAILURE_TITLE });
  }

  return {
    isSharingFile: isSharing,

    shareListText: (comparison: Comparison) =>
      shareText(buildAvailabilityText(extractAvailability(comparison))),

    shareWindowText: (comparison: Comparison, freeWindow: FreeWindow) =>
      shareText(buildWindowText(extractAvailability(comparison), freeWindow)),

    shareListPdf: (comparison: Comparison) =>
      shareFile(() => {
        const availability = extractAvailability(comparison);
        const pageLayout = getPageLayout(getDeviceInfo().regionCode, 'portrait');
        const html = buildAvailabilityHtml(availability, pageLayout);
        return files.writePdfFile(createAvailabilityFileName(availability.range), html, pageLayout);
      }),

    shareWindowIcs: (comparison: Comparison, freeWindow: FreeWindow) =>
      shareFile(() => {
        const name = createWindowFileName(getLocalDate(freeWindow.startUtc, comparison.timeZone));
        const ics = buildWindowIcs(extractAvailability(comparison), freeWindow, getCurrentTime());
        return files.writeTextFile(name, 'ics', ics);
      }),
  };
}
