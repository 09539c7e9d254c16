import { InvoiceEmailForm, type InvoiceEmail } from '@focus/domain';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import { useForm } from 'react-hook-form';

import { Button } from '../../ui/button';
import { FormSheet } from '../../ui/discard-guard';
import { HStack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { EMAIL_INPUT, FormTextField } from '../../ui/text-field';

interface Props {
  title: string;
  note: string;
  recipient: string | null;
  /** An earlier email, whose copies and message are offered again. */
  earlier?: InvoiceEmail;
  isBusy?: boolean;
  /** Takes it off the screen, and keeps what was typed. */
  isHidden?: boolean;
  onSend: (email: InvoiceEmail) => unknown;
  onShare?: () => unknown;
  onClose: () => void;
}

export function EmailSheet({
  title,
  note,
  recipient,
  earlier,
  isBusy,
  isHidden,
  onSend,
  onShare,
  onClose,
}: Props) {
  const { control, formState, handleSubmit } = useForm({
    resolver: standardSchemaResolver(InvoiceEmailForm),
    defaultValues: {
      kind: 'invoice' as const,
      recipient: recipient ?? '',
      ccEmails: earlier?.ccEmails.join(', ') ?? '',
      message: earlier?.message ?? '',
    },
  });
  if (isHidden) return null;

  return (
    <FormSheet
      title={title}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <HStack gap="sm" wrap>
          {onShare && (
            <Button label="Share" icon={Share} variant="neutral" grow onPress={onShare} />
          )}
          <Button
            label="Send email"
            icon={Send}
            grow
            busy={isBusy}
            onPress={handleSubmit(onSend)}
          />
        </HStack>
      }
    >
      <Text variant="callout" color="textSecondary">
        {note}
      </Text>
      <FormTextField control={control} name="recipient" label="To" {...EMAIL_INPUT} />
      <FormTextField
        control={control}
        name="ccEmails"
        label="CC"
        hint="You get a copy, and any replies."
        {...EMAIL_INPUT}
      />
      <FormTextField
        control={control}
        name="message"
        label="Message"
        placeholder="Optional"
        multiline
      />
    </FormSheet>
  );
}
