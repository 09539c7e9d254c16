import { fetchAccountAccess, type Device } from '@focus/client';
import type { AccountAccess } from '@focus/domain';
import { useQueryClient } from '@tanstack/react-query';

import { useBusyAction } from '../../data/use-action';
import { useServerAnswer } from './use-server-answer';

const NAME = 'accountAccess';

export const useAccountAccess = () => useServerAnswer(NAME, fetchAccountAccess);

/** Runs an action on the devices or passkeys, and shows the lists that it resolves to. */
export function useAccessAction<Target>(
  action: (device: Device, target: Target) => Promise<AccountAccess>,
) {
  const cache = useQueryClient();
  return useBusyAction(async (device, target: Target) => {
    cache.setQueryData([NAME], await action(device, target));
  });
}
