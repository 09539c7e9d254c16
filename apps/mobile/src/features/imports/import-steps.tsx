import { importBoard, importTime, type ImportOutcome } from '@focus/client';
import { InputError } from '@focus/domain';
import { useState } from 'react';

import { useBusyAction } from '../../data/use-action';
import { ColumnsStep } from './columns-step';
import { DateOrderStep } from './date-order-step';
import { OutcomeStep } from './outcome-step';
import { ProgressStep } from './progress-step';
import { ReviewStep } from './review-step';
import { useAnswers } from './use-answers';
import type { ImportFile, OpenFile } from './use-import-file';
import { useProgress } from './use-progress';

type Props = Omit<ImportFile, 'file' | 'pick'> & { file: OpenFile };

/** From a file that has been read, through its open questions, to the finished import. */
export function ImportSteps({ file, failure, reading, setOptions, close }: Props) {
  const { plan } = file;
  const [isMatching, setIsMatching] = useState(false);
  const [outcome, setOutcome] = useState<ImportOutcome>();
  const answers = useAnswers(plan);
  const sending = useProgress();
  const frame = { failure, onCancel: close };

  const send = useBusyAction(async (device) => {
    const given = answers.take();
    // The open question may have scrolled out of sight.
    if (!given) throw new InputError('Answer the questions at the top first.');

    await sending.track(async (progress) => {
      progress.onProgress(0);
      const settings = { ...given, ...progress, fileName: file.name };
      setOutcome(
        plan.source === 'trello'
          ? await importBoard(device, plan, settings)
          : await importTime(device, plan, settings),
      );
    });
  });

  if (outcome) return <OutcomeStep source={plan.source} outcome={outcome} onDone={close} />;
  if (sending.percent !== undefined) return <ProgressStep task="sending" {...sending} />;
  if (reading.percent !== undefined) return <ProgressStep task="reading" {...reading} />;

  if (plan.source !== 'trello' && (isMatching || plan.question?.about === 'columns')) {
    return (
      <ColumnsStep
        frame={isMatching ? { failure, onCancel: () => setIsMatching(false) } : frame}
        plan={plan}
        onMatched={async (columns) => {
          await setOptions({ columns });
          setIsMatching(false);
        }}
      />
    );
  }
  if (plan.source !== 'trello' && plan.question?.about === 'dateOrder') {
    return (
      <DateOrderStep
        frame={frame}
        example={plan.question}
        onChoose={(dateOrder) => setOptions({ dateOrder })}
      />
    );
  }
  return (
    <ReviewStep
      frame={frame}
      file={file}
      answers={answers}
      onTimeZone={(timeZone) => setOptions({ timeZone })}
      onMatchColumns={() => setIsMatching(true)}
      onImport={() => send.run()}
    />
  );
}
