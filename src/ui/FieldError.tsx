import { StyleSheet } from 'react-native';

import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** Renders nothing without a message. */
export function FieldError({ message }: { message: string | null | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="caption" color="danger" style={styles.error}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({ error: { paddingBottom: 10 } });
