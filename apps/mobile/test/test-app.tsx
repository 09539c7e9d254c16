import path from 'node:path';

import { createTestAdapters, signInAs } from '@focus/client/test/test-device';
import { anEmail } from '@focus/server/test/addresses';
import { render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { launch } from '../src/launch';
import { AppProvider } from '../src/shell/app-provider';
import { accountStandIns } from './accounts/stand-ins';
import { billingStandIns } from './billing/stand-ins';
import { importStandIns } from './imports/stand-ins';
import { timerStandIns } from './timer/stand-ins';
import { triggerStandIns } from './triggers/stand-ins';
import { widgetStandIns } from './widget/stand-ins';
import { launchedApps, server, world } from './world';

const BRITISH = {
  tag: 'en-GB',
  decimalMark: '.',
  firstWeekday: 1,
  uses24Hours: true,
  currency: 'EUR',
  country: 'IE',
};
export const GERMAN = { ...BRITISH, tag: 'de-DE', decimalMark: ',', country: 'DE' };

const routes = getMockContext(path.join(__dirname, '../src/app'));

/** Starts the app's process on a new phone, with no screen yet. */
export async function launchApp(overrides = {}) {
  const deviceAdapters = createTestAdapters(server);
  const sharedFiles = [];

  const app = launch({
    device: deviceAdapters,
    openDatabase: async () => deviceAdapters.database,
    locale: BRITISH,
    shareFile: async (file) => void sharedFiles.push(file),
    watchNetwork: () => () => {},
    accounts: accountStandIns(),
    billing: billingStandIns(),
    imports: importStandIns(),
    timer: timerStandIns(),
    triggers: triggerStandIns(),
    widget: widgetStandIns(),
    ...overrides,
  });
  launchedApps.add(app);

  const device = await app.opening;
  world.devices.add(device);
  return { ...app, device, sharedFiles };
}

/** The same, signed in. Arrange data through `app.device`, and then `show` it. */
export async function aSignedInApp({ email = anEmail(), ...overrides } = {}) {
  const app = await launchApp(overrides);
  await signInAs(app.device, server, email);
  return app;
}

/** Shows the real routes. `renderRouter` would turn on fake timers, which real sockets cannot use. */
export function show(app, url = '/') {
  return render(
    <AppProvider app={app}>
      <ExpoRoot context={routes} location={url} />
    </AppProvider>,
  );
}
