import ShieldCheck from 'lucide-react-native/icons/shield-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { version } from '../../../package.json';
import { ListCard } from '../../ui/Card';
import { IconTile } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { useTheme } from '../../ui/theme';

export function AboutSection() {
  const { colors } = useTheme();
  const swatch = { text: colors.freeText, tint: colors.freeTint };
  return (
    <Section title="About" footer={`Shift Planner ${version}`}>
      <ListCard>
        <Row
          leading={<IconTile glyph={ShieldCheck} swatch={swatch} />}
          title="All your data stays on this phone"
          subtitle="It leaves the app only when you share a file or message, or add the widget, which shows the first profile’s shifts."
        />
        <Row
          leading={<IconTile glyph={WifiOff} swatch={swatch} />}
          title="The app never goes online"
          subtitle="It has no account, ads, tracking or crash reports of its own."
        />
      </ListCard>
    </Section>
  );
}
