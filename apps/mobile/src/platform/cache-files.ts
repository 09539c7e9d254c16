import { Directory, File, Paths } from 'expo-file-system';

/** Holds every document that the app writes for the share sheet or a viewer. */
export const documentCache = () => new Directory(Paths.cache, 'documents');

/** Resolves to the file's URI. */
export async function writeCacheFile(name: string, content: string | Uint8Array): Promise<string> {
  const file = new File(documentCache(), name);
  file.create({ intermediates: true, overwrite: true });
  await file.write(content);
  return file.uri;
}
