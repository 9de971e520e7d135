import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { FieldError } from './FieldError';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useLargeText } from './useLargeText';

export interface RowProps {
  title: string;
  /** Also makes the title semibold. */
  subtitle?: string;
  titleColor?: ColorName;
  icon?: IconGlyph;
  /** Replaces `icon`, for example with an `IconTile`. */
  leading?: ReactNode;
  value?: string;
  /** Controls or markers after the text. They move under it at large text sizes. */
  children?: ReactNode;
  /** Moves `children` under a short title when both do not fit, instead of breaking the title. */
  canWrap?: boolean;
  /** A small marker that always stays at the end of the row. */
  accessory?: ReactNode;
  error?: string | null;
  /** Makes the whole row one button, so `children` must then hold no control. */
  onPress?(): void;
  /** Defaults to true for a row with `onPress`. */
  hasChevron?: boolean;
  /** Replaces the name that a pressable row derives from its texts. */
  accessibilityLabel?: string;
}

export function Row(props: RowProps) {
  const { title, subtitle, titleColor, icon, leading, value, children, accessory, error } = props;
  const { onPress, hasChevron = onPress !== undefined, accessibilityLabel, canWrap } = props;
  const isStacked = useLargeText();

  const content = (
    <>
      {leading ?? (icon && <Icon glyph={icon} />)}
      <View style={[styles.body, isStacked ? styles.stackedBody : canWrap && styles.wrappingBody]}>
        <View
          style={[
            styles.texts,
            !isStacked && (canWrap ? styles.wrappingTexts : styles.inlineTexts),
          ]}
        >
          <Text weight={subtitle === undefined ? 'regular' : 'semibold'} color={titleColor}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="secondaryText">
              {subtitle}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text color="secondaryText" style={!isStacked && styles.inlineValue}>
            {value}
          </Text>
        )}
        {children ? <View style={styles.controls}>{children}</View> : null}
      </View>
      {accessory}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon glyph={ChevronRight} size={18} />
        </View>
      )}
    </>
  );

  return (
    <View>
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel ?? [title, subtitle, value].filter(Boolean).join(', ')}
          onPress={onPress}
          style={styles.row}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 50, flexDirection: 'row', alignItems: 'center', gap: 12 },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: 8 },
  stackedBody: { flexDirection: 'column', alignItems: 'stretch', paddingVertical: 8 },
  wrappingBody: { flexWrap: 'wrap', paddingVertical: 3 },
  wrappingTexts: { flexGrow: 1, paddingVertical: 4 },
  texts: { minWidth: 0 },
  inlineTexts: { flex: 1, paddingVertical: 10 },
  inlineValue: { maxWidth: '65%', paddingVertical: 10, textAlign: 'right' },
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  chevron: { marginLeft: -8, marginRight: -4 },
});
