import { changeCount } from '@focus/client';
import { counted } from '@focus/domain';

import { useQuery } from '../../data/use-query';

/** Such as "3 unsent changes". Undefined when the server has them all. */
export function useUnsentChanges(): string | undefined {
  const count = useQuery(changeCount('unsent'));
  return count ? counted(count, 'unsent change') : undefined;
}
