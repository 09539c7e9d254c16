export { BoardsScreen as default } from '../../../../features/boards/list/boards-screen';
