import { Image, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import icon from '../../../assets/icon-rounded.png';
import { useDeviceState } from '../../data/app-context';
import { useOpenPrivacyPage } from '../../data/use-open-privacy-page';
import { Button } from '../../ui/button';
import { goBack } from '../../ui/go-back';
import { HStack, VStack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { useUnsentChanges } from './use-unsent-changes';

export function SignInWelcome() {
  const isReadOnly = useDeviceState((state) => state.account?.isExpired);
  const unsentChanges = useUnsentChanges();
  const openPrivacyPage = useOpenPrivacyPage();
  const { top } = useSafeAreaInsets();

  const readOnlyNote = unsentChanges
    ? `This device was signed out. Sign in to send your ${unsentChanges}.`
    : 'This device was signed out. Your work is read-only until you sign in.';

  return (
    <VStack gap="sm" style={{ marginTop: top + space.xl, marginBottom: space.sm }}>
      <HStack spread style={styles.top}>
        <Image aria-hidden source={icon} style={styles.icon} />
        {isReadOnly ? (
          <Button label="Not now" variant="plain" small onPress={goBack} />
        ) : (
          <Button label="Privacy" variant="plain" small onPress={openPrivacyPage} />
        )}
      </HStack>
      <Text role="heading" variant="largeTitle">
        {isReadOnly ? 'Sign in again' : 'Focus on the work.\nBill every hour.'}
      </Text>
      <Text color="textSecondary" style={styles.lead}>
        {isReadOnly ? readOnlyNote : 'Sign in or create your account.\nNo password needed.'}
      </Text>
    </VStack>
  );
}

const styles = StyleSheet.create({
  top: { marginBottom: space.gutter },
  icon: { width: 64, height: 64 },
  lead: { lineHeight: 24 },
});
