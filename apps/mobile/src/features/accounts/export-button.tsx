import { exportAccount } from '@focus/client';
import Download from 'lucide-react-native/icons/download';

import { useToday } from '../../data/use-now';
import { useShareFile } from '../../data/use-share-file';
import { Button } from '../../ui/button';

export function ExportButton() {
  const name = `focus-timer-export-${useToday()}.zip`;

  const { run, isBusy } = useShareFile(async (device) => ({
    name,
    mimeType: 'application/zip',
    content: await exportAccount(device),
  }));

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
