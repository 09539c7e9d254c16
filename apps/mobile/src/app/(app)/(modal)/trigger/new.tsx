export { NewTriggerScreen as default } from '../../../../features/triggers/new-trigger-screen';
