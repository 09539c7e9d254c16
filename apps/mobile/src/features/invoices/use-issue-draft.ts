import { type DraftView, invoiceFile, issueDraft } from '@focus/client';
import type { InvoiceEmail } from '@focus/domain';

import { useBusyAction } from '../../data/use-action';
import { useShareFile } from '../../data/use-share-file';

export type IssueDraft = ReturnType<typeof useIssueDraft>;

/** Issues the draft as it is on screen. With no email, the share sheet then gets its PDF. */
export function useIssueDraft() {
  const share = useShareFile(invoiceFile);

  return useBusyAction(async (device, seen: DraftView, email: InvoiceEmail | null) => {
    await issueDraft(device, seen, email);
    if (!email) await share.run(seen.draft.id);
  });
}
