import type { FeatureConfig } from './feature.mts';

export const accountConfig: FeatureConfig = () => ({});
