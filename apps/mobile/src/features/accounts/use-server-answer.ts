import type { Device } from '@focus/client';
import { useQuery } from '@tanstack/react-query';

import { useDevice, useIsOffline } from '../../data/app-context';

/** What only the server knows. It is asked when the screen opens, and when the connection returns. */
export function useServerAnswer<Answer>(name: string, ask: (device: Device) => Promise<Answer>) {
  const device = useDevice();
  const isOffline = useIsOffline();

  const { data, isError, refetch } = useQuery({
    queryKey: [name],
    queryFn: () => ask(device),
    enabled: !isOffline,
    staleTime: 0,
    gcTime: 0,
    throwOnError: false,
  });

  return {
    answer: data,
    isUnavailable: data === undefined && (isOffline || isError),
    askAgain: () => void refetch(),
  };
}
