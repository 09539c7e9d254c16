import type { TimerFace } from '@focus/domain';
import Coffee from 'lucide-react-native/icons/coffee';
import Pause from 'lucide-react-native/icons/pause';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '../../ui/icon';
import { HStack, VStack } from '../../ui/layout';
import { Ring } from '../../ui/ring';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { radius, typeScale } from '../../ui/tokens';

const SIZE = 296;
const CENTER = SIZE / 2;
const HALF_DIGITS = typeScale.timer.lineHeight / 2;
/** The dial has a fixed size, so its text can follow the system's only so far. */
const MOST_TEXT_SCALE = 1.4;

/** Marks round the inside of the ring, as one path. */
function tickPath(count: number, length: number): string {
  const outer = CENTER - 22;
  const point = (angle: number, distance: number) =>
    `${CENTER + distance * Math.sin(angle)} ${CENTER - distance * Math.cos(angle)}`;

  return Array.from({ length: count }, (_, index) => {
    const angle = (2 * Math.PI * index) / count;
    return `M${point(angle, outer)}L${point(angle, outer - length)}`;
  }).join('');
}
const MINUTE_TICKS = tickPath(60, 4);
const HOUR_TICKS = tickPath(12, 8);

export const tintOf = ({ isBreak }: TimerFace) => (isBreak ? 'break' : 'accent');

/** All of the timer's face that stands still. Its child is the `DialReading`, which may tick. */
export function Dial({ face, children }: { face: TimerFace; children: ReactNode }) {
  const colors = useColors();
  const phaseGlyph = face.isBreak ? Coffee : Timer;

  return (
    <View style={styles.dial}>
      <Svg aria-hidden width={SIZE} height={SIZE}>
        <Path d={MINUTE_TICKS} stroke={colors.divider} strokeWidth={1.5} />
        <Path d={HOUR_TICKS} stroke={colors.outline} strokeWidth={1.5} />
      </Svg>
      <HStack gap="sm" style={styles.above}>
        <Icon glyph={face.isPaused ? Pause : phaseGlyph} color={tintOf(face)} size={18} />
        <Text
          variant="headline"
          color={tintOf(face)}
          aria-live="polite"
          maxFontSizeMultiplier={MOST_TEXT_SCALE}
        >
          {face.isPaused ? 'Paused' : face.phaseName}
        </Text>
      </HStack>
      {children}
      <VStack centered gap="sm" style={styles.below}>
        {face.cycles && <CycleDots {...face.cycles} face={face} />}
        <Text variant="meta" color="textSecondary" maxFontSizeMultiplier={MOST_TEXT_SCALE}>
          {face.cycles?.caption ?? 'No breaks'}
        </Text>
      </VStack>
    </View>
  );
}

export function DialReading({ face }: { face: TimerFace }) {
  const colors = useColors();
  const hasHours = face.digits.length > '00:00'.length;

  return (
    <View style={styles.reading}>
      <View style={StyleSheet.absoluteFill}>
        <Ring
          size={SIZE}
          thickness={12}
          fraction={face.fraction}
          color={colors[tintOf(face)]}
          trackColor={colors.divider}
        />
      </View>
      <Text
        role="timer"
        variant="timer"
        tabular
        allowFontScaling={false}
        style={[styles.digits, hasHours && styles.longDigits]}
      >
        {face.digits}
      </Text>
    </View>
  );
}

function CycleDots({ done, count, face }: { done: number; count: number; face: TimerFace }) {
  const colors = useColors();
  const tint = colors[tintOf(face)];

  function lookOf(index: number) {
    if (index < done) return { backgroundColor: tint };
    if (index === done && !face.isBreak) return { borderColor: tint, borderWidth: 3 };
    return { borderColor: colors.outline, borderWidth: 1 };
  }

  return (
    <HStack aria-hidden gap={count > 8 ? 'xs' : 'sm'}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.dot, lookOf(index)]} />
      ))}
    </HStack>
  );
}

const styles = StyleSheet.create({
  dial: { width: SIZE, height: SIZE, alignSelf: 'center', alignItems: 'center' },
  above: { position: 'absolute', bottom: CENTER + HALF_DIGITS + 2 },
  below: { position: 'absolute', top: CENTER + HALF_DIGITS + 2 },
  reading: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  digits: { letterSpacing: -2 },
  longDigits: { fontSize: 54 },
  dot: { width: 12, height: 12, borderRadius: radius.round },
});
