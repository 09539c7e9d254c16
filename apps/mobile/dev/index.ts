import '@expo/metro-runtime';

import { createElement } from 'react';

import { createAdapters } from '../src/platform/create-adapters';
import { start } from '../src/start';
import { findDevApiUrl } from './api-url';
import { FakeHealthControls } from './fake-health-controls';
import { createFakeHealthStore } from './fake-health-store';

const adapters = createAdapters({ apiUrl: findDevApiUrl() });

// A phone keeps its real health store unless it is asked not to. A browser has none.
if (adapters.triggers.health && process.env.EXPO_PUBLIC_DEV_FAKE_HEALTH !== '1') {
  start(adapters);
} else {
  const health = createFakeHealthStore();
  start({ ...adapters, triggers: { ...adapters.triggers, health } }, () =>
    createElement(FakeHealthControls, { store: health }),
  );
}
