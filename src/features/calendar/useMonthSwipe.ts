import { useCallback, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { YearMonth } from '../../domain/types';
import { getAdjacentMonth } from './monthLimits';

/** In points. */
const SWIPE_THRESHOLD = 56;
const ENTRY_OFFSET = 48;
/** A flick counts for the distance that it would travel in this time. */
const FLICK_SECONDS = 0.1;
const ANIMATION = { duration: 180 };
/** Outlasts the release that ends a swipe, so that it is not also taken for a tap. */
const RELEASE_TIMING = { duration: 100, reduceMotion: ReduceMotion.Never };

/** Returns a horizontal pan that changes the month, and the style that moves the grid with it. */
export function useMonthSwipe(month: YearMonth, onChange: (month: YearMonth) => void) {
  const offsetX = useSharedValue(0);
  const activity = useSharedValue(0);
  const isSwiping = useCallback(() => activity.get() > 0, [activity]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  const gesture = useMemo(() => {
    const previousMonth = getAdjacentMonth(month, -1);
    const nextMonth = getAdjacentMonth(month, 1);
    return Gesture.Pan()
      .activeOffsetX([-12, 12])
      .failOffsetY([-16, 16])
      .onStart(() => activity.set(1))
      .onUpdate(({ translationX }) => offsetX.set(translationX))
      .onEnd(({ translationX, velocityX }, isCompleted) => {
        activity.set(withTiming(0, RELEASE_TIMING));
        const distance = translationX + velocityX * FLICK_SECONDS;
        const targetMonth = distance < 0 ? nextMonth : previousMonth;
        if (!isCompleted || targetMonth === null || Math.abs(distance) < SWIPE_THRESHOLD) {
          offsetX.set(withTiming(0, ANIMATION));
          return;
        }
        scheduleOnRN(onChange, targetMonth);
        const entryOffset = -Math.sign(distance) * ENTRY_OFFSET;
        offsetX.set(
          withSequence(withTiming(entryOffset, { duration: 0 }), withTiming(0, ANIMATION)),
        );
      });
  }, [month, onChange, offsetX, activity]);

  return { gesture, animatedStyle, isSwiping };
}
