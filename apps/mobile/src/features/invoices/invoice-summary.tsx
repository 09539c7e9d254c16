import type { InvoiceView } from '@focus/client';
import { isAwaitingPayment, periodOf } from '@focus/domain';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';

import { useFormat } from '../../data/use-format';
import { Button } from '../../ui/button';
import { HStack, VStack } from '../../ui/layout';
import { Panel } from '../../ui/panel';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { TAX_KIND_LABELS } from '../billing/tax-kinds';
import { PagePicture } from './page-picture';
import { STATUS_TAGS } from './statuses';

/** A longer amount is set smaller, to fit beside the picture on a small phone. */
const MAX_LARGE_AMOUNT_LENGTH = 10;

export function InvoiceSummary({ invoice }: { invoice: InvoiceView }) {
  const format = useFormat();
  const money = (amount: string) => format.money(amount, invoice.currency);
  const isDue = isAwaitingPayment(invoice.status);
  const amount = money(isDue ? invoice.outstanding : invoice.total);

  function explainAmount() {
    if (isDue && invoice.payments.length > 0) return `Of ${money(invoice.total)} in total`;
    if (invoice.taxKind !== 'standard') return `Tax: ${TAX_KIND_LABELS[invoice.taxKind]}`;
    return `Includes ${money(invoice.tax)} tax`;
  }

  return (
    <Panel padded>
      <HStack gap="gutter">
        <PagePicture />
        <VStack grow gap="md">
          <VStack gap="xs">
            <HStack spread wrap gap="xs">
              <Text variant="callout" color="textSecondary">
                {isDue ? 'Amount due' : 'Total'}
              </Text>
              <Tag pill {...STATUS_TAGS[invoice.status]} />
            </HStack>
            <Text variant={amount.length > MAX_LARGE_AMOUNT_LENGTH ? 'headline' : 'amount'} tabular>
              {amount}
            </Text>
            <Text variant="meta" color="textMuted">
              {explainAmount()}
            </Text>
          </VStack>
          <VStack gap="xs">
            <Text weight="medium" numberOfLines={3}>
              {invoice.buyer.name}
            </Text>
            <Text variant="meta" color="textMuted" numberOfLines={3}>
              {[format.range(periodOf(invoice)), invoice.reference].filter(Boolean).join('\n')}
            </Text>
          </VStack>
          <Button
            label="View PDF"
            icon={FileText}
            variant="neutral"
            small
            onPress={() => router.push(`/invoice-pdf/${invoice.id}`)}
          />
        </VStack>
      </HStack>
    </Panel>
  );
}
