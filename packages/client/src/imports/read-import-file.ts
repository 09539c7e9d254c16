import {
  InputError,
  looksLikeJson,
  planTimeImport,
  readTimeExportInSteps,
  readTrelloBoardInSteps,
  type Steps,
  type TimeExportOptions,
  type TimePlan,
  type TrelloExport,
} from '@focus/domain';

export const MAX_IMPORT_FILE_MB = 25;

/** How long reading may hold the thread before the screen gets its turn. */
const SLICE_MS = 12;

/** A file that the user has picked, and that has not been read yet. */
export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
  /** Removes the copy that the picker made. */
  release: () => void;
}

export type ImportPlan = TimePlan | TrelloExport;

export interface ImportProgress {
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export async function readImportText(file: PickedFile): Promise<string> {
  if (file.sizeBytes > MAX_IMPORT_FILE_MB * 1_000_000) {
    file.release();
    throw new InputError(
      `This file is larger than ${MAX_IMPORT_FILE_MB} MB. Export a shorter period at a time.`,
    );
  }

  const bytes = await file.readBytes().finally(file.release);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new InputError(
      'This file is not UTF-8 text. Export it as CSV, or save it from your spreadsheet as “CSV UTF-8”.',
      { cause },
    );
  }
}

/** Finds what a file holds, by its content, and writes nothing. Resolves to null if aborted. */
export async function planImport(
  text: string,
  options: TimeExportOptions,
  progress: ImportProgress = {},
): Promise<ImportPlan | null> {
  if (looksLikeJson(text)) return inSlices(readTrelloBoardInSteps(text, options), progress);

  const found = await inSlices(readTimeExportInSteps(text, options), progress);
  return found && inSlices(planTimeImport(found), { signal: progress.signal });
}

async function inSlices<Result>(steps: Steps<Result>, { onProgress, signal }: ImportProgress) {
  while (!signal?.aborted) {
    const sliceEnd = performance.now() + SLICE_MS;
    let step = steps.next();
    while (!step.done && performance.now() < sliceEnd) step = steps.next();
    if (step.done) return step.value;

    onProgress?.(step.value);
    await new Promise((resume) => setTimeout(resume));
  }
  return null;
}
