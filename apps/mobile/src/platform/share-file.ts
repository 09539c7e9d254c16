import { shareAsync } from 'expo-sharing';

import { writeCacheFile } from './cache-files';
import type { ShareFile } from './share-file-types';

export const shareFile: ShareFile = async ({ name, mimeType, content }) => {
  await shareAsync(await writeCacheFile(name, content), { mimeType, dialogTitle: name });
};
