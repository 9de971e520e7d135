import Moon from 'lucide-react-native/icons/moon';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sun from 'lucide-react-native/icons/sun';
import { View } from 'react-native';

import { useStackNavigation } from '../navigation/routes';
import { RADII } from '../theme/metrics';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { createStylesHook, useTheme } from '../ui/theme';
import { useBackupRestore } from './backup/useBackupRestore';

const ILLUSTRATION_WEEKS = ['DDNN---', '-DDNN--', '--DDNN-'];

function RotationIllustration() {
  const { palette } = useTheme();
  const styles = useStyles();
  const shiftsByCode = new Map([
    ['D', { glyph: Sun, swatch: palette.amber }],
    ['N', { glyph: Moon, swatch: palette.indigo }],
  ]);
  return (
    <View aria-hidden style={styles.illustration}>
      {ILLUSTRATION_WEEKS.map((week) => (
        <View key={week} style={styles.week}>
          {[...week].map((code, index) => {
            const shift = shiftsByCode.get(code);
            return (
              <View
                key={index}
                style={[styles.cell, shift && { backgroundColor: shift.swatch.tint }]}
              >
                {shift && <Icon glyph={shift.glyph} size={18} tintColor={shift.swatch.text} />}
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}

/** Stands in for a tab until one profile exists. */
export function NoProfilesScreen() {
  const navigation = useStackNavigation();
  const { startRestore, isPicking, restoreSheet } = useBackupRestore();
  const styles = useStyles();
  return (
    <Screen isInTabs isLaunchScreen>
      <View style={styles.content}>
        <RotationIllustration />
        <Text role="heading" variant="title" isCentered>
          No profiles yet
        </Text>
        <Text variant="large" color="secondaryText" isCentered style={styles.message}>
          Add your rotation once. See every shift ahead, and when you are all free.
        </Text>
        <Button label="Create profile" onPress={() => navigation.navigate('ProfileEditor')} />
        <Button
          variant="plain"
          label="Restore a backup"
          isBusy={isPicking}
          onPress={startRestore}
        />
        {restoreSheet}
      </View>
      <View style={styles.footer}>
        <Icon glyph={ShieldCheck} size={16} />
        <Text variant="caption" color="secondaryText" style={styles.footerText}>
          Everything stays on this phone
        </Text>
      </View>
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { flexGrow: 1, justifyContent: 'center', gap: 8, paddingHorizontal: 16, paddingTop: 24 },
  illustration: { gap: 6, marginBottom: 28 },
  week: { flexDirection: 'row', gap: 6 },
  cell: {
    flex: 1,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.cell,
    backgroundColor: colors.surface,
  },
  message: { marginBottom: 24 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: 24,
  },
  footerText: { flexShrink: 1 },
}));
