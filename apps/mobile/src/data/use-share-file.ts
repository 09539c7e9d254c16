import type { Device } from '@focus/client';

import type { FileToShare } from '../platform/share-file-types';
import { useAdapters } from './app-context';
import { useBusyAction } from './use-action';

/** A busy action that makes a file, and hands it to the share sheet. */
export function useShareFile<Args extends unknown[]>(
  makeFile: (device: Device, ...args: Args) => Promise<FileToShare>,
) {
  const { shareFile } = useAdapters();

  return useBusyAction(async (device, ...args: Args) => shareFile(await makeFile(device, ...args)));
}
