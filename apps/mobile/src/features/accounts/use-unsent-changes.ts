import { changeCount } from '@focus/client';

import { useQuery } from '../../data/use-query';

/** Such as "3 unsent changes". Undefined when the server has them all. */
export function useUnsentChanges(): string | undefined {
  const count = useQuery(changeCount('unsent'));
  if (!count) return undefined;
  return count === 1 ? '1 unsent change' : `${count} unsent changes`;
}
