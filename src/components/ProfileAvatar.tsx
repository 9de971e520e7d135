import User from 'lucide-react-native/icons/user';
import { StyleSheet, View } from 'react-native';

import type { Profile } from '../domain/types';
import { getReadableTextColor } from '../theme/colorMath';
import { RADII } from '../theme/metrics';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function ProfileAvatar({ profile }: { profile: Pick<Profile, 'name' | 'color'> }) {
  const [initial = ''] = profile.name.trim();
  const color = getReadableTextColor(profile.color);
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: profile.color }]}>
      {initial === '' ? (
        <Icon glyph={User} tintColor={color} />
      ) : (
        <Text variant="large" weight="bold" maxFontSizeMultiplier={1} style={{ color }}>
          {initial.toUpperCase()}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 40,
    height: 40,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
