import type { ImportProgress } from '@focus/client';
import { useRef, useState } from 'react';

/** Follows long work. `percent` is undefined until the work reports, and again once it has ended. */
export function useProgress() {
  const [percent, setPercent] = useState<number>();
  const controller = useRef<AbortController>(undefined);

  async function track<Result>(work: (progress: Required<ImportProgress>) => Promise<Result>) {
    controller.current = new AbortController();
    try {
      return await work({
        signal: controller.current.signal,
        onProgress: (fraction) => setPercent(Math.floor(fraction * 100)),
      });
    } finally {
      setPercent(undefined);
    }
  }

  return { percent, track, stop: () => controller.current?.abort() };
}
