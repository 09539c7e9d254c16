export { BoardSettingsScreen as default } from '../../../../../../features/boards/settings/settings-screen';
