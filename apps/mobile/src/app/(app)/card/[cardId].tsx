export { CardScreen as default } from '../../../features/boards/card/card-screen';
