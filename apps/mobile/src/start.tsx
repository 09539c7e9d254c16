import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';

import { launch } from './launch';
import type { Adapters } from './platform/adapters';
import { AppProvider } from './shell/app-provider';

/** Each entry point calls this once, at module scope, with its adapters. */
export function start(adapters: Adapters): void {
  const app = launch(adapters);
  const routes = require.context('./app');

  registerRootComponent(function App() {
    return (
      <AppProvider app={app}>
        <ExpoRoot context={routes} />
      </AppProvider>
    );
  });
}
