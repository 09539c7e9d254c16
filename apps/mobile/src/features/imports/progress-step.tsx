import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ProgressRing } from '../../ui/progress-ring';
import { Screen } from '../../ui/screen';

const TASKS = {
  reading: { title: 'Reading the file', message: 'Nothing is added yet.' },
  sending: {
    title: 'Importing',
    message: 'You can use the other tabs meanwhile. If it is cut off, choose the same file again.',
  },
};

export function ProgressStep({
  task,
  percent = 0,
  stop,
}: {
  task: keyof typeof TASKS;
  percent: number | undefined;
  stop: () => void;
}) {
  const { title, message } = TASKS[task];
  const ring = <ProgressRing label={title} percent={percent} />;

  return (
    <Screen title="Import" footer={<Button label="Stop" variant="neutral" onPress={stop} />}>
      <EmptyState picture={ring} title={title} message={message} />
    </Screen>
  );
}
