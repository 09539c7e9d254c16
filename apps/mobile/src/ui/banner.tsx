import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';

import { Icon, type Glyph } from './icon';
import { HStack } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { radius, space, tones, TOUCH_TARGET, type Tone } from './tokens';
import { Touchable } from './touchable';
import { useSpokenError } from './use-spoken-error';

/** Something that the user should know, and perhaps what to do about it. */
export function Banner({
  message,
  tone = 'warning',
  icon = TriangleAlert,
  action,
}: {
  message: string;
  tone?: Tone;
  icon?: Glyph;
  action?: { label: string; onPress: () => unknown };
}) {
  const { strong, soft } = tones[tone];
  const backgroundColor = useColors()[soft];
  useSpokenError(tone === 'danger' ? message : undefined);

  return (
    <HStack gap="sm" style={[styles.banner, { backgroundColor }]}>
      <Icon glyph={icon} color={strong} size={18} />
      <Text role="alert" variant="callout" weight="medium" color={strong} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="callout" weight="semibold" color={strong}>
            {action.label}
          </Text>
          <Icon glyph={ChevronRight} color={strong} size={16} />
        </Touchable>
      )}
    </HStack>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: TOUCH_TARGET, paddingHorizontal: space.md, borderRadius: radius.control },
  message: { flex: 1, paddingVertical: space.sm },
  action: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_TARGET, maxWidth: '45%' },
});
