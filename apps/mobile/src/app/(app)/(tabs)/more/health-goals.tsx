export { HealthGoalsScreen as default } from '../../../../features/triggers/health-goals-screen';
