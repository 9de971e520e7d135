import { Screen } from '../../ui/Screen';
import { TabHeader } from '../../ui/TabHeader';
import { AboutSection } from './AboutSection';
import { DisplaySection } from './DisplaySection';
import { FilesSection } from './FilesSection';

export function SettingsScreen() {
  return (
    <Screen isInTabs header={<TabHeader title="Settings" />}>
      <DisplaySection />
      <FilesSection />
      <AboutSection />
    </Screen>
  );
}
