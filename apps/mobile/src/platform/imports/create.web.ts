import { getDocumentAsync } from 'expo-document-picker';

import type { ImportAdapters } from './types';

export function createImportAdapters(): ImportAdapters {
  return {
    async pickFile() {
      // By default the picker reads the whole file before its size can be checked.
      const { assets } = await getDocumentAsync({ base64: false });
      const [asset] = assets ?? [];
      if (!asset?.file) return null;

      const { file, uri } = asset;
      return {
        name: file.name,
        sizeBytes: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
        release: () => URL.revokeObjectURL(uri),
      };
    },
  };
}
