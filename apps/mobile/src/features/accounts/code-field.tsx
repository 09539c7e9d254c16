import { CODE_LENGTH, formatTimerDigits, msBetween, SECOND_MS, type Instant } from '@focus/domain';
import { TextInput, View } from 'react-native';

import { useNow } from '../../data/use-now';
import { Field, useFieldStyles } from '../../ui/field';
import { HStack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { makeStyles } from '../../ui/theme';

/** One real input lies unseen over the boxes, so that autofill and paste work as they do anywhere. */
export function CodeField({
  value,
  expiresAt,
  onChange,
  error,
}: {
  value: string;
  expiresAt: Instant;
  onChange: (code: string) => void;
  error?: string;
}) {
  const field = useFieldStyles();
  const styles = useStyles();

  return (
    <Field label="Six-digit code" aside={<Countdown expiresAt={expiresAt} />} error={error}>
      <View>
        <HStack aria-hidden gap="sm">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                field.box,
                styles.box,
                index === value.length && styles.next,
                error !== undefined && field.invalid,
              ]}
            >
              <Text variant="title" maxFontSizeMultiplier={1.5}>
                {value.charAt(index)}
              </Text>
            </View>
          ))}
        </HStack>
        <TextInput
          aria-label="Six-digit code"
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          value={value}
          onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
          style={styles.input}
        />
      </View>
    </Field>
  );
}

function Countdown({ expiresAt }: { expiresAt: Instant }) {
  const leftSec = Math.floor(msBetween(useNow(SECOND_MS), expiresAt) / SECOND_MS);

  return (
    <Text variant="meta" color={leftSec > 0 ? 'textMuted' : 'danger'} tabular>
      {leftSec > 0 ? `Expires in ${formatTimerDigits(leftSec)}` : 'Expired'}
    </Text>
  );
}

const useStyles = makeStyles((colors) => ({
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 0,
  },
  next: { borderWidth: 2, borderColor: colors.accent },
  // iOS ignores touches on a view that is any fainter, and Android offers no Paste without a caret.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: 'transparent',
    fontSize: 16,
  },
}));
