import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Share from 'lucide-react-native/icons/share';
import { View } from 'react-native';

import { RADII } from '../../theme/metrics';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { createStylesHook } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useLargeText } from '../../ui/useLargeText';
import type { Comparison } from './buildComparison';
import { useAvailabilitySharing } from './useAvailabilitySharing';

const EXPORT_LABEL = 'Export availability PDF';

/** Both actions are disabled without a comparison, or when none of its dates is known. */
export function CompareFooter({ comparison }: { comparison: Comparison | null }) {
  const styles = useStyles();
  const { shareListPdf, shareListText, isSharingFile } = useAvailabilitySharing();
  const isDisabled = comparison === null || comparison.days.length === 0;

  return (
    <View style={styles.footer}>
      <Button
        icon={Share}
        label={useLargeText() ? 'Export PDF' : EXPORT_LABEL}
        accessibilityLabel={EXPORT_LABEL}
        isDisabled={isDisabled}
        isBusy={isSharingFile}
        onPress={() => comparison && shareListPdf(comparison)}
        style={styles.exportButton}
      />
      <Touchable
        aria-label="Share list as text"
        disabled={isDisabled}
        onPress={() => comparison && shareListText(comparison)}
        style={styles.textButton}
      >
        <Icon glyph={MessageSquareText} color="accent" />
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  footer: { flexDirection: 'row', gap: 8 },
  exportButton: { flex: 1 },
  textButton: {
    width: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
    backgroundColor: colors.accentTint,
  },
}));
