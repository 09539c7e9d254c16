import {
  createDraftFrom,
  deleteDraft,
  draftById,
  invoiceById,
  type DraftView,
} from '@focus/client';
import { router, useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect } from 'react';

import { useAction, useBusyAction } from '../../data/use-action';
import { useToday } from '../../data/use-now';
import { useQuery } from '../../data/use-query';
import { IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { showUndoToast } from '../../ui/toasts';
import { DraftBanners } from './draft-banners';
import { DraftFields } from './draft-fields';
import { DraftFooter } from './draft-footer';
import { DraftLines } from './draft-lines';
import { DraftOptions } from './draft-options';
import { DraftTotals } from './draft-totals';
import { useIssueDraft, type IssueDraft } from './use-issue-draft';

const showInvoices = () => router.dismissTo('/invoices');

export function DraftScreen() {
  const { draftId } = useLocalSearchParams<{ draftId: string }>();
  const view = useQuery(draftById(draftId));
  const invoice = useQuery(invoiceById(draftId, useToday()));
  const issue = useIssueDraft();

  // The draft becomes its invoice here or on another device. Leaving waits for the share sheet.
  const isIssued = Boolean(invoice) && !issue.isBusy;
  useEffect(() => {
    if (isIssued) router.dismissTo(`/invoices/${draftId}`, { withAnchor: true });
  }, [isIssued, draftId]);

  if (view) return <DraftEditor view={view} issue={issue} />;

  return (
    <Screen title="New invoice">
      {view === null && invoice === null && !issue.isBusy && (
        <EmptyState
          title="This draft is gone"
          message="It has been deleted. Its time is still ready to bill."
          action={{ label: 'Go to Invoices', onPress: showInvoices }}
        />
      )}
    </Screen>
  );
}

function DraftEditor({ view, issue }: { view: DraftView; issue: IssueDraft }) {
  const { draft } = view;
  const restore = useAction(createDraftFrom);

  const discard = useBusyAction(async (device) => {
    await deleteDraft(device, draft.id);
    showInvoices();
    showUndoToast('Draft deleted', () => restore(draft, draft.dueDate));
  });

  return (
    <Screen
      title="New invoice"
      scroll={false}
      headerActions={<IconButton label="Delete draft" icon={Trash} onPress={discard.run} />}
      footer={<DraftFooter view={view} issue={issue} />}
    >
      <DraftLines
        view={view}
        above={
          <>
            <DraftBanners view={view} />
            <DraftFields view={view} />
          </>
        }
        below={
          <>
            <DraftTotals view={view} />
            <DraftOptions draft={draft} />
          </>
        }
      />
    </Screen>
  );
}
