export { RefusedChangesScreen as default } from '../../../../features/sync/refused-changes-screen';
