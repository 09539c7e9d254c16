import { stopTimer, timerCard } from '@focus/client';
import { router, useLocalSearchParams } from 'expo-router';
import Timer from 'lucide-react-native/icons/timer';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import { useDevice } from '../../data/app-context';
import { useAction } from '../../data/use-action';
import { useQuery } from '../../data/use-query';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { CardPickerSheet } from '../boards/card-picker-sheet';
import { CurrentTimer } from './current-timer';
import { ReadyTimer } from './ready-timer';
import { useCurrentTimer } from './use-timer';

/** The current timer or, with `cardId`, one that is ready to start on that card. */
export function TimerScreen() {
  const params = useLocalSearchParams<{ cardId?: string; stop?: string }>();
  const timer = useCurrentTimer();
  const lastCardId = useStore(useDevice().timer.view, (view) => view?.log.run.cardId);
  const cardId = params.cardId ?? lastCardId ?? '';
  const card = useQuery(timerCard(cardId));
  useStopLink(params.stop);

  if (timer?.log.run.cardId === cardId) return <CurrentTimer timer={timer} />;
  if (card === undefined) return <Screen title="Timer" />;
  if (card && !card.deletedAt) return <ReadyTimer card={card} />;
  return <NoCard title={params.cardId ? 'That card is gone' : 'No timer is running'} />;
}

/** The Live Activity's Stop is a link. It names its run, so that no other link can stop a timer. */
function useStopLink(runId: string | undefined): void {
  const device = useDevice();
  const stop = useAction(stopTimer);
  const stopRun = useEffectEvent(() => void stop());

  useEffect(() => {
    if (runId && runId === device.timer.view.getState()?.log.run.id) stopRun();
  }, [device, runId]);
}

function NoCard({ title }: { title: string }) {
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <Screen title="Timer">
      <EmptyState
        icon={Timer}
        title={title}
        message="Choose a card to focus on. Its time goes on your timesheet."
        action={{ label: 'Choose a card', onPress: () => setIsChoosing(true) }}
      />
      {isChoosing && (
        <CardPickerSheet
          onChoose={(card) => router.setParams({ cardId: card.id })}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Screen>
  );
}
