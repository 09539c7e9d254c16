import { expect, test, vi } from 'vitest';

import { planImport, readImportText } from '../../src/index.ts';
import { aTogglReport } from './import-files.ts';

const UTC = { timeZone: 'UTC' };
const LONG_REPORT = aTogglReport(Array(20_000).fill({}));

const aFile = (bytes, sizeBytes = bytes.length) => ({
  name: 'export.csv',
  sizeBytes,
  readBytes: vi.fn(async () => bytes),
  release: vi.fn(),
});

test('a file past 25 MB is refused without being read', async () => {
  const file = aFile(Buffer.from(''), 25_000_001);

  await expect(readImportText(file)).rejects.toThrow(/larger than 25 MB/);
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('a file in another encoding gets a message, not garbled names', async () => {
  const file = aFile(Buffer.from('Müller', 'latin1'));

  await expect(readImportText(file)).rejects.toThrow(/CSV UTF-8/);
});

test('the picker’s copy is removed once it has been read', async () => {
  const file = aFile(Buffer.from('Müller'));

  await readImportText(file);

  expect(file.release).toHaveBeenCalledOnce();
});

test('reading a long file leaves room for a tap that stops it', async () => {
  const stop = new AbortController();
  setTimeout(() => stop.abort());

  expect(await planImport(LONG_REPORT, UTC, { signal: stop.signal })).toBeNull();
});
