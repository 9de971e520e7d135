import { StyleSheet, View } from 'react-native';

import type { Profile } from '../domain/types';
import { getReadableTextColor } from '../theme/colorMath';
import { RADII } from '../theme/metrics';
import { Text } from '../ui/Text';

export function ProfileAvatar({ profile }: { profile: Pick<Profile, 'name' | 'color'> }) {
  const [initial = ''] = profile.name.trim();
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: profile.color }]}>
      <Text
        variant="large"
        weight="bold"
        maxFontSizeMultiplier={1}
        style={{ color: getReadableTextColor(profile.color) }}
      >
        {initial.toUpperCase()}
      </Text>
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
