import { dailyBrief } from '@focus/client';
import { formatDuration } from '@focus/domain';
import { router } from 'expo-router';
import { useState } from 'react';

import { useTimeZone, useToday } from '../../data/use-now';
import { useQuery } from '../../data/use-query';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { SubtaskChecklist } from '../boards/subtask-checklist';
import { BriefCardActions } from './brief-card-actions';
import { BriefProgress, StepHeading } from './brief-step';
import { DueCardStatus } from './due-card-status';
import { YesterdayTime } from './yesterday-time';

/**
 * One step for each due card, and a last one for yesterday's time. The steps follow the live list,
 * so a card that a teammate finishes meanwhile never comes up.
 */
export function BriefScreen() {
  const today = useToday();
  const brief = useQuery(dailyBrief(today, useTimeZone()));
  const [passedIds, setPassedIds] = useState<string[]>([]);
  if (!brief) return <Screen title="Daily brief" />;

  const cards = [...brief.overdue, ...brief.dueToday];
  const ahead = cards.filter(({ id }) => !passedIds.includes(id));
  const [card] = ahead;
  const previousId = passedIds.filter((id) => cards.some((each) => each.id === id)).at(-1);

  const next = card && (() => setPassedIds([...passedIds, card.id]));
  const back = () => setPassedIds(passedIds.filter((id) => id !== previousId));

  return (
    <Screen
      title="Daily brief"
      footer={
        card && next ? (
          <BriefCardActions key={card.id} card={card} onNext={next} />
        ) : (
          <Button label="Finish brief" onPress={() => router.dismissTo('/today')} />
        )
      }
    >
      <BriefProgress
        step={passedIds.length + 1}
        stepCount={passedIds.length + ahead.length + 1}
        onBack={previousId ? back : undefined}
      />
      {card ? (
        <>
          <StepHeading
            label={card.dueDate < today ? 'Overdue' : 'Due today'}
            tone={card.dueDate < today ? 'danger' : 'accent'}
            title={card.title}
          >
            <DueCardStatus card={card} />
          </StepHeading>
          <SubtaskChecklist cardId={card.id} />
        </>
      ) : (
        <>
          <StepHeading
            label="Yesterday’s time"
            tone="info"
            title={formatDuration(brief.yesterday.totalSec)}
          />
          <YesterdayTime projects={brief.yesterday.projects} />
        </>
      )}
    </Screen>
  );
}
