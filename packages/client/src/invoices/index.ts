export * from './billable-amounts.ts';
export { unbilledTime } from './unbilled-time.ts';
