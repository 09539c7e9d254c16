export { TrashScreen as default } from '../../../../../../features/boards/trash-screen';
