import type { FeatureConfig } from './feature.mts';

export const billingConfig: FeatureConfig = () => ({});
