import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Ring } from '../../ui/ring';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';

const TASKS = {
  reading: { title: 'Reading the file', message: 'Nothing is added yet.' },
  sending: {
    title: 'Importing',
    message: 'You can use the other tabs meanwhile. If it is cut off, choose the same file again.',
  },
};

export function ProgressStep({
  task,
  percent = 0,
  stop,
}: {
  task: keyof typeof TASKS;
  percent: number | undefined;
  stop: () => void;
}) {
  const { accent, fill } = useColors();
  const { title, message } = TASKS[task];

  const ring = (
    <View
      accessible
      role="progressbar"
      aria-label={title}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.ring}
    >
      <Ring size={132} thickness={10} fraction={percent / 100} color={accent} trackColor={fill} />
      <Text variant="amount" tabular maxFontSizeMultiplier={1.4} style={styles.percent}>
        {percent}%
      </Text>
    </View>
  );

  return (
    <Screen title="Import" footer={<Button label="Stop" variant="neutral" onPress={stop} />}>
      <EmptyState picture={ring} title={title} message={message} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  percent: { position: 'absolute' },
});
