import type { Authenticator } from '@focus/client';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useAdapters } from '../../data/app-context';
import { Button } from '../../ui/button';
import { HStack, VStack } from '../../ui/layout';
import { Divider } from '../../ui/panel';
import { Text } from '../../ui/text';

/** Gives way to the keyboard, which leaves a small phone room for only the field and its button. */
export function PasskeyOption({
  isBusy,
  onPasskey,
}: {
  isBusy: boolean;
  onPasskey: (authenticator: Authenticator) => unknown;
}) {
  const { authenticator } = useAdapters().accounts;
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);
  if (!authenticator || isTyping) return null;

  return (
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
  );
}
