import { readImportText } from '@focus/client';
import { getDocumentAsync } from 'expo-document-picker';

import { createImportAdapters } from '../../src/platform/imports/create';

const mockCache = new Map();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({
    size: mockCache.get(uri).length,
    bytes: async () => mockCache.get(uri),
    delete: () => mockCache.delete(uri),
  })),
}));

/** Android's providers need not give a size. */
function pickFileWith(text: string) {
  const asset = { name: 'toggl.csv', uri: 'file:///cache/DocumentPicker/1.csv', lastModified: 0 };
  mockCache.set(asset.uri, Buffer.from(text));
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  return createImportAdapters().pickFile();
}

test('a picked file has its own name, and the size of its copy', async () => {
  expect(await pickFileWith('Müller')).toMatchObject({ name: 'toggl.csv', sizeBytes: 7 });
});

test('reading a picked file gives its text, and leaves no copy in the cache', async () => {
  expect(await readImportText(await pickFileWith('Müller'))).toBe('Müller');
  expect(mockCache.size).toBe(0);
});

test('closing the picker picks nothing', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await createImportAdapters().pickFile()).toBeNull();
});
