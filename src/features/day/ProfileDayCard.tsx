import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Lock from 'lucide-react-native/icons/lock';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayTimeline } from '../../components/DayTimeline';
import { TimelineAxis } from '../../components/TimelineAxis';
import type { LocalDate, Profile } from '../../domain/types';
import { useStackNavigation } from '../../navigation/routes';
import { ListCard } from '../../ui/Card';
import { Icon, IconTile } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import type { ProfileDay } from './buildProfileDay';
import { DayEntryRow } from './DayEntryRow';

interface ProfileDayCardProps {
  profile: Profile;
  date: LocalDate;
  day: ProfileDay;
  /** The first row of the card. */
  header?: ReactNode;
}

function StatusRow({ day }: { day: ProfileDay }) {
  if (day.isUnknown) {
    return (
      <Row
        leading={<IconTile glyph={CircleDashed} />}
        title="Nothing entered"
        subtitle="Not counted as free time"
      />
    );
  }
  if (day.shiftType.length === 0) {
    return (
      <Row
        leading={<IconTile glyph={CalendarOff} />}
        title="Day off"
        subtitle={day.changeNote || 'No shift starts on this day'}
      />
    );
  }
  return (
    <Row
      leading={<IconTile glyph={CalendarSync} />}
      title="Changed day"
      subtitle={day.changeNote ?? ''}
    />
  );
}

/** The timeline, shifts, commitments and notes of one profile on one date. */
export function ProfileDayCard({ profile, date, day, header }: ProfileDayCardProps) {
  const navigation = useStackNavigation();
  const hasStatusRow = day.shiftType.length === 0 || Boolean(day.changeNote);
  return (
    <ListCard>
      {header}
      <View style={styles.timeline}>
        <DayTimeline spans={day.spans} height={22} />
        <TimelineAxis date={date} timeZone={profile.timeZone} />
      </View>
      {day.entries.map((entry, index) => (
        <DayEntryRow key={index} entry={entry} profile={profile} date={date} />
      ))}
      {hasStatusRow && <StatusRow day={day} />}
      {day.notes.map((note) => (
        <Row
          key={note.id}
          leading={<IconTile glyph={StickyNote} />}
          title={note.text}
          accessory={<Icon glyph={Lock} size={16} />}
          accessibilityLabel={`Note, ${note.text}`}
          onPress={() =>
            navigation.navigate('NoteEditor', { profileId: profile.id, date, noteId: note.id })
          }
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({ timeline: { gap: 4, paddingTop: 14, paddingBottom: 10 } });
