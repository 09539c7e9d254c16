import type { FeatureConfig } from './feature.mts';

export const timerConfig: FeatureConfig = () => ({});
