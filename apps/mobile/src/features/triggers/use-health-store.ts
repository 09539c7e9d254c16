import { healthStatus, withPrivateErrors, type HealthStore } from '@focus/client';

import { useAdapters } from '../../data/app-context';
import { useQuery } from '../../data/use-query';

/** Null in a browser, and on a phone whose store is not installed. */
export function useHealthStore(): HealthStore | null {
  const { health } = useAdapters().triggers;
  const hasStore = useQuery(healthStatus())?.hasStore;

  return health && hasStore ? withPrivateErrors(health) : null;
}
