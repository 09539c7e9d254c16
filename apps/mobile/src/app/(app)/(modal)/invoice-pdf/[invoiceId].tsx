export { InvoicePdfScreen as default } from '../../../../features/invoices/pdf-screens';
