import { expect, test } from 'vitest';

import { readGenerated } from './expo.mts';

test("the iOS app may use its server's passkeys", () => {
  const entitlements = readGenerated('ios/FocusTimerInvoicing/FocusTimerInvoicing.entitlements');

  expect(entitlements).toContain('<string>webcredentials:focus.example</string>');
});
