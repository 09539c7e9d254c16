export * from './widget-cards.ts';
export * from './widget-ticks.ts';
