import type { Authenticator } from '@focus/client';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useAdapters } from '../../data/app-context';
import { Button } from '../../ui/button';
import { HStack, VStack } from '../../ui/layout';
import { Divider } from '../../ui/panel';
import { Text } from '../../ui/text';
import { useOpenPrivacyPage } from '../triggers/use-open-privacy-page';

/** Gives way to the keyboard, which leaves a small phone room for only the field and its button. */
export function SignInAlternatives({
  isBusy,
  onPasskey,
}: {
  isBusy: boolean;
  onPasskey: (authenticator: Authenticator) => unknown;
}) {
  const { authenticator } = useAdapters().accounts;
  const openPrivacyPage = useOpenPrivacyPage();
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);
  if (isTyping) return null;

  return (
    <VStack>
      {authenticator && (
        <VStack gap="sm">
          <HStack aria-hidden gap="md">
            <VStack grow>
              <Divider />
            </VStack>
            <Text variant="meta" color="textMuted">
              or
            </Text>
            <VStack grow>
              <Divider />
            </VStack>
          </HStack>
          <Button
            label="Use a passkey"
            variant="neutral"
            icon={KeyRound}
            busy={isBusy}
            onPress={() => onPasskey(authenticator)}
          />
        </VStack>
      )}
      <Button label="Privacy" variant="plain" small onPress={openPrivacyPage} />
    </VStack>
  );
}
