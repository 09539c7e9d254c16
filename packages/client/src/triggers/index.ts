export * from './check-triggers.ts';
export * from './health-goals.ts';
export { healthStatus, type HealthNeed } from './health-status.ts';
export * from './health-store.ts';
export {
  createTrigger,
  deleteTrigger,
  editTrigger,
  setTriggerEnabled,
  type TriggerContent,
} from './trigger-actions.ts';
export * from './trigger-queries.ts';
