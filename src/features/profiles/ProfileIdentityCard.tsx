import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProfileAvatar } from '../../components/ProfileAvatar';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { getTimeZoneCity } from '../../domain/timeZoneNames';
import type { Profile } from '../../domain/types';
import type { FieldErrors } from '../../domain/validation/createValidator';
import type { ProfileChanges } from '../../store/createCommands';
import { ListCard } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { TextField } from '../../ui/TextField';
import { ProfileColorPicker } from './ProfileColorPicker';
import { TimeZonePicker } from './TimeZonePicker';

interface ProfileIdentityCardProps {
  profile: Profile;
  errors: FieldErrors<Profile>;
  shouldFocusName: boolean;
  onChange(changes: ProfileChanges): void;
}

export function ProfileIdentityCard(props: ProfileIdentityCardProps) {
  const { profile, errors, shouldFocusName, onChange } = props;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <ListCard>
        <View style={styles.nameRow}>
          <View style={styles.avatar}>
            <ProfileAvatar profile={profile} />
          </View>
          <View style={styles.nameField}>
            <TextField
              label="Name"
              placeholder="Name"
              isProminent
              autoFocus={shouldFocusName}
              autoCapitalize="words"
              autoCorrect={false}
              lengthLimit={MAX_NAME_LENGTH}
              value={profile.name}
              error={errors.name}
              onChangeText={(name) => onChange({ name })}
            />
          </View>
        </View>
        <ProfileColorPicker value={profile.color} onChange={(color) => onChange({ color })} />
        <Row
          icon={Globe}
          title="Time zone"
          value={getTimeZoneCity(profile.timeZone)}
          error={errors.timeZone}
          onPress={() => setIsPickerOpen(true)}
        />
      </ListCard>
      {isPickerOpen && (
        <TimeZonePicker
          selectedTimeZone={profile.timeZone}
          onClose={() => setIsPickerOpen(false)}
          onSelect={(timeZone) => {
            onChange({ timeZone });
            setIsPickerOpen(false);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  nameRow: { flexDirection: 'row', gap: 12, paddingVertical: 6 },
  avatar: { paddingVertical: 4 },
  nameField: { flex: 1, justifyContent: 'center' },
});
