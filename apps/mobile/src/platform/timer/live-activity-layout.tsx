import { Button, HStack, Image, Link, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  buttonStyle,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  lineLimit,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import type { TimerNotice } from '@focus/domain';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';

export interface ActivityPhase extends Pick<
  TimerNotice,
  'subtitle' | 'isBreak' | 'countsDown' | 'digits' | 'fraction'
> {
  /** What the system counts through. Without it, `digits` and `fraction` stand still. */
  span?: { fromMs: number; toMs: number };
  color: { light: string; dark: string };
  /** One with a `url` opens the app. The others act in the background. */
  buttons: { control: string; label: string; url?: string }[];
}

export interface ActivityProps {
  title: string;
  current: ActivityPhase;
  /** The app does not wake at the end of a phase. The activity goes stale then, and shows this. */
  whenStale: ActivityPhase;
}

/** The widget extension runs this from its source text, so it can use nothing else of the app's. */
export function TimerActivity(
  { title, current, whenStale }: ActivityProps,
  { colorScheme, isStale }: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const phase = isStale ? whenStale : current;
  const { span, countsDown } = phase;
  const timerInterval = span && { lower: new Date(span.fromMs), upper: new Date(span.toMs) };

  // A ticking text takes all the width that it is offered, so it is given one.
  const digits = (size: number, color: string) => (
    <Text
      timerInterval={timerInterval}
      countsDown={countsDown}
      modifiers={[
        font({ size, weight: 'semibold' }),
        monospacedDigit(),
        foregroundStyle(color),
        multilineTextAlignment('trailing'),
        frame({
          width: size * (countsDown && phase.digits.length <= 5 ? 3.2 : 4.2),
          alignment: 'trailing',
        }),
      ]}
    >
      {phase.digits}
    </Text>
  );

  const details = (color: string) => (
    <VStack spacing={10} modifiers={[tint(color), buttonStyle('bordered')]}>
      <HStack>
        <VStack alignment="leading" spacing={2}>
          <Text modifiers={[font({ size: 17, weight: 'semibold' }), lineLimit(1)]}>{title}</Text>
          <Text modifiers={[font({ size: 13 }), lineLimit(1)]}>{phase.subtitle}</Text>
        </VStack>
        <Spacer />
        {digits(28, color)}
      </HStack>
      <ProgressView
        timerInterval={timerInterval}
        countsDown={countsDown}
        value={timerInterval ? undefined : phase.fraction}
        modifiers={[labelsHidden()]}
      />
      <HStack spacing={8}>
        {phase.buttons.map(({ control, label, url }) =>
          url ? (
            <Link key={control} label={label} destination={url} />
          ) : (
            <Button key={control} label={label} target={control} />
          ),
        )}
      </HStack>
    </VStack>
  );

  // The Dynamic Island is always dark.
  const symbol = () => (
    <Image systemName={phase.isBreak ? 'cup.and.saucer' : 'timer'} color={phase.color.dark} />
  );
  return {
    banner: <VStack modifiers={[padding({ all: 14 })]}>{details(phase.color[colorScheme])}</VStack>,
    compactLeading: symbol(),
    compactTrailing: digits(14, phase.color.dark),
    minimal: symbol(),
    expandedBottom: details(phase.color.dark),
  };
}
