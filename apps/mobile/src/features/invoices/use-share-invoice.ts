import { invoiceFile } from '@focus/client';

import { useAdapters } from '../../data/app-context';
import { useBusyAction } from '../../data/use-action';

export function useShareInvoice() {
  const { shareFile } = useAdapters();

  return useBusyAction(async (device, invoiceId: string) =>
    shareFile(await invoiceFile(device, invoiceId)),
  );
}
