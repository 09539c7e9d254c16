export { NewEntryScreen as default } from '../../../../features/time/new-entry-screen';
