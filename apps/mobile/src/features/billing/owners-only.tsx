import Lock from 'lucide-react-native/icons/lock';

import { EmptyState } from '../../ui/empty-state';
import { goBack } from '../../ui/go-back';

/** In place of a client or project that is not on this device, or no longer is. */
export function OwnersOnly() {
  return (
    <EmptyState
      icon={Lock}
      title="For owners only"
      message="This belongs to a business that you do not own."
      action={{ label: 'Go back', onPress: goBack }}
    />
  );
}
