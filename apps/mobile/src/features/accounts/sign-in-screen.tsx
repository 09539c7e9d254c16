import { CODE_LENGTH } from '@focus/domain';
import { Image, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import icon from '../../../assets/icon-rounded.png';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { HStack, VStack } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { EMAIL_INPUT, TextField } from '../../ui/text-field';
import { space } from '../../ui/tokens';
import { CodeField } from './code-field';
import { useCodeSignIn } from './use-code-sign-in';

export function SignInScreen() {
  const form = useCodeSignIn();
  const { top } = useSafeAreaInsets();

  function typeCode(code: string) {
    form.setCode(code);
    if (code.length === CODE_LENGTH && code !== form.code) void form.submitCode(code);
  }

  return (
    <Screen
      title="Sign in"
      footer={
        <>
          {form.problem?.field === 'none' && (
            <Banner tone="danger" message={form.problem.message} />
          )}
          {form.isCodeSent ? (
            <Button label="Sign in" busy={form.isBusy} onPress={() => form.submitCode(form.code)} />
          ) : (
            <Button label="Email me a code" busy={form.isBusy} onPress={form.sendCode} />
          )}
        </>
      }
    >
      <VStack gap="sm" style={{ marginTop: top + space.xxl, marginBottom: space.sm }}>
        <Image aria-hidden source={icon} style={styles.icon} />
        <Text role="heading" variant="largeTitle">
          {'Focus on the work.\nBill every hour.'}
        </Text>
        <Text color="textSecondary" style={styles.lead}>
          {'Sign in or create your account.\nNo password needed.'}
        </Text>
      </VStack>

      <TextField
        {...EMAIL_INPUT}
        label="Email"
        autoComplete="email"
        returnKeyType="send"
        value={form.email}
        onChangeText={form.setEmail}
        onSubmitEditing={() => void form.sendCode()}
        hint={form.isCodeSent ? 'Code sent. It works for 10 minutes.' : undefined}
        error={form.problem?.field === 'email' ? form.problem.message : undefined}
      />

      {form.isCodeSent && (
        <VStack>
          <CodeField
            value={form.code}
            onChange={typeCode}
            error={form.problem?.field === 'code' ? form.problem.message : undefined}
          />
          <HStack wrap>
            <Text variant="callout" color="textSecondary">
              Didn’t get it?
            </Text>
            <Button
              label="Resend code"
              variant="plain"
              small
              disabled={form.isBusy}
              onPress={form.sendCode}
            />
          </HStack>
        </VStack>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  icon: { width: 64, height: 64, marginBottom: space.gutter },
  lead: { lineHeight: 24 },
});
