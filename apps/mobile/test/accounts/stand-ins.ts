import { createTestAuthenticator } from '@focus/server/test/accounts/test-authenticator';

export const accountStandIns = (overrides = {}) => ({
  authenticator: createTestAuthenticator(),
  clearCachedFiles: jest.fn(),
  otherTab: null,
  ...overrides,
});
