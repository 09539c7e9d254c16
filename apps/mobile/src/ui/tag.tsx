import { StyleSheet, View } from 'react-native';

import { Icon, type Glyph } from './icon';
import { HStack } from './layout';
import { Text } from './text';
import { useColors, useProjectColor } from './theme';
import { radius, space, tones, type Tone } from './tokens';

/** A card's tag, or with `pill` a status. */
export function Tag({
  label,
  tone = 'neutral',
  icon,
  pill,
}: {
  label: string;
  tone?: Tone;
  icon?: Glyph;
  pill?: boolean;
}) {
  const { strong, soft } = tones[tone];
  const backgroundColor = useColors()[soft];

  return (
    <HStack gap="xs" style={[styles.tag, pill && styles.pill, { backgroundColor }]}>
      {icon && <Icon glyph={icon} color={strong} size={13} />}
      <Text variant="label" weight={pill ? 'semibold' : 'medium'} color={strong} numberOfLines={1}>
        {label}
      </Text>
    </HStack>
  );
}

/** A line of small text that starts with a project's colour. */
export function ProjectLine({ color, children }: { color: number | null; children: string }) {
  return (
    <HStack style={styles.line}>
      <ProjectDot color={color} />
      <Text variant="meta" color="textMuted" numberOfLines={1}>
        {children}
      </Text>
    </HStack>
  );
}

export function ProjectDot({ color }: { color: number | null }) {
  return <View style={[styles.dot, { backgroundColor: useProjectColor(color) }]} />;
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.tag,
  },
  pill: { paddingHorizontal: 10, paddingVertical: space.xs, borderRadius: radius.round },
  line: { gap: 6, flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: radius.round },
});
