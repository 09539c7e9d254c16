import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';

import { EmptyState } from '../ui/empty-state';
import { FullPage } from '../ui/full-page';

export function NotFoundScreen() {
  return (
    <FullPage>
      <EmptyState
        icon={Compass}
        title="Nothing here"
        message="This link does not lead to a page of the app."
        action={{ label: 'Go to Boards', onPress: () => router.replace('/') }}
      />
    </FullPage>
  );
}
