import type { Invoice } from '@focus/domain';

/** Where the file store keeps an issued PDF. Removing the workspace's folder removes them all. */
export function invoicePdfKey({ workspaceId, pdfId }: Pick<Invoice, 'workspaceId' | 'pdfId'>) {
  return `${workspaceId}/invoices/${pdfId}.pdf`;
}
