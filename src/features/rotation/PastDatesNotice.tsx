import { StyleSheet } from 'react-native';

import { formatUnambiguousDate } from '../../domain/dateFormat';
import { findRepeatingRotation } from '../../domain/rotations';
import type { LocalDate, Rotation } from '../../domain/types';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

interface PastDatesNoticeProps {
  rotations: readonly Rotation[];
  today: LocalDate;
  onChangeFromDate(): void;
}

export function PastDatesNotice({ rotations, today, onChangeFromDate }: PastDatesNoticeProps) {
  const replacementDate = findRepeatingRotation(rotations, today)?.effectiveFrom;
  const message = replacementDate
    ? `Changes here apply to past dates only. An exception has replaced this rotation since ${formatUnambiguousDate(replacementDate, today)}.`
    : 'Changes here apply to past dates too.';

  return (
    <Notice tone={replacementDate ? 'warning' : 'info'} message={message}>
      <Touchable onPress={onChangeFromDate} style={styles.action}>
        <Text weight="semibold" color={replacementDate ? 'noticeText' : 'accent'}>
          Change from a date
        </Text>
      </Touchable>
    </Notice>
  );
}

const styles = StyleSheet.create({
  // The target overlaps the message and the padding, which keeps the notice two lines high.
  action: { minHeight: MIN_TOUCH_SIZE, marginTop: -8, marginBottom: -12, justifyContent: 'center' },
});
