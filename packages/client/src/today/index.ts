export * from './daily-brief.ts';
