import { Directory, File, Paths } from 'expo-file-system';

/** Holds every document that the app writes for the share sheet or a viewer. */
const DOCUMENTS = 'documents';

/** Where Expo's modules put their copies of the files and pictures that the user chose. */
const CHOSEN_FILES = ['DocumentPicker', 'ImagePicker', 'ImageManipulator'];

/** Resolves to the file's URI. */
export async function writeCacheFile(name: string, content: string | Uint8Array): Promise<string> {
  const file = new File(Paths.cache, DOCUMENTS, name);
  file.create({ intermediates: true, overwrite: true });
  await file.write(content);
  return file.uri;
}

export function clearCachedFiles(): void {
  for (const name of [DOCUMENTS, ...CHOSEN_FILES]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
