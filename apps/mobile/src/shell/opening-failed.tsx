import { InputError } from '@focus/domain';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';

import { EmptyState } from '../ui/empty-state';
import { FullPage } from '../ui/full-page';

export function OpeningFailed({ error }: { error: unknown }) {
  useEffect(hideSplashScreen, []);
  const advice = `Nothing was deleted. Check that the device has free space, then open the app again.\n\n${String(error)}`;

  return (
    <FullPage>
      <EmptyState
        icon={TriangleAlert}
        title="Your data could not be opened"
        message={error instanceof InputError ? error.message : advice}
      />
    </FullPage>
  );
}
