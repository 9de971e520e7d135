import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

const CONTENT_BY_REASON = {
  unreadableDatabase: {
    icon: DatabaseZap,
    title: 'Could not open your data',
    message: 'Nothing has been deleted. Check that your phone has free space, then try again.',
  },
  newerDatabase: {
    icon: CircleArrowUp,
    title: 'Update the app to continue',
    message: 'Your data was saved by a newer version of the app. It has not been changed.',
  },
  renderError: {
    icon: TriangleAlert,
    title: 'Something went wrong',
    message: 'Everything that you saved is safe.',
  },
};

interface FailureScreenProps {
  reason: keyof typeof CONTENT_BY_REASON;
  onRetry(): void;
}

export function FailureScreen({ reason, onRetry }: FailureScreenProps) {
  return (
    <Screen isLaunchScreen>
      <EmptyState {...CONTENT_BY_REASON[reason]}>
        {reason !== 'newerDatabase' && <Button label="Retry" onPress={onRetry} />}
      </EmptyState>
    </Screen>
  );
}
