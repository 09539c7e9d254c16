import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { pickLogo } from '../../src/platform/billing/pick-logo';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: 'png' },
}));

/** The user picks a square picture whose PNG takes this many base64 characters a pixel. */
function pickPicture(charactersPerPixel: number) {
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///logo.heic', width: 4000, height: 4000 }],
  });
  ImageManipulator.manipulate.mockImplementation((_uri, { maxWidth, maxHeight }) => ({
    release() {},
    renderAsync: async () => ({
      release() {},
      saveAsync: async () => ({ base64: 'A'.repeat(maxWidth * maxHeight * charactersPerPixel) }),
    }),
  }));
}

test('a plain logo is kept at 800 pixels', async () => {
  pickPicture(0.001);

  expect(await pickLogo()).toBe(`data:image/png;base64,${'A'.repeat(640)}`);
});

test('a detailed picture is made smaller until it fits', async () => {
  pickPicture(4);

  expect(await pickLogo()).toHaveLength(360_022);
});

test('a picture that never fits gets a message', async () => {
  pickPicture(13);

  await expect(pickLogo()).rejects.toThrow('too detailed');
});

test('cancelling picks nothing', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickLogo()).toBeNull();
});
