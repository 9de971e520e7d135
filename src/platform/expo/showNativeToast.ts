import { toast } from 'burnt';
import { AccessibilityInfo, Platform } from 'react-native';

import type { Toast } from '../services';

/**
 * On Android, burnt multiplies the duration by 1000 and passes it to a toast API that knows only 0
 * (short) and 1 (long), and shows any other value as short.
 */
const ANDROID_DURATIONS_SECONDS = { success: 0, error: 1 / 1000 };
const IOS_DURATIONS_SECONDS = { success: 2, error: 4 };
const IOS_ICON_PRESETS = { success: 'done', error: 'error' } as const;

/** The iOS toast has two lines and is 260 points wide, of which an icon takes about 110. */
const MAX_TITLE_LENGTH_WITH_ICON = 36;

export function showNativeToast({ title, kind }: Toast): void {
  if (Platform.OS === 'android') {
    toast({ title, duration: ANDROID_DURATIONS_SECONDS[kind] });
    return;
  }
  toast({
    title,
    preset: title.length > MAX_TITLE_LENGTH_WITH_ICON ? 'none' : IOS_ICON_PRESETS[kind],
    haptic: kind,
    duration: IOS_DURATIONS_SECONDS[kind],
  });
  // TalkBack reads a toast by itself. The iOS toast is an ordinary view, which VoiceOver does not.
  AccessibilityInfo.announceForAccessibilityWithOptions(title, { queue: true });
}
