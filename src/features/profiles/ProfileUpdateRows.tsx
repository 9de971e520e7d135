import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';

import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Touchable } from '../../ui/Touchable';
import type { UpdateEntry } from './describeProfileUpdate';

const ACTION_ICONS = {
  added: { glyph: Plus, color: 'freeText' },
  changed: { glyph: Pencil, color: 'accent' },
  removed: { glyph: Minus, color: 'danger' },
} as const;

export function UpdateEntryRow({ entry }: { entry: UpdateEntry }) {
  return (
    <Row
      leading={<Icon {...ACTION_ICONS[entry.action]} />}
      title={entry.title}
      subtitle={entry.detail}
    />
  );
}

interface MissingCommitmentRowProps {
  title: string;
  times: string;
  isKept: boolean;
  onToggle(): void;
}

export function MissingCommitmentRow({
  title,
  times,
  isKept,
  onToggle,
}: MissingCommitmentRowProps) {
  return (
    <Touchable
      role="checkbox"
      aria-label={`Keep ${title}, ${times}`}
      aria-checked={isKept}
      onPress={onToggle}
    >
      <Row
        leading={
          <Icon glyph={isKept ? SquareCheck : Square} color={isKept ? 'accent' : 'secondaryText'} />
        }
        title={title}
        subtitle={times}
        value={isKept ? 'Keep' : 'Remove'}
      />
    </Touchable>
  );
}
