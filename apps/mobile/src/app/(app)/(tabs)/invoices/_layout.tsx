export { TabStack as default, tabSettings as unstable_settings } from '../../../../shell/tab-stack';
