import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Archive from 'lucide-react-native/icons/archive';
import Share from 'lucide-react-native/icons/share';
import { ActivityIndicator } from 'react-native';

import { useBackupExport } from '../../components/backup/useBackupExport';
import { useBackupRestore } from '../../components/backup/useBackupRestore';
import { useStackNavigation } from '../../navigation/routes';
import { useSchedules } from '../../store/plannerContext';
import { ListCard } from '../../ui/Card';
import { IconTile } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { useTheme } from '../../ui/theme';

export function FilesSection() {
  const navigation = useStackNavigation();
  const { colors } = useTheme();
  const hasProfiles = useSchedules().length > 0;
  const { exportBackup, isExporting } = useBackupExport();
  const { startRestore, isPicking, restoreSheet } = useBackupRestore();
  const swatch = { text: colors.accent, tint: colors.accentTint };
  const spinner = <ActivityIndicator aria-label="Working" color={colors.accent} />;

  return (
    <Section
      title="Your data"
      footer="Your phone’s cloud backup leaves this app out, so a new phone needs a backup file. The file holds everything, private notes too, and is not encrypted."
    >
      <ListCard>
        {hasProfiles && (
          <Row
            leading={<IconTile glyph={Share} swatch={swatch} />}
            title="Export a month"
            subtitle="To print, or for your calendar app"
            onPress={() => navigation.navigate('Export')}
          />
        )}
        {hasProfiles && (
          <Row
            leading={<IconTile glyph={Archive} swatch={swatch} />}
            title="Back up"
            subtitle="Save everything as one file"
            accessory={isExporting && spinner}
            hasChevron={!isExporting}
            onPress={exportBackup}
          />
        )}
        <Row
          leading={<IconTile glyph={ArchiveRestore} swatch={swatch} />}
          title="Restore a backup"
          subtitle="See what it holds first"
          accessory={isPicking && spinner}
          hasChevron={!isPicking}
          onPress={startRestore}
        />
      </ListCard>
      {restoreSheet}
    </Section>
  );
}
