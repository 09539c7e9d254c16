import { startFocus, startStopwatch, timerSettings, type TimerCard } from '@focus/client';
import { planPomodoro, startingFaceOf, STOPWATCH_PLAN, type Run } from '@focus/domain';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';

import { useQuery } from '../../data/use-query';
import { Button } from '../../ui/button';
import { Segmented } from '../../ui/segmented';
import { Dial, DialReading } from './dial';
import { TimerFrame } from './timer-frame';
import { useStartTimer } from './use-start-focus';

const MODES = [
  { value: 'pomodoro', label: 'Pomodoro' },
  { value: 'stopwatch', label: 'Stopwatch' },
] as const;

/** The timer on a card, waiting for the tap that starts it. */
export function ReadyTimer({ card }: { card: TimerCard }) {
  const settings = useQuery(timerSettings());
  const [mode, setMode] = useState<Run['mode']>('pomodoro');
  const startTimer = useStartTimer();
  if (!settings) return null;

  const { plan, start, label } =
    mode === 'pomodoro'
      ? { plan: planPomodoro(settings, 1), start: startFocus, label: 'Start focus' }
      : { plan: STOPWATCH_PLAN, start: startStopwatch, label: 'Start stopwatch' };
  const face = startingFaceOf(plan);

  return (
    <TimerFrame
      cardId={card.id}
      task={card.title}
      dial={
        <Dial face={face}>
          <DialReading face={face} />
        </Dial>
      }
      footer={
        <>
          <Segmented label="Kind of timer" options={MODES} value={mode} onChange={setMode} />
          <Button label={label} icon={Play} iconFilled onPress={() => startTimer(start, card.id)} />
        </>
      }
    />
  );
}
