import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { ImportAdapters } from './types';

export function createImportAdapters(): ImportAdapters {
  return {
    async pickFile() {
      // Every type is offered, since Android's providers disagree on the type of a CSV.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
      const [asset] = assets ?? [];
      if (!asset) return null;

      const copy = new File(asset.uri);
      return {
        name: asset.name,
        sizeBytes: copy.size,
        readBytes: () => copy.bytes(),
        release: () => copy.delete(),
      };
    },
  };
}
