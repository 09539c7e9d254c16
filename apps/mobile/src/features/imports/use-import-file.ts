import { planImport, readImportText, type ImportPlan } from '@focus/client';
import type { TimeExportOptions } from '@focus/domain';
import { useState } from 'react';

import { useAdapters, useDevice } from '../../data/app-context';
import { explainFailure } from '../../data/use-action';
import { useTimeZone } from '../../data/use-now';
import { useProgress } from './use-progress';

export interface OpenFile {
  name: string;
  text: string;
  options: TimeExportOptions;
  plan: ImportPlan;
}

/** The picked file and what it holds. It is read again whenever an option changes. */
export function useImportFile() {
  const device = useDevice();
  const { pickFile } = useAdapters().imports;
  const timeZone = useTimeZone();
  const reading = useProgress();
  const [file, setFile] = useState<OpenFile>();
  const [failure, setFailure] = useState<string>();

  async function read({ name, text, options }: Omit<OpenFile, 'plan'>) {
    setFailure(undefined);
    const plan = await reading.track((progress) => planImport(text, options, progress));
    if (plan) setFile({ name, text, options, plan });
  }

  async function pick() {
    const picked = await pickFile();
    if (!picked) return;
    await read({ name: picked.name, text: await readImportText(picked), options: { timeZone } });
  }

  const showFailure = (error: unknown) => setFailure(explainFailure(device, error));

  return {
    file,
    failure,
    reading,
    pick: () => pick().catch(showFailure),
    setOptions: (options: Partial<TimeExportOptions>) =>
      file && read({ ...file, options: { ...file.options, ...options } }).catch(showFailure),
    close: () => {
      setFile(undefined);
      setFailure(undefined);
    },
  };
}

export type ImportFile = ReturnType<typeof useImportFile>;
