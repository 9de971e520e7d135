import Share from 'lucide-react-native/icons/share';
import { useMemo, useState } from 'react';
import { match } from 'ts-pattern';

import { ProfileRadioChips } from '../../components/ProfileChips';
import { useShareFile } from '../../components/useShareFile';
import { getYearMonth } from '../../domain/dates';
import type { Schedule } from '../../domain/types';
import { collectMonthContents } from '../../export/monthContent';
import { getPaperName } from '../../export/pageLayout';
import { selectExportedSchedules } from '../../export/privacy';
import type { StackScreenProps } from '../../navigation/routes';
import { useSchedules, useServices, useSettings, useToday } from '../../store/plannerContext';
import { Button } from '../../ui/Button';
import { ModalHeader } from '../../ui/ModalHeader';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { describePrivateProfiles } from './describePrivateProfiles';
import { ExportKindPicker } from './ExportKindPicker';
import { ExportOptions } from './ExportOptions';
import {
  findExportProblem,
  getExportFileName,
  writeExportFile,
  type ExportKind,
  type ExportRequest,
} from './exportRequest';
import { ExportSummary } from './ExportSummary';
import { MonthField } from './MonthField';

/** Falls back to the first profile, also for "all" when there is only one. */
function getInitialProfileId(schedules: readonly Schedule[], profileId: string | null | undefined) {
  if (profileId === null && schedules.length > 1) return null;
  const schedule = schedules.find(({ profile }) => profile.id === profileId) ?? schedules[0];
  return schedule?.profile.id ?? null;
}

function describeKind(kind: ExportKind, regionCode: string | null): string {
  return match(kind)
    .with('pdf', () => `${getPaperName(regionCode)}, landscape. Also reads in black and white.`)
    .with(
      'ics',
      () => 'Importing a month again updates its events, but cannot remove ones that you dropped.',
    )
    .exhaustive();
}

export function ExportScreen({ navigation, route }: StackScreenProps<'Export'>) {
  const services = useServices();
  const schedules = useSchedules();
  const settings = useSettings();
  const today = useToday();
  const { shareFile, isSharing } = useShareFile();
  const { regionCode } = services.getDeviceInfo();

  const [request, setRequest] = useState<ExportRequest>(() => ({
    kind: 'pdf',
    month: route.params?.month ?? getYearMonth(today),
    profileId: getInitialProfileId(schedules, route.params?.profileId),
    includePrivateData: false,
    reminderLeadMin: null,
  }));
  const { kind, month, profileId, includePrivateData } = request;
  const updateRequest = (changes: Partial<ExportRequest>) => setRequest({ ...request, ...changes });

  const contents = useMemo(
    () =>
      collectMonthContents(selectExportedSchedules(schedules, profileId), {
        month,
        includePrivateData,
      }),
    [schedules, profileId, month, includePrivateData],
  );

  function shareExport() {
    const nowUtc = services.getCurrentTime();
    return shareFile((files) =>
      writeExportFile(schedules, request, { files, settings, regionCode, nowUtc }),
    );
  }

  const problem = findExportProblem(contents, request);
  const footer = (
    <>
      {problem !== null && <Notice message={problem} />}
      <Button
        icon={Share}
        label={isSharing ? 'Creating file…' : 'Generate and share'}
        isBusy={isSharing}
        isDisabled={problem !== null}
        onPress={shareExport}
      />
    </>
  );

  return (
    <Screen
      header={<ModalHeader title="Export" closeLabel="Close" onClose={navigation.goBack} />}
      footer={footer}
    >
      <MonthField value={month} onChange={(value) => updateRequest({ month: value })} />
      <Section title="Profile" footer={describePrivateProfiles(schedules, profileId)}>
        <ProfileRadioChips
          schedules={schedules}
          selectedId={profileId}
          isScrollable={false}
          allLabel={schedules.length > 1 ? 'All profiles' : null}
          onChange={(value) => updateRequest({ profileId: value })}
        />
      </Section>
      <Section title="Format" footer={describeKind(kind, regionCode)}>
        <ExportKindPicker value={kind} onChange={(value) => updateRequest({ kind: value })} />
      </Section>
      <ExportOptions request={request} onChange={updateRequest} />
      {problem === null && (
        <Section title="In this file">
          <ExportSummary
            fileName={getExportFileName(schedules, request)}
            contents={contents}
            request={request}
          />
        </Section>
      )}
    </Screen>
  );
}
