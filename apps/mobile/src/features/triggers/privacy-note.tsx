import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet } from 'react-native';

import { useOpenPrivacyPage } from '../../data/use-open-privacy-page';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { space, TOUCH_TARGET } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

export function PrivacyNote() {
  const openPrivacyPage = useOpenPrivacyPage();

  return (
    <Touchable role="link" onPress={openPrivacyPage} style={styles.note}>
      <Icon glyph={ShieldCheck} color="textMuted" size={16} />
      <Text variant="meta" color="textMuted">
        Health data is read-only and stays on this phone. Only whether a condition was met is
        synced.{' '}
        <Text variant="meta" weight="semibold" color="accent">
          Privacy
        </Text>
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.xs,
  },
});
