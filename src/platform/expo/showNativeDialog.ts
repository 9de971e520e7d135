import { Alert, type AlertButton } from 'react-native';

import type { Dialog } from '../services';

export function showNativeDialog<ActionId extends string>({
  title,
  message,
  actions,
  cancelLabel = 'Cancel',
}: Dialog<ActionId>): Promise<ActionId | null> {
  return new Promise((resolve) => {
    const cancel = () => resolve(null);
    const actionButtons = actions.map<AlertButton>((action) => ({
      text: action.label,
      style: action.isDestructive ? 'destructive' : 'default',
      onPress: () => resolve(action.id),
    }));
    // Android treats the last button as the positive one, so the cancel button comes first.
    // Its back button and a tap outside the alert call only onDismiss.
    Alert.alert(
      title,
      message,
      [{ text: cancelLabel, style: 'cancel', onPress: cancel }, ...actionButtons],
      { cancelable: true, onDismiss: cancel },
    );
  });
}
