import { joinTimer, startStopwatch, type CoTimer } from '@focus/client';
import { formatTimerDigits, nameCoTimers, planJoining, SECOND_MS } from '@focus/domain';
import Clock from 'lucide-react-native/icons/clock';
import Play from 'lucide-react-native/icons/play';
import Timer from 'lucide-react-native/icons/timer';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';

import { useNow } from '../../data/use-now';
import { Button, IconButton } from '../../ui/button';
import { HStack, VStack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { makeStyles } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { useCardTiming, useCoTimers } from './use-card-timing';
import { openTimer, useStartFocus, useStartTimer } from './use-start-focus';

/** The footer of a card's screen. */
export function CardFocusActions({ card }: { card: { id: string } }) {
  const { isMine } = useCardTiming(card.id);
  const coTimers = useCoTimers(card.id);

  if (isMine) return <Button label="Open timer" icon={Timer} onPress={openTimer} />;
  if (coTimers.length > 0) return <ActionsWithTeammates cardId={card.id} coTimers={coTimers} />;
  return <StartButtons cardId={card.id} canJoin={false} />;
}

function ActionsWithTeammates({ cardId, coTimers }: { cardId: string; coTimers: CoTimer[] }) {
  const styles = useStyles();
  const joining = planJoining(coTimers, useNow(SECOND_MS));

  return (
    <VStack gap="sm">
      <HStack gap="sm" style={styles.status}>
        <View style={styles.dot} />
        <Text variant="meta" color="textSecondary" style={styles.names}>
          <Text variant="meta" weight="semibold">
            {nameCoTimers(coTimers)}
          </Text>
          {coTimers.length > 1 ? ' are' : ' is'} timing this card
        </Text>
        {joining?.mode === 'pomodoro' && (
          <Text variant="meta" weight="semibold" color="accent" tabular>
            {formatTimerDigits(joining.focusSec)} left
          </Text>
        )}
      </HStack>
      <StartButtons cardId={cardId} canJoin={joining !== undefined} />
    </VStack>
  );
}

function StartButtons({ cardId, canJoin }: { cardId: string; canJoin: boolean }) {
  const startFocus = useStartFocus();
  const startTimer = useStartTimer();

  const starting = (start: typeof joinTimer) => async () => {
    if (await startTimer(start, cardId)) openTimer();
  };
  const stopwatch = { label: 'Stopwatch', icon: Clock, onPress: starting(startStopwatch) };

  return (
    <HStack gap="sm" wrap>
      {canJoin ? (
        <>
          <IconButton {...stopwatch} />
          <Button
            label="Join timer"
            variant="soft"
            icon={Users}
            grow
            onPress={starting(joinTimer)}
          />
        </>
      ) : (
        <Button {...stopwatch} variant="neutral" />
      )}
      <Button label="Focus" icon={Play} iconFilled grow onPress={() => startFocus(cardId)} />
    </HStack>
  );
}

const useStyles = makeStyles((colors) => ({
  status: { paddingHorizontal: space.xs },
  dot: { width: 8, height: 8, borderRadius: radius.round, backgroundColor: colors.accent },
  names: { flex: 1 },
}));
