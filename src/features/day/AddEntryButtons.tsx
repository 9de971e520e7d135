import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProfilePickerSheet } from '../../components/ProfilePickerSheet';
import type { LocalDate, Profile } from '../../domain/types';
import { useStackNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { useLargeText } from '../../ui/useLargeText';

type EditorName = 'NoteEditor' | 'CommitmentEditor';

const OWNER_QUESTIONS: Record<EditorName, string> = {
  NoteEditor: 'Whose note is it?',
  CommitmentEditor: 'Whose commitment is it?',
};

/** With several `profiles`, asks whose entry it is before opening the editor. */
export function AddEntryButtons({ profiles, date }: { profiles: Profile[]; date: LocalDate }) {
  const navigation = useStackNavigation();
  const isStacked = useLargeText();
  const [pendingEditor, setPendingEditor] = useState<EditorName | null>(null);

  function openEditor(editorName: EditorName, profileId: string) {
    setPendingEditor(null);
    navigation.navigate(editorName, { profileId, date });
  }

  function startEntry(editorName: EditorName) {
    const [profile] = profiles;
    if (profile && profiles.length === 1) openEditor(editorName, profile.id);
    else setPendingEditor(editorName);
  }

  const buttonStyle = !isStacked && styles.button;
  return (
    <View style={[styles.buttons, !isStacked && styles.inline]}>
      <Button
        variant="secondary"
        icon={Pencil}
        label="Note"
        accessibilityLabel="Add note"
        style={buttonStyle}
        onPress={() => startEntry('NoteEditor')}
      />
      <Button
        variant="secondary"
        icon={CalendarPlus}
        label="Commitment"
        accessibilityLabel="Add commitment"
        style={buttonStyle}
        onPress={() => startEntry('CommitmentEditor')}
      />
      {pendingEditor && (
        <ProfilePickerSheet
          title={OWNER_QUESTIONS[pendingEditor]}
          profiles={profiles}
          onSelect={(profileId) => openEditor(pendingEditor, profileId)}
          onClose={() => setPendingEditor(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: 8 },
  inline: { flexDirection: 'row' },
  button: { flex: 1 },
});
