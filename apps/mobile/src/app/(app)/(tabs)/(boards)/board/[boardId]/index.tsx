export { BoardScreen as default } from '../../../../../../features/boards/board/board-screen';
