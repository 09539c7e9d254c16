import { useEffect } from 'react';

import { useDevice } from '../../data/app-context';
import { showError } from '../../ui/toasts';

export function useRefusalToasts(): void {
  const { sync } = useDevice();
  useEffect(() => sync.onRefused((reason) => showError('Not allowed', reason)), [sync]);
}
