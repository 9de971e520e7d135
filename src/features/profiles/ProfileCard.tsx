import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo, useMemo, useRef } from 'react';
import { View, type AccessibilityActionEvent, type GestureResponderEvent } from 'react-native';
import Sortable from 'react-native-sortables';

import { ProfileAvatar } from '../../components/ProfileAvatar';
import type { Schedule } from '../../domain/types';
import { useStackNavigation } from '../../navigation/routes';
import { useDeviceTimeZone, useNowUtc, useSettings } from '../../store/plannerContext';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { buildProfileSummary } from './buildProfileSummary';
import { SwipeToDelete } from './SwipeToDelete';
import { describeUpcomingDays, UpcomingWeek } from './UpcomingWeek';
import { useDeleteProfile } from './useDeleteProfile';

/** In points. A press that travels further sideways is a swipe. */
const MAX_TAP_DISTANCE = 10;

interface ProfileCardProps {
  schedule: Schedule;
  index: number;
  profileCount: number;
  onMove(profileId: string, toIndex: number): void;
}

function WidgetBadge() {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Text variant="caption" weight="semibold" color="accent" maxFontSizeMultiplier={1.5}>
        On widget
      </Text>
    </View>
  );
}

export const ProfileCard = memo(function ProfileCard(props: ProfileCardProps) {
  const { schedule, index, profileCount, onMove } = props;
  const { profile } = schedule;
  const styles = useStyles();
  const navigation = useStackNavigation();
  const deleteProfile = useDeleteProfile();
  const nowUtc = useNowUtc();
  const deviceTimeZone = useDeviceTimeZone();
  const { hour24 } = useSettings();
  const { timeZoneText, days, shiftStatus } = useMemo(
    () => buildProfileSummary(schedule, { nowUtc, deviceTimeZone, hour24 }),
    [schedule, nowUtc, deviceTimeZone, hour24],
  );

  const pressStartXRef = useRef<number>(null);

  const isOnWidget = index === 0;
  const labelParts = [
    profile.name,
    timeZoneText,
    ...(isOnWidget ? ['On widget'] : []),
    `${shiftStatus.label}: ${shiftStatus.text}`,
  ];
  const accessibilityActions = [
    ...(index > 0 ? [{ name: 'moveUp', label: 'Move up' }] : []),
    ...(index < profileCount - 1 ? [{ name: 'moveDown', label: 'Move down' }] : []),
    { name: 'delete', label: 'Delete' },
  ];

  function openEditor({ nativeEvent: { pageX } }: GestureResponderEvent) {
    const distance = Math.abs(pageX - (pressStartXRef.current ?? pageX));
    pressStartXRef.current = null;
    if (distance > MAX_TAP_DISTANCE) return;
    navigation.navigate('ProfileEditor', { profileId: profile.id });
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    if (nativeEvent.actionName === 'moveUp') onMove(profile.id, index - 1);
    if (nativeEvent.actionName === 'moveDown') onMove(profile.id, index + 1);
    if (nativeEvent.actionName === 'delete') void deleteProfile(schedule);
  }

  return (
    <SwipeToDelete onDelete={() => deleteProfile(schedule)}>
      <View style={styles.card}>
        <Touchable
          aria-label={labelParts.join(', ')}
          accessibilityHint={describeUpcomingDays(days)}
          accessibilityActions={accessibilityActions}
          onAccessibilityAction={handleAccessibilityAction}
          onPressIn={({ nativeEvent }) => {
            pressStartXRef.current = nativeEvent.pageX;
          }}
          onPress={openEditor}
          style={styles.content}
        >
          <View style={[styles.header, profileCount > 1 && styles.headerWithHandle]}>
            <ProfileAvatar profile={profile} />
            <View style={styles.identity}>
              <View style={styles.titles}>
                <Text variant="large" weight="semibold">
                  {profile.name}
                </Text>
                <Text variant="caption" color="secondaryText">
                  {timeZoneText}
                </Text>
              </View>
              {isOnWidget && <WidgetBadge />}
            </View>
          </View>
          <UpcomingWeek days={days} />
          <View style={styles.status}>
            <Text variant="caption" color="secondaryText">
              {shiftStatus.label}
            </Text>
            <Text variant="caption" weight="semibold" style={styles.statusText}>
              {shiftStatus.text}
            </Text>
          </View>
        </Touchable>
        {profileCount > 1 && (
          <View aria-hidden style={styles.handlePosition}>
            <Sortable.Handle>
              <View testID={`drag-handle-${profile.name}`} style={styles.handle}>
                <Icon glyph={GripVertical} />
              </View>
            </Sortable.Handle>
          </View>
        )}
      </View>
    </SwipeToDelete>
  );
});

const useStyles = createStylesHook((colors) => ({
  card: { borderRadius: RADII.card, backgroundColor: colors.surface },
  content: { gap: 12, padding: 14 },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  headerWithHandle: { paddingRight: 36 },
  // The badge moves under a long name.
  identity: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 4,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
  badge: {
    paddingHorizontal: 9,
    paddingVertical: 2,
    borderRadius: RADII.round,
    backgroundColor: colors.accentTint,
  },
  status: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  statusText: { flexShrink: 1 },
  handlePosition: { position: 'absolute', top: 0, right: 0 },
  handle: { width: MIN_TOUCH_SIZE + 4, height: 68, alignItems: 'center', justifyContent: 'center' },
}));
