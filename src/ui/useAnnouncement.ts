import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Makes a screen reader speak `message` each time that it changes. `aria-live` does not: iOS has no
 * live regions, and React Native's Text drops the attribute on Android.
 */
export function useAnnouncement(message: string | null | undefined): void {
  const previousMessageRef = useRef(message);
  useEffect(() => {
    if (message && message !== previousMessageRef.current) {
      AccessibilityInfo.announceForAccessibility(message);
    }
    previousMessageRef.current = message;
  }, [message]);
}
