import { StyleSheet, View } from 'react-native';

import { Ring } from './ring';
import { Text } from './text';
import { useColors } from './theme';

export function ProgressRing({ label, percent }: { label: string; percent: number }) {
  const { accent, fill } = useColors();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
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
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  percent: { position: 'absolute' },
});
