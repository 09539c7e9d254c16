import { useEffect, useEffectEvent, useState } from 'react';

const SAVE_AFTER_MS = 800;

/**
 * Text that saves as it is typed: after a pause, on leaving the field and on leaving the screen.
 * While someone is typing, a live update to the stored value does not touch their text.
 * Spread the result over a `TextField`.
 */
export function useSavedText({
  stored,
  problemWith,
  save,
}: {
  stored: string;
  problemWith: (text: string) => string | undefined;
  /** Resolves to whether it was saved, as an action from `useAction` does. */
  save: (text: string) => Promise<boolean>;
}) {
  const [draft, setDraft] = useState<{ text: string; isSaved: boolean }>();
  const error = draft && problemWith(draft.text);

  /** Resolves to whether nothing is left unsaved. */
  async function flush(): Promise<boolean> {
    if (!draft || draft.isSaved) return true;
    if (error !== undefined || !(await save(draft.text))) return false;

    setDraft((latest) => (latest === draft ? { ...draft, isSaved: true } : latest));
    return true;
  }

  const flushLatest = useEffectEvent(() => void flush());
  useEffect(() => () => flushLatest(), []);
  useEffect(() => {
    if (!draft || draft.isSaved) return;
    const timeout = setTimeout(flushLatest, SAVE_AFTER_MS);
    return () => clearTimeout(timeout);
  }, [draft]);

  async function leave() {
    if (await flush()) setDraft((latest) => (latest?.isSaved ? undefined : latest));
  }

  return {
    value: draft?.text ?? stored,
    error,
    onChangeText: (text: string) => setDraft({ text, isSaved: false }),
    onBlur: () => void leave(),
  };
}
