import { controlTimer } from '@focus/client';
import { timerFaceOf, type RunLog } from '@focus/domain';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAction } from '../../data/use-action';
import { HStack } from '../../ui/layout';
import { Ring } from '../../ui/ring';
import { Text } from '../../ui/text';
import { palettes, radius, READABLE_WIDTH, space } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { tintOf } from './dial';
import { CONTROL_GLYPHS } from './timer-controls';
import { openTimer } from './use-start-focus';
import { useCurrentTimer, useTickingFace } from './use-timer';

/** The bar is dark in both schemes. */
const colors = palettes.dark;
const HEIGHT = 48;

const NEXT_FOCUS = { label: 'Start next focus', control: 'nextFocus' } as const;
const BY_STATUS = {
  running: { label: 'Pause timer', control: 'pause' },
  paused: { label: 'Resume timer', control: 'resume' },
  finished: NEXT_FOCUS,
  stopped: NEXT_FOCUS,
} as const;

export function TimerBar() {
  const timer = useCurrentTimer();
  const act = useAction(controlTimer);
  const { left, right } = useSafeAreaInsets();
  if (!timer) return null;

  const { log, state } = timer;
  const { isBreak, phaseName } = timerFaceOf(log.run, state);
  const title = isBreak ? `${phaseName} · ${log.run.task}` : log.run.task;
  const { label, control } = BY_STATUS[state.status];
  const Glyph = CONTROL_GLYPHS[control];

  return (
    <View style={{ marginLeft: left, marginRight: right }}>
      <View style={styles.margins}>
        <HStack style={styles.bar}>
          <Touchable accessibilityHint="Opens the timer" onPress={openTimer} style={styles.summary}>
            <TickingRing log={log} />
            <Text variant="callout" weight="medium" numberOfLines={1} style={styles.title}>
              {title}
            </Text>
            {state.status !== 'finished' && <TickingDigits log={log} />}
          </Touchable>
          <Touchable aria-label={label} onPress={() => act(control)} style={styles.control}>
            <Glyph aria-hidden size={18} color={colors.text} fill={colors.text} />
          </Touchable>
        </HStack>
      </View>
    </View>
  );
}

function TickingRing({ log }: { log: RunLog }) {
  const face = useTickingFace(log);
  return (
    <Ring
      size={24}
      thickness={3.5}
      fraction={face.fraction}
      color={colors[tintOf(face)]}
      trackColor={colors.divider}
    />
  );
}

function TickingDigits({ log }: { log: RunLog }) {
  return (
    <Text variant="headline" tabular style={styles.digits}>
      {useTickingFace(log).digits}
    </Text>
  );
}

const styles = StyleSheet.create({
  margins: {
    width: '100%',
    maxWidth: READABLE_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: space.sm,
    paddingBottom: space.sm,
  },
  bar: { borderRadius: radius.card, backgroundColor: colors.raised },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: HEIGHT,
    paddingLeft: space.md,
  },
  title: { flex: 1, color: colors.text },
  digits: { color: colors.text },
  control: { width: HEIGHT, height: HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
