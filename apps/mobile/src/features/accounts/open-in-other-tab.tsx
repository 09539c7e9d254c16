import AppWindow from 'lucide-react-native/icons/app-window';
import { useEffect, useState } from 'react';

import type { Adapters } from '../../platform/adapters';
import { EmptyState } from '../../ui/empty-state';
import { FullPage } from '../../ui/full-page';

/** Shows nothing unless the database is waiting for another tab. */
export function OpenInOtherTab({ adapters }: { adapters: Adapters }) {
  const { otherTab } = adapters.accounts;
  const { reportError } = adapters.device;
  const [isWaiting, setIsWaiting] = useState(false);

  useEffect(() => {
    otherTab?.hasDatabase().then(setIsWaiting, reportError);
  }, [otherTab, reportError]);

  if (!otherTab || !isWaiting) return null;

  return (
    <FullPage>
      <EmptyState
        icon={AppWindow}
        title="Open in another tab"
        message="The app works in one tab or window at a time. Your saved work and a running timer come along."
        action={{ label: 'Use here', onPress: otherTab.askToLetGo }}
      />
    </FullPage>
  );
}
