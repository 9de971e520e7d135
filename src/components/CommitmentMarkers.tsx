import Lock from 'lucide-react-native/icons/lock';
import Repeat from 'lucide-react-native/icons/repeat';
import { StyleSheet, View } from 'react-native';

import { isWeekly } from '../domain/commitments';
import type { Commitment } from '../domain/types';
import { Icon } from '../ui/Icon';

/** The words for the markers of `commitment`, for screen readers. */
export function listCommitmentMarkerLabels(commitment: Commitment): string[] {
  return [
    ...(isWeekly(commitment) ? ['weekly'] : []),
    ...(commitment.isPrivate ? ['private'] : []),
  ];
}

export function CommitmentMarkers({ commitment }: { commitment: Commitment }) {
  return (
    <View style={styles.markers}>
      {isWeekly(commitment) && <Icon glyph={Repeat} size={16} />}
      {commitment.isPrivate && <Icon glyph={Lock} size={16} />}
    </View>
  );
}

const styles = StyleSheet.create({ markers: { flexDirection: 'row', gap: 8 } });
