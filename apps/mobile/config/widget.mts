import type { FeatureConfig } from './feature.mts';

export const widgetConfig: FeatureConfig = () => ({});
