export const PDF_TYPE = 'application/pdf';

/** As in INV-0001. */
export function formatInvoiceNumber(prefix: string, sequence: number): string {
  return prefix + String(sequence).padStart(4, '0');
}

/** A prefix such as 2027/ is fine on an invoice, but not in the name of a file. */
export function invoiceFileName(number: string): string {
  return `${number.replace(/[^\p{L}\p{N}_-]+/gu, '-').replace(/^-/, '')}.pdf`;
}
