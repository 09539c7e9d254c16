export * from './activity-rules.ts';
export * from './conditions.ts';
export * from './firing.ts';
export * from './health-data.ts';
export * from './heart-rules.ts';
export * from './new-condition.ts';
export * from './records.ts';
export * from './span-rules.ts';
