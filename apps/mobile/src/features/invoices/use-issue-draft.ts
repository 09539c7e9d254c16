import { issueDraft, type DraftView } from '@focus/client';
import type { InvoiceEmail } from '@focus/domain';

import { useBusyAction } from '../../data/use-action';
import { useShareInvoice } from './use-share-invoice';

export type IssueDraft = ReturnType<typeof useIssueDraft>;

/** Issues the draft as it is on screen. With no email, the share sheet then gets its PDF. */
export function useIssueDraft() {
  const share = useShareInvoice();

  return useBusyAction(async (device, seen: DraftView, email: InvoiceEmail | null) => {
    await issueDraft(device, seen, email);
    if (!email) await share.run(seen.draft.id);
  });
}
