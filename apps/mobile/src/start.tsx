import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ComponentType } from 'react';

import { launch } from './launch';
import type { Adapters } from './platform/adapters';
import { AppProvider } from './shell/app-provider';

/** Each entry point calls this once, at module scope, with its adapters and any controls of its own. */
export function start(adapters: Adapters, Overlay?: ComponentType): void {
  const app = launch(adapters);
  const routes = require.context('./app');

  registerRootComponent(function App() {
    return (
      <AppProvider app={app}>
        <ExpoRoot context={routes} />
        {Overlay && <Overlay />}
      </AppProvider>
    );
  });
}
