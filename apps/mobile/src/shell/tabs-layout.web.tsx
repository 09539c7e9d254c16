export { DrawnTabs as TabsLayout } from './drawn-tabs';
