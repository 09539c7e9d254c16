import type { PickedFile } from '@focus/client';

export interface ImportAdapters {
  /** Opens the system's file picker. Resolves to null if the user picks nothing. */
  pickFile: () => Promise<PickedFile | null>;
}
