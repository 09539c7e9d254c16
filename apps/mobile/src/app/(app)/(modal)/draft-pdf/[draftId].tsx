export { DraftPdfScreen as default } from '../../../../features/invoices/pdf-screens';
