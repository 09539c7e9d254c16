import CloudOff from 'lucide-react-native/icons/cloud-off';

import { useIsOffline } from '../../data/app-context';
import { useFormat } from '../../data/use-format';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { TimeZoneField } from '../../ui/time-zone-field';
import { WorkspaceField } from '../billing/workspace-field';
import { BoardSummary } from './board-summary';
import { ProblemList } from './problem-list';
import { StepScreen, type StepFrame } from './step-screen';
import { TimeFindings } from './time-findings';
import { TimeQuestions } from './time-questions';
import { TimeSummary } from './time-summary';
import type { Answers } from './use-answers';
import type { OpenFile } from './use-import-file';

/** What the file holds, and the questions that it leaves open. Nothing is written yet. */
export function ReviewStep({
  frame,
  file: { name, options, plan },
  answers,
  onTimeZone,
  onMatchColumns,
  onImport,
}: {
  frame: StepFrame;
  file: OpenFile;
  answers: Answers;
  onTimeZone: (timeZone: string) => unknown;
  onMatchColumns: () => void;
  onImport: () => unknown;
}) {
  const format = useFormat();
  const isOffline = useIsOffline();
  const isBoard = plan.source === 'trello';

  return (
    <StepScreen
      title="Check and import"
      frame={frame}
      footer={
        <>
          {isOffline && <Banner icon={CloudOff} message="Importing needs a connection." />}
          <Button
            label={
              isBoard ? 'Import board' : `Import ${format.count(plan.entries.length, 'entry')}`
            }
            disabled={!answers.workspaceId || (!isBoard && plan.entries.length === 0)}
            onPress={onImport}
          />
        </>
      }
    >
      {isBoard ? (
        <BoardSummary plan={plan} />
      ) : (
        <>
          <TimeSummary fileName={name} plan={plan} billedThrough={answers.billedThrough} />
          <TimeQuestions plan={plan} answers={answers} />
        </>
      )}
      <TimeZoneField
        label="Time zone"
        hint={isBoard ? 'Decides the day on which each card is due' : 'Of the times in the file'}
        value={options.timeZone}
        onChange={onTimeZone}
      />
      <WorkspaceField
        value={answers.workspaceId}
        onChange={(workspaceId) => answers.give({ workspaceId })}
      />
      <ProblemList title={isBoard ? 'Warnings' : 'Rows left out'} problems={plan.problems} />
      {!isBoard && (
        <>
          <TimeFindings plan={plan} answers={answers} />
          <Button label="Match columns yourself" variant="neutral" small onPress={onMatchColumns} />
        </>
      )}
    </StepScreen>
  );
}
