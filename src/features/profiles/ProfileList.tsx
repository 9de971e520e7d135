import { useIsFocused } from '@react-navigation/native';
import { useCallback, useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';

import { SAVE_FAILURE_TITLE } from '../../components/useSubmit';
import type { Schedule } from '../../domain/types';
import { useCommands, useServices } from '../../store/plannerContext';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { ProfileCard } from './ProfileCard';

const CARD_GAP = 12;
/** Fills a phone's screen. The other cards follow in a deferred render. */
const INITIAL_CARD_COUNT = 5;

function getProfileId({ profile }: Schedule): string {
  return profile.id;
}

interface ProfileListProps {
  schedules: Schedule[];
  /** Shown under the cards. */
  children: ReactNode;
}

export function ProfileList({ schedules, children }: ProfileListProps) {
  const { showToast, triggerHaptic } = useServices();
  const commands = useCommands();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  // The grid keeps a dragged order of its own. Remounting it restores the stored order.
  const [failedMoveCount, setFailedMoveCount] = useState(0);
  const renderedSchedules = useDeferredValue(schedules, schedules.slice(0, INITIAL_CARD_COUNT));
  const profileCount = schedules.length;
  // The grid's auto-scroll runs a callback on every frame, even without a drag.
  const isFocused = useIsFocused();

  const moveProfile = useCallback(
    async (profileId: string, toIndex: number) => {
      try {
        await commands.moveProfile(profileId, toIndex);
      } catch {
        showToast({ kind: 'error', title: SAVE_FAILURE_TITLE });
        setFailedMoveCount((count) => count + 1);
      }
    },
    [commands, showToast],
  );
  const renderCard = useCallback<SortableGridRenderItem<Schedule>>(
    ({ item, index }) => (
      <ProfileCard schedule={item} index={index} profileCount={profileCount} onMove={moveProfile} />
    ),
    [profileCount, moveProfile],
  );

  return (
    <Animated.ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
      <Sortable.Grid
        key={failedMoveCount}
        data={renderedSchedules}
        keyExtractor={getProfileId}
        renderItem={renderCard}
        rowGap={CARD_GAP}
        scrollableRef={scrollRef}
        autoScrollEnabled={isFocused}
        customHandle
        dragActivationDelay={0}
        overDrag="vertical"
        enableActiveItemSnap={false}
        activeItemScale={1.03}
        inactiveItemOpacity={0.7}
        itemEntering={null}
        itemExiting={null}
        onDragStart={() => triggerHaptic('impact')}
        onOrderChange={() => triggerHaptic('selection')}
        onDragEnd={({ key, fromIndex, toIndex }) => {
          if (toIndex !== fromIndex) void moveProfile(key, toIndex);
        }}
      />
      {children}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: CARD_GAP, padding: SCREEN_MARGIN, paddingTop: 4 },
});
