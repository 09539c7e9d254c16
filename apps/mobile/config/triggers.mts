import type { FeatureConfig } from './feature.mts';

export const triggerConfig: FeatureConfig = () => ({});
