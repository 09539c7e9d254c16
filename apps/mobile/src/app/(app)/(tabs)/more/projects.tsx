export { ProjectsScreen as default } from '../../../../features/billing/projects-screen';
