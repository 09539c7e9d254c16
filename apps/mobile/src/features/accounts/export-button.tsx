import { exportAccount } from '@focus/client';
import Download from 'lucide-react-native/icons/download';

import { useAdapters } from '../../data/app-context';
import { useBusyAction } from '../../data/use-action';
import { useToday } from '../../data/use-now';
import { Button } from '../../ui/button';

export function ExportButton() {
  const { shareFile } = useAdapters();
  const name = `focus-timer-export-${useToday()}.zip`;

  const { run, isBusy } = useBusyAction(async (device) =>
    shareFile({ name, mimeType: 'application/zip', content: await exportAccount(device) }),
  );

  return (
    <Button
      label="Export everything"
      variant="neutral"
      icon={Download}
      small
      busy={isBusy}
      onPress={() => run()}
    />
  );
}
