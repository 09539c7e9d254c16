export { DraftScreen as default } from '../../../../features/invoices/draft-screen';
