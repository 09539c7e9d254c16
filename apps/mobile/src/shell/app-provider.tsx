import type { Device } from '@focus/client';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ReactNode } from 'react';

import { AppContext, type LaunchedApp } from '../data/app-context';
import { createQueryCache, followDevice } from '../data/query-cache';
import { clearFilesOnSignOut } from '../features/accounts/clear-files-on-sign-out';
import { OpenInOtherTab } from '../features/accounts/open-in-other-tab';
import { OpeningFailed } from './opening-failed';

/** Renders its children once the device's database is open. Until then the splash screen stays. */
export function AppProvider({ app, children }: { app: LaunchedApp; children: ReactNode }) {
  const [device, setDevice] = useState<Device>();
  const [failure, setFailure] = useState<{ error: unknown }>();
  const [cache] = useState(createQueryCache);
  const context = useMemo(() => device && { adapters: app.adapters, device }, [app, device]);

  useEffect(() => {
    app.opening.then(setDevice, (error: unknown) => setFailure({ error }));
  }, [app]);

  useEffect(() => device && followDevice(cache, device), [cache, device]);
  useEffect(() => device && clearFilesOnSignOut(device, app.adapters.accounts), [app, device]);

  if (failure) return <OpeningFailed error={failure.error} />;
  if (!context) return <OpenInOtherTab adapters={app.adapters} />;

  return (
    <AppContext value={context}>
      <QueryClientProvider client={cache}>{children}</QueryClientProvider>
    </AppContext>
  );
}
