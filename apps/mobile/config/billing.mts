import type { FeatureConfig } from './feature.mts';

export const billingConfig: FeatureConfig = () => ({
  plugins: [
    [
      'expo-image-picker',
      {
        photosPermission: 'The picture that you choose becomes the logo on your invoices.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
  ],
});
