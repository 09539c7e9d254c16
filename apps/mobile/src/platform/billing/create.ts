import { pickLogo } from './pick-logo';
import type { BillingAdapters } from './types';

export function createBillingAdapters(): BillingAdapters {
  return { pickLogo };
}
