export { ClientScreen as default } from '../../../../features/billing/client-screen';
