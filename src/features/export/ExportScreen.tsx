import CalendarDays from 'lucide-react-native/icons/calendar-days';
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
import { EmptyState } from '../../ui/EmptyState';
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
function resolveProfileId(schedules: readonly Schedule[], profileId: string | null | undefined) {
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

  const [draft, setDraft] = useState<ExportRequest>(() => ({
    kind: 'pdf',
    month: route.params?.month ?? getYearMonth(today),
    profileId: resolveProfileId(schedules, route.params?.profileId),
    includePrivateData: false,
    reminderLeadMin: null,
  }));
  const request = { ...draft, profileId: resolveProfileId(schedules, draft.profileId) };
  const { kind, month, profileId, includePrivateData } = request;
  const updateRequest = (changes: Partial<ExportRequest>) => setDraft({ ...request, ...changes });

  const contents = useMemo(
    () =>
      collectMonthContents(selectExportedSchedules(schedules, profileId), {
        month,
        includePrivateData,
      }),
    [schedules, profileId, month, includePrivateData],
  );
  const header = <ModalHeader title="Export" closeLabel="Close" onClose={navigation.goBack} />;

  if (schedules.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={CalendarDays}
          title="Nothing to export yet"
          message="Create a profile, then print a month or add it to your calendar app."
        >
          <Button label="Create profile" onPress={() => navigation.replace('ProfileEditor')} />
        </EmptyState>
      </Screen>
    );
  }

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
    <Screen header={header} footer={footer}>
      <MonthField value={month} onChange={(value) => updateRequest({ month: value })} />
      <Section title="Profile" footer={describePrivateProfiles(schedules, profileId)}>
        <ProfileRadioChips
          schedules={schedules}
          selectedId={profileId}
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
