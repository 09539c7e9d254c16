export { TimerLengthsScreen as default } from '../../features/timer/timer-lengths-screen';
