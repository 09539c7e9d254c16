export { TriggersScreen as default } from '../../../../features/triggers/triggers-screen';
