import { EntryForm, typedTimesOf, type EntryFields, type Session } from '@focus/domain';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';

import { useAdapters } from '../../data/app-context';
import { useTimeZone } from '../../data/use-now';

export type EntryFormState = ReturnType<typeof useEntryForm>;

/** Fields that the user has not touched follow the stored entry, so saving undoes nobody's edit. */
export function useEntryForm(entry: EntryFields & Pick<Session, 'userId'>) {
  const { userId, projectId, boardId, cardId, task, note, isBillable, start, durationSec } = entry;
  const uses24Hours = useAdapters().locale.uses24Hours ?? true;
  const clock = { timeZone: useTimeZone(), uses24Hours, start };
  const times = typedTimesOf(durationSec, clock);

  const form = useForm({
    resolver: standardSchemaResolver(EntryForm),
    values: { userId, projectId, boardId, cardId, task, note, isBillable, ...times },
    resetOptions: { keepDirtyValues: true },
  });

  return { form, clock };
}

/** For a value that follows from what the user did to another field. */
export const AS_IF_TYPED = { shouldDirty: true, shouldValidate: true };
