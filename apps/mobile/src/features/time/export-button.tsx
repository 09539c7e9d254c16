import { exportTimesheet, type TimesheetFilter } from '@focus/client';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import { useShareFile } from '../../data/use-share-file';
import { Button } from '../../ui/button';

export function ExportButton({ filter, disabled }: { filter: TimesheetFilter; disabled: boolean }) {
  const [percent, setPercent] = useState(0);

  const { run, isBusy } = useShareFile((device) => {
    setPercent(0);
    return exportTimesheet(device, filter, setPercent);
  });

  return (
    <Button
      label={isBusy ? `${percent}%` : 'Export CSV'}
      spokenLabel="Export CSV"
      icon={Share}
      variant="plain"
      small
      busy={isBusy}
      disabled={disabled}
      onPress={run}
    />
  );
}
