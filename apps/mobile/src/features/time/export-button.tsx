import { exportTimesheet, type TimesheetFilter } from '@focus/client';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import { useAdapters } from '../../data/app-context';
import { useBusyAction } from '../../data/use-action';
import { Button } from '../../ui/button';

export function ExportButton({ filter, disabled }: { filter: TimesheetFilter; disabled: boolean }) {
  const { shareFile } = useAdapters();
  const [percent, setPercent] = useState(0);

  const { run, isBusy } = useBusyAction(async (device) => {
    setPercent(0);
    await shareFile(await exportTimesheet(device, filter, setPercent));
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
