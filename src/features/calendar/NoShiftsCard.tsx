import { StyleSheet, View } from 'react-native';

import type { YearMonth } from '../../domain/types';
import { useStackNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';

export function NoShiftsCard({ profileId, month }: { profileId: string; month: YearMonth }) {
  const navigation = useStackNavigation();
  return (
    <Card style={styles.card}>
      <View>
        <Text role="heading" weight="semibold">
          No shifts yet
        </Text>
        <Text variant="caption" color="secondaryText">
          Repeat a pattern, or enter each day yourself.
        </Text>
      </View>
      <View style={styles.actions}>
        <Button
          label="Choose a rotation"
          onPress={() => navigation.navigate('RotationEditor', { profileId })}
          style={styles.action}
        />
        <Button
          label="Paint shifts"
          variant="secondary"
          onPress={() => navigation.navigate('MonthEditor', { profileId, month })}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, marginTop: 4, marginBottom: 8, paddingVertical: 12 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1, minHeight: 44 },
});
