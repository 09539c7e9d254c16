export { CardTimeScreen as default } from '../../../features/time/card-time-screen';
