import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatInstantTime } from '../../domain/timeFormat';
import {
  formatTimeZoneLabel,
  getCurrentTimeZoneName,
  getTimeZoneCity,
  resolveTimeZoneName,
} from '../../domain/timeZoneNames';
import { useDeviceTimeZone, useNowUtc, useSettings } from '../../store/plannerContext';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { ListCardItem } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { FullScreenModal } from '../../ui/FullScreenModal';
import { Icon } from '../../ui/Icon';
import { ModalHeader } from '../../ui/ModalHeader';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { buildTimeZoneIndex, searchTimeZones, type TimeZoneOption } from './timeZoneSearch';

interface TimeZoneRowProps {
  option: TimeZoneOption;
  isSelected: boolean;
  onSelect(timeZone: string): void;
}

/** Only a rendered row resolves its zone, because each one constructs a formatter. */
function TimeZoneRow({ option, isSelected, onSelect }: TimeZoneRowProps) {
  const nowUtc = useNowUtc();
  const { hour24 } = useSettings();
  const isDeviceZone = getCurrentTimeZoneName(useDeviceTimeZone()) === option.timeZone;
  const supportedName = resolveTimeZoneName(option.timeZone);
  if (supportedName === null) {
    return (
      <Row title={option.city} titleColor="secondaryText" subtitle="Not available on this phone" />
    );
  }

  const details = [option.country];
  if (![option.city, option.country].includes(getTimeZoneCity(option.timeZone))) {
    details.push(formatTimeZoneLabel(option.timeZone));
  }
  if (isDeviceZone) details.push('This phone');
  const localTime = formatInstantTime(nowUtc, supportedName, hour24);
  const labelParts = [option.city, ...details, localTime, ...(isSelected ? ['selected'] : [])];
  return (
    <Row
      title={option.city}
      titleColor={isSelected ? 'accent' : 'text'}
      subtitle={details.join(' · ')}
      value={localTime}
      accessory={isSelected && <Icon glyph={Check} color="accent" />}
      accessibilityLabel={labelParts.join(', ')}
      hasChevron={false}
      onPress={() => onSelect(supportedName)}
    />
  );
}

interface TimeZonePickerProps {
  selectedTimeZone: string;
  /** Receives a name that the device accepts. */
  onSelect(timeZone: string): void;
  onClose(): void;
}

export function TimeZonePicker({ selectedTimeZone, onSelect, onClose }: TimeZonePickerProps) {
  const deviceTimeZone = useDeviceTimeZone();
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const searchIndex = useMemo(
    () => buildTimeZoneIndex([deviceTimeZone, selectedTimeZone]),
    [deviceTimeZone, selectedTimeZone],
  );
  const options = useMemo(
    () => searchTimeZones(searchIndex, deferredQuery),
    [searchIndex, deferredQuery],
  );
  const selectedName = getCurrentTimeZoneName(selectedTimeZone);
  const listRef = useRef<FlashListRef<TimeZoneOption>>(null);

  function changeQuery(text: string) {
    setQuery(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <FullScreenModal label="Time zone" onClose={onClose}>
      <Screen
        isScrollable={false}
        isAvoidingKeyboard
        header={<ModalHeader title="Time zone" onClose={onClose} />}
      >
        <View style={styles.search}>
          <SearchField label="Search city or country" value={query} onChangeText={changeQuery} />
        </View>
        <FlashList
          ref={listRef}
          maintainVisibleContentPosition={{ disabled: true }}
          data={options}
          keyExtractor={({ timeZone }) => timeZone}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{
            paddingHorizontal: SCREEN_MARGIN,
            paddingBottom: SCREEN_MARGIN + insets.bottom,
          }}
          renderItem={({ item, index }) => (
            <ListCardItem isFirst={index === 0} isLast={index === options.length - 1}>
              <TimeZoneRow
                option={item}
                isSelected={item.timeZone === selectedName}
                onSelect={onSelect}
              />
            </ListCardItem>
          )}
          ListEmptyComponent={
            <EmptyState
              icon={SearchX}
              title="No time zone found"
              message="Try the country, or a large city with the same time."
            />
          }
        />
      </Screen>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 12 },
});
