import { Linking } from 'react-native';

import { useAction } from '../../data/use-action';

export function useOpenPrivacyPage() {
  return useAction((device) => Linking.openURL(`${device.adapters.apiUrl}/privacy`));
}
