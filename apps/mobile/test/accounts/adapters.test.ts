import { RAYGUN_KEY, startTestRaygun } from '@focus/server/test/http/test-raygun';
import { NativeModules, Platform } from 'react-native';

import { createErrorReporter } from '../../src/platform/error-reporter';

describe("the phone's passkeys", () => {
  // The library takes hold of its native module as it loads.
  NativeModules.Passkey = { get: jest.fn() };
  const { findAuthenticator } = jest.requireActual('../../src/platform/accounts/authenticator');

  const runOn = (versions) =>
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(Platform.select(versions));
  const prove = () => findAuthenticator().prove({ challenge: 'YQ', rpId: 'focus.example' });

  beforeEach(() => void runOn({ ios: '18.0', android: 35 }));

  test("the system's answer is passed on", async () => {
    const proof = { id: 'Yg', response: { signature: 'Yw' } };
    NativeModules.Passkey.get.mockResolvedValue(
      Platform.select({ ios: proof, android: JSON.stringify(proof) }),
    );

    expect(await prove()).toEqual(proof);
  });

  test('cancelling is no error', async () => {
    NativeModules.Passkey.get.mockRejectedValue({ code: 'UserCancelled' });

    expect(await prove()).toBeNull();
  });

  test('having no passkey is explained', async () => {
    NativeModules.Passkey.get.mockRejectedValue({ code: 'NoCredentials' });

    await expect(prove()).rejects.toThrow('This phone has no passkey');
  });

  test('a system that is too old has none', () => {
    runOn({ ios: '14.8', android: 27 });

    expect(findAuthenticator()).toBeNull();
  });
});

describe('crash reports', () => {
  let raygun;
  const endApp = jest.fn();

  beforeEach(async () => {
    raygun = await startTestRaygun();
    process.env.EXPO_PUBLIC_RAYGUN_URL = raygun.url;
    process.env.EXPO_PUBLIC_RAYGUN_API_KEY = RAYGUN_KEY;
    globalThis.HermesInternal = {};
    ErrorUtils.setGlobalHandler(endApp);
  });
  afterEach(() => raygun.close());

  /** Resolves when React Native's own handler gets the error. */
  const crash = (error) =>
    new Promise((resolve) => {
      endApp.mockImplementation(resolve);
      ErrorUtils.getGlobalHandler()(error, true);
    });

  test('a crash is reported before the app ends', async () => {
    createErrorReporter();

    await crash(new RangeError());

    expect(raygun.reports[0].details.error).toMatchObject({
      className: 'RangeError',
      stackTrace: expect.arrayContaining([expect.objectContaining({ fileName: __filename })]),
    });
  });

  test('a report holds no health value', async () => {
    createErrorReporter();

    await crash(Object.assign(new Error('Bad record: 5200 steps'), { sample: '5200 steps' }));

    expect(JSON.stringify(raygun.reports[0])).not.toContain('steps');
  });

  test('the same fault is reported once', async () => {
    createErrorReporter();
    const error = new Error();

    await crash(error);
    await crash(error);

    expect(raygun.reports).toHaveLength(1);
  });

  test('without a key nothing is sent', async () => {
    delete process.env.EXPO_PUBLIC_RAYGUN_API_KEY;
    createErrorReporter();

    await crash(new Error());

    expect(raygun.reports).toEqual([]);
  });
});
