export { ProjectScreen as default } from '../../../../features/billing/project-screen';
