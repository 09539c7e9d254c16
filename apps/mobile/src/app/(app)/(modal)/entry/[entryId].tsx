export { EntryScreen as default } from '../../../../features/time/entry-screen';
