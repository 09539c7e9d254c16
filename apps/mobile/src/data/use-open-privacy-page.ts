import { Linking } from 'react-native';

import { useAction } from './use-action';

export function useOpenPrivacyPage() {
  return useAction((device) => Linking.openURL(`${device.adapters.apiUrl}/privacy`));
}
