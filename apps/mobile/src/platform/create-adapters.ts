import { randomUUID } from 'expo-crypto';
import { modelName, osName } from 'expo-device';
import { addNetworkStateListener } from 'expo-network';

import { createAccountAdapters } from './accounts/create';
import type { Adapters } from './adapters';
import { createBillingAdapters } from './billing/create';
import { openDatabase } from './database';
import { createErrorReporter } from './error-reporter';
import { createImportAdapters } from './imports/create';
import { readLocale, readTimeZone } from './locale';
import { shareFile } from './share-file';
import { createTimerAdapters } from './timer/create';
import { tokenStore } from './token-store';
import { createTriggerAdapters } from './triggers/create';
import { createWidgetAdapters } from './widget/create';

/** The real ones, for the platform that this bundle was made for. */
export function createAdapters({ apiUrl }: { apiUrl: string }): Adapters {
  return {
    device: {
      apiUrl,
      clock: Date,
      newId: randomUUID,
      fetch: (url, init) => fetch(url, init),
      openSocket: (url) => new WebSocket(url),
      tokenStore,
      describeDevice: () => ({
        name: modelName ?? osName ?? 'Unknown device',
        timeZone: readTimeZone(),
      }),
      reportError: createErrorReporter(),
    },
    openDatabase,
    locale: readLocale(),
    shareFile,
    watchNetwork(onConnected) {
      const subscription = addNetworkStateListener(({ isConnected }) => {
        if (isConnected) onConnected();
      });
      return () => subscription.remove();
    },

    accounts: createAccountAdapters(),
    billing: createBillingAdapters(),
    imports: createImportAdapters(),
    timer: createTimerAdapters(),
    triggers: createTriggerAdapters(),
    widget: createWidgetAdapters(),
  };
}
