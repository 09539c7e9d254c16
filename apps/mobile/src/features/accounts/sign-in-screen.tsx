import { CODE_LENGTH } from '@focus/domain';
import Check from 'lucide-react-native/icons/check';

import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { HStack, VStack } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { EMAIL_INPUT, TextField } from '../../ui/text-field';
import { CodeField } from './code-field';
import { OtherPersonSheet } from './other-person-sheet';
import { PasskeyOption } from './passkey-option';
import { SignInWelcome } from './sign-in-welcome';
import { useSignIn } from './use-sign-in';

export function SignInScreen() {
  const form = useSignIn();
  const { problems, busyStep, codeExpiresAt } = form;
  const generalProblem = problems.server ?? problems.passkey;

  function typeCode(code: string) {
    form.setCode(code);
    if (code.length === CODE_LENGTH && code !== form.code) void form.submitCode(code);
  }

  return (
    <Screen
      title="Sign in"
      footer={
        <>
          {generalProblem !== undefined && <Banner tone="danger" message={generalProblem} />}
          {codeExpiresAt ? (
            <Button
              label="Sign in"
              busy={busyStep === 'code'}
              onPress={() => form.submitCode(form.code)}
            />
          ) : (
            <Button label="Email me a code" busy={busyStep === 'email'} onPress={form.sendCode} />
          )}
          <PasskeyOption isBusy={busyStep === 'passkey'} onPasskey={form.submitPasskey} />
        </>
      }
    >
      <SignInWelcome />

      <TextField
        {...EMAIL_INPUT}
        label="Email"
        aside={codeExpiresAt !== undefined && <CodeSent />}
        autoComplete="email"
        returnKeyType="send"
        value={form.email}
        onChangeText={form.setEmail}
        onSubmitEditing={() => void form.sendCode()}
        error={problems.email}
      />

      {codeExpiresAt !== undefined && (
        <VStack>
          <CodeField
            value={form.code}
            expiresAt={codeExpiresAt}
            onChange={typeCode}
            error={problems.code}
          />
          <HStack wrap>
            <Text variant="callout" color="textSecondary">
              Didn’t get it?
            </Text>
            <Button
              label="Resend code"
              variant="plain"
              small
              busy={busyStep === 'email'}
              onPress={form.sendCode}
            />
          </HStack>
        </VStack>
      )}

      {form.heldSignIn && (
        <OtherPersonSheet
          onConfirm={form.heldSignIn.discardAndGoOn}
          onClose={form.dropHeldSignIn}
        />
      )}
    </Screen>
  );
}

function CodeSent() {
  return (
    <HStack role="status" aria-live="polite" gap="xs">
      <Icon glyph={Check} color="success" size={16} />
      <Text variant="meta" weight="medium" color="success">
        Code sent
      </Text>
    </HStack>
  );
}
