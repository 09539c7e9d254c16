import { controlTimer, startFocus } from '@focus/client';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';

import { useAction } from '../../data/use-action';
import { Icon } from '../../ui/icon';
import { makeStyles } from '../../ui/theme';
import { radius, TOUCH_TARGET } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useStartTimer } from './use-start-focus';
import { useTimerStatusOn } from './use-timer';

const BY_STATUS = {
  running: { verb: 'Pause', control: 'pause' },
  paused: { verb: 'Resume', control: 'resume' },
  finished: { verb: 'Focus on', control: 'nextFocus' },
  stopped: { verb: 'Focus on', control: null },
} as const;

/** One tap starts, pauses or resumes the timer on a card, and leaves the user where they are. */
export function FocusButton({ card }: { card: { id: string; title: string } }) {
  const styles = useStyles();
  const status = useTimerStatusOn(card.id) ?? 'stopped';
  const startTimer = useStartTimer();
  const act = useAction(controlTimer);

  const { verb, control } = BY_STATUS[status];
  const isRunning = status === 'running';

  return (
    <Touchable
      aria-label={`${verb} ${card.title}`}
      onPress={() => (control ? act(control) : startTimer(startFocus, card.id))}
      style={styles.target}
    >
      <View style={[styles.disc, isRunning && styles.running]}>
        <Icon
          glyph={isRunning ? Pause : Play}
          color={isRunning ? 'onAccent' : 'accent'}
          size={15}
          filled
        />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET, padding: 4 },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accentSoft,
  },
  running: { backgroundColor: colors.accent },
}));
