import { StyleSheet, View } from 'react-native';

import type { MonthContent } from '../../export/monthContent';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { useLargeText } from '../../ui/useLargeText';
import { describeExportContents, type ExportRequest } from './exportRequest';
import { MonthThumbnail } from './MonthThumbnail';

interface ExportSummaryProps {
  fileName: string;
  contents: readonly MonthContent[];
  request: ExportRequest;
}

export function ExportSummary({ fileName, contents, request }: ExportSummaryProps) {
  const isStacked = useLargeText();
  return (
    <Card style={[styles.card, !isStacked && styles.row]}>
      <MonthThumbnail month={request.month} contents={contents} />
      <View style={[styles.texts, !isStacked && styles.inlineTexts]}>
        <Text weight="semibold">{fileName}</Text>
        <Text aria-live="polite" variant="caption" color="secondaryText">
          {describeExportContents(contents, request)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { gap: 2 },
  inlineTexts: { flex: 1 },
});
