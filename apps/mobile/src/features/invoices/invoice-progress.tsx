import { emailInvoice, type InvoiceView } from '@focus/client';
import type { InvoiceEmail } from '@focus/domain';
import { useState } from 'react';
import { View } from 'react-native';

import { useBusyAction } from '../../data/use-action';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { HStack, VStack } from '../../ui/layout';
import { Panel, Section } from '../../ui/panel';
import { Text } from '../../ui/text';
import { makeStyles, useColors } from '../../ui/theme';
import { radius, space, tones } from '../../ui/tokens';
import { EmailSheet } from './email-sheet';
import { useProgressSteps, type Step } from './use-progress-steps';

export function InvoiceProgress({ invoice }: { invoice: InvoiceView }) {
  const styles = useStyles();
  const steps = useProgressSteps(invoice);
  // The invoice as it was when the sheet opened, so that trying again never sends a second email.
  const [sending, setSending] = useState<InvoiceView>();
  const earlier = invoice.deliveries.filter(({ kind }) => kind === 'invoice').at(-1);

  const send = useBusyAction(async (device, seen: InvoiceView, email: InvoiceEmail) => {
    await emailInvoice(device, seen, email);
    setSending(undefined);
  });

  return (
    <Section
      title="Delivery"
      trailing={
        invoice.status !== 'void' && (
          <View style={styles.resend}>
            <Button
              label={earlier ? 'Resend' : 'Email it'}
              variant="plain"
              small
              onPress={() => setSending(invoice)}
            />
          </View>
        )
      }
    >
      <Panel padded style={styles.steps}>
        {steps.map((step, index) => (
          <StepRow key={step.key} step={step} isLast={index === steps.length - 1} />
        ))}
      </Panel>

      {sending && (
        <EmailSheet
          title={`Email ${invoice.number}`}
          note="The PDF is the one that was issued."
          recipient={invoice.recipient}
          earlier={earlier}
          isBusy={send.isBusy}
          onSend={(email) => send.run(sending, email)}
          onClose={() => setSending(undefined)}
        />
      )}
    </Section>
  );
}

function StepRow({ step, isLast }: { step: Step; isLast: boolean }) {
  const styles = useStyles();
  const { strong, soft } = tones[step.tone];
  const backgroundColor = useColors()[soft];

  return (
    <View accessible style={styles.step}>
      <VStack centered gap="xs">
        <View style={[styles.marker, { backgroundColor }]}>
          <Icon glyph={step.glyph} color={strong} size={14} />
        </View>
        {!isLast && <View style={styles.connector} />}
      </VStack>
      <VStack grow gap="xs" style={!isLast && styles.spaced}>
        <HStack spread gap="sm" style={styles.title}>
          <Text weight="medium">{step.title}</Text>
          <Text variant="meta" color="textMuted" tabular>
            {step.when}
          </Text>
        </HStack>
        <Text variant="meta" color="textMuted">
          {step.detail}
        </Text>
      </VStack>
    </View>
  );
}

const MARKER_SIZE = 24;

const useStyles = makeStyles((colors) => ({
  resend: { marginRight: -space.md },
  steps: { gap: space.xs },
  step: { flexDirection: 'row', gap: space.md },
  title: { minHeight: MARKER_SIZE },
  spaced: { paddingBottom: space.md },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  connector: { flexGrow: 1, width: 2, backgroundColor: colors.divider },
}));
