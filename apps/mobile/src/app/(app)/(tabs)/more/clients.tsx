export { ClientsScreen as default } from '../../../../features/billing/clients-screen';
