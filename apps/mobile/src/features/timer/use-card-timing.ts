import { coTimers, type CoTimer } from '@focus/client';
import { isActive, isStillTiming } from '@focus/domain';

import { useDevice } from '../../data/app-context';
import { useQuery } from '../../data/use-query';
import { useTimerStatusOn } from './use-timer';

/** The other people who are timing the card now. */
export function useCoTimers(cardId: string): CoTimer[] {
  const device = useDevice();
  const everywhere = useQuery(coTimers()) ?? [];
  return everywhere.filter(
    (timing) => timing.cardId === cardId && isStillTiming(timing, device.now()),
  );
}

/** Whether the person's own timer is on the card, and how many are timing it, them included. */
export function useCardTiming(cardId: string): { isMine: boolean; count: number } {
  const status = useTimerStatusOn(cardId);
  const isMine = status !== undefined && isActive({ status });
  return { isMine, count: useCoTimers(cardId).length + Number(status === 'running') };
}
