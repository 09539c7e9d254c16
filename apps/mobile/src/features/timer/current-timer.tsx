import { controlTimer, profile, type TimerView } from '@focus/client';
import {
  formatDuration,
  nameCoTimers,
  timerFaceOf,
  type Run,
  type RunLog,
  type TimerControl,
} from '@focus/domain';
import { StyleSheet } from 'react-native';

import { useAction } from '../../data/use-action';
import { useQuery } from '../../data/use-query';
import { Avatars } from '../../ui/avatar';
import { goBack } from '../../ui/go-back';
import { HStack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Dial, DialReading } from './dial';
import { NotificationBanner } from './notification-banner';
import { TimerControls } from './timer-controls';
import { TimerFrame } from './timer-frame';
import { useCoTimers } from './use-card-timing';
import { useTickingFace } from './use-timer';

export function CurrentTimer({ timer: { log, state } }: { timer: TimerView }) {
  const act = useAction(controlTimer);
  const face = timerFaceOf(log.run, state);

  async function press(control: TimerControl) {
    if ((await act(control)) && control === 'stop') goBack();
  }

  return (
    <TimerFrame
      cardId={log.run.cardId}
      task={log.run.task}
      dial={
        <Dial face={face}>
          <TickingReading log={log} />
        </Dial>
      }
      footer={<TimerControls controls={face.controls} onPress={press} />}
    >
      <Company run={log.run} isBreak={face.isBreak} />
      <NotificationBanner
        whenOff="Notifications are off. The timer keeps counting, but cannot tell you when time is up."
        whenInexact="Without alarms, the end of a focus may sound late."
      />
    </TimerFrame>
  );
}

function TickingReading({ log }: { log: RunLog }) {
  return <DialReading face={useTickingFace(log)} />;
}

/** Who else is on the card and, in the break, what the focus has logged. */
function Company({ run, isBreak }: { run: Run; isBreak: boolean }) {
  const me = useQuery(profile());
  const others = useCoTimers(run.cardId);
  const hasCompany = others.length > 0;
  if (!me || (!isBreak && !hasCompany)) return null;

  const doing = isBreak ? `${formatDuration(run.focusSec)} logged` : 'Timing';
  return (
    <HStack gap="sm" style={styles.company}>
      {hasCompany && <Avatars people={[{ ...me, userId: me.id }, ...others]} />}
      <Text variant="callout" color="textSecondary" numberOfLines={2}>
        {hasCompany ? `${doing} with ${nameCoTimers(others)}` : doing}
      </Text>
    </HStack>
  );
}

const styles = StyleSheet.create({ company: { justifyContent: 'center' } });
