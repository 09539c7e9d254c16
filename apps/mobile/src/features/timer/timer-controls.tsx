import { TIMER_CONTROL_LABELS, type TimerControl } from '@focus/domain';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Square from 'lucide-react-native/icons/square';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/button';
import type { Glyph } from '../../ui/icon';
import { HStack } from '../../ui/layout';

export const CONTROL_GLYPHS: Record<TimerControl, Glyph> = {
  stop: Square,
  pause: Pause,
  resume: Play,
  skipBreak: SkipForward,
  nextFocus: Play,
};

export function TimerControls({
  controls,
  onPress,
}: {
  controls: TimerControl[];
  onPress: (control: TimerControl) => unknown;
}) {
  const main = controls.at(-1);
  const mainVariant = main === 'skipBreak' ? 'break' : 'primary';

  return (
    <HStack gap="sm" wrap>
      {controls.map((control, index) => (
        // By place, so that the keyboard's focus stays where it is when Pause turns into Resume.
        <View key={index} style={control === main ? styles.main : styles.other}>
          <Button
            label={TIMER_CONTROL_LABELS[control]}
            variant={control === main ? mainVariant : 'neutral'}
            icon={CONTROL_GLYPHS[control]}
            iconFilled
            onPress={() => onPress(control)}
          />
        </View>
      ))}
    </HStack>
  );
}

const styles = StyleSheet.create({ main: { flexGrow: 5 }, other: { flexGrow: 1 } });
