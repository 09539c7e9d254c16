import type { draftList, invoiceList, ResultOf } from '@focus/client';
import { type Day, isAwaitingPayment } from '@focus/domain';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useFormat, type Format } from '../../data/use-format';
import { useToday } from '../../data/use-now';
import { HStack, VStack } from '../../ui/layout';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { STATUS_TAGS, type Status } from './statuses';

type ListedInvoice = ResultOf<typeof invoiceList>[number];

const DELIVERY_WARNINGS = { queued: 'Email not sent yet', failed: 'Email failed', sent: undefined };

export function DraftRow({ draft }: { draft: ResultOf<typeof draftList>[number] }) {
  const format = useFormat();

  return (
    <StatusRow
      clientName={draft.clientName}
      total={format.money(draft.total, draft.currency)}
      detail={format.range(draft.period)}
      status="draft"
      onPress={() => router.push(`/draft/${draft.id}`)}
    />
  );
}

export function InvoiceRow({ invoice }: { invoice: ListedInvoice }) {
  const { status, deliveryState } = invoice;
  const format = useFormat();
  const today = useToday();

  return (
    <StatusRow
      clientName={invoice.buyer.name}
      total={format.money(invoice.total, invoice.currency)}
      detail={`${invoice.number} · ${keyDateOf(invoice, format, today)}`}
      status={status}
      warning={
        deliveryState && isAwaitingPayment(status) ? DELIVERY_WARNINGS[deliveryState] : undefined
      }
      onPress={() => router.push(`/invoices/${invoice.id}`)}
    />
  );
}

function keyDateOf(invoice: ListedInvoice, format: Format, today: Day): string {
  const spell = (day: Day) => format.dayNear(day, today);

  if (isAwaitingPayment(invoice.status)) return `Due ${spell(invoice.dueDate)}`;
  if (invoice.lastPaidOn) return `Paid ${spell(invoice.lastPaidOn)}`;
  return `Issued ${spell(invoice.issueDate)}`;
}

function StatusRow(row: {
  clientName: string;
  total: string;
  detail: string;
  status: Status;
  warning?: string;
  onPress: () => void;
}) {
  return (
    <Touchable onPress={row.onPress} style={styles.row}>
      <HStack spread gap="md">
        <Text weight="medium" numberOfLines={1}>
          {row.clientName}
        </Text>
        <Text weight="semibold" tabular>
          {row.total}
        </Text>
      </HStack>
      <HStack gap="md">
        <VStack grow>
          <Text variant="meta" color="textMuted">
            {row.detail}
          </Text>
          {row.warning !== undefined && (
            <Text variant="meta" weight="medium" color="warning">
              {row.warning}
            </Text>
          )}
        </VStack>
        <Tag pill {...STATUS_TAGS[row.status]} />
      </HStack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingHorizontal: space.gutter, paddingVertical: 10 },
});
