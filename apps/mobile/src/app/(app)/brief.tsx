export { BriefScreen as default } from '../../features/today/brief-screen';
