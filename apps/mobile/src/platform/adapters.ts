import type { DeviceAdapters, SqlDriver } from '@focus/client';

import type { AccountAdapters } from './accounts/types';
import type { BillingAdapters } from './billing/types';
import type { ImportAdapters } from './imports/types';
import type { Locale } from './locale';
import type { ShareFile } from './share-file-types';
import type { TimerAdapters } from './timer/types';
import type { TriggerAdapters } from './triggers/types';
import type { WidgetAdapters } from './widget/types';

/** All that the app needs of the phone or browser. An entry point hands it to `start`. */
export interface Adapters {
  device: Omit<DeviceAdapters, 'database'>;
  openDatabase: () => Promise<SqlDriver>;
  locale: Locale;
  shareFile: ShareFile;
  /** Calls back when the network returns. Returns the function that stops it. */
  watchNetwork: (onConnected: () => void) => () => void;

  accounts: AccountAdapters;
  billing: BillingAdapters;
  imports: ImportAdapters;
  timer: TimerAdapters;
  triggers: TriggerAdapters;
  widget: WidgetAdapters;
}
