export { EditTriggerScreen as default } from '../../../../features/triggers/edit-trigger-screen';
