export { BoardsScreen as default } from '../../../../features/boards/boards-screen';
