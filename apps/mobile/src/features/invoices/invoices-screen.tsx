import { draftList, invoiceCsv, invoiceList, readyToBill } from '@focus/client';
import { outstandingTotals } from '@focus/domain';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useToday } from '../../data/use-now';
import { useQuery } from '../../data/use-query';
import { useShareFile } from '../../data/use-share-file';
import { IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { VStack } from '../../ui/layout';
import { List } from '../../ui/list';
import { PanelSlice } from '../../ui/panel';
import { Screen } from '../../ui/screen';
import { Segmented } from '../../ui/segmented';
import { space } from '../../ui/tokens';
import { DraftRow, InvoiceRow } from './invoice-rows';
import { NewInvoiceSheet } from './new-invoice-sheet';
import { OutstandingTotals } from './outstanding-totals';
import { ReadyToBillPanel } from './ready-to-bill-panel';
import { passesFilter, STATUS_FILTERS, type StatusFilter } from './statuses';

export function InvoicesScreen() {
  const today = useToday();
  const ready = useQuery(readyToBill());
  const drafts = useQuery(draftList());
  const invoices = useQuery(invoiceList(today), { keepPrevious: true });
  const [filter, setFilter] = useState<StatusFilter>('all');
  const [isCreating, setIsCreating] = useState(false);

  const exportCsv = useShareFile(async (device) => ({
    name: `invoices-${today}.csv`,
    mimeType: 'text/csv',
    content: await invoiceCsv(device, today),
  }));

  if (!ready || !drafts || !invoices) return <Screen title="Invoices" largeTitle scroll={false} />;

  const all = [...drafts, ...invoices];
  const shown = all.filter(({ status }) => passesFilter(status, filter));
  const create = () => setIsCreating(true);

  return (
    <Screen
      title="Invoices"
      largeTitle
      scroll={false}
      headerActions={
        <>
          {invoices.length > 0 && (
            <IconButton label="Export invoices as CSV" icon={Share} onPress={exportCsv.run} />
          )}
          <IconButton label="New invoice" icon={Plus} onPress={create} />
        </>
      }
    >
      <List
        data={shown}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <VStack gap="md" style={styles.header}>
            <ReadyToBillPanel ready={ready} />
            <OutstandingTotals totals={outstandingTotals(invoices)} />
            {all.length > 0 && (
              <Segmented
                label="Status"
                options={STATUS_FILTERS}
                value={filter}
                onChange={setFilter}
              />
            )}
          </VStack>
        }
        ListEmptyComponent={
          all.length === 0 ? (
            <EmptyState
              icon={ReceiptText}
              title="No invoices yet"
              message="Time that you track for a client gathers here, ready to bill."
              action={{ label: 'Write an invoice', onPress: create }}
            />
          ) : (
            <EmptyState
              title={`No ${filter} invoices`}
              message="Your others are under All."
              action={{ label: 'Show all', onPress: () => setFilter('all') }}
            />
          )
        }
        renderItem={({ item, index }) => (
          <PanelSlice isFirst={index === 0} isLast={index === shown.length - 1}>
            {item.status === 'draft' ? <DraftRow draft={item} /> : <InvoiceRow invoice={item} />}
          </PanelSlice>
        )}
      />
      {isCreating && <NewInvoiceSheet onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: space.md } });
