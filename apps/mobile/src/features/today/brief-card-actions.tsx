import type { DueCard } from '@focus/client';
import { addDays, type Day } from '@focus/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';

import { useToday } from '../../data/use-now';
import { Button } from '../../ui/button';
import { DaySheet } from '../../ui/day-field';
import { HStack } from '../../ui/layout';
import { Shortcuts } from '../../ui/shortcuts';
import { useStartFocus } from '../timer/use-start-focus';
import { useDueCardActions } from './use-due-card-actions';

/** Whatever is done with the card leads on to the next step. */
export function BriefCardActions({ card, onNext }: { card: DueCard; onNext: () => void }) {
  const today = useToday();
  const startFocus = useStartFocus();
  const { complete, postpone } = useDueCardActions();
  const [isPostponing, setIsPostponing] = useState(false);

  const laterDays = [
    { label: 'Today', value: today },
    { label: 'Tomorrow', value: addDays(today, 1) },
    { label: 'In a week', value: addDays(today, 7) },
  ].filter(({ value }) => value > card.dueDate);

  async function goOnAfter(action: Promise<boolean>) {
    if (await action) onNext();
  }
  const postponeTo = (day: Day) => goOnAfter(postpone(card, day));

  return (
    <>
      <HStack gap="sm" wrap>
        <Button
          label="Done"
          icon={Check}
          variant="neutral"
          small
          grow
          onPress={() => goOnAfter(complete(card))}
        />
        <Button
          label="Postpone"
          icon={CalendarClock}
          variant="neutral"
          small
          grow
          onPress={() => setIsPostponing(true)}
        />
        <Button label="Next" variant="neutral" small grow onPress={onNext} />
      </HStack>
      <Button label="Focus" icon={Play} iconFilled onPress={() => goOnAfter(startFocus(card.id))} />

      {isPostponing && (
        <DaySheet
          title="Postpone to"
          value={null}
          onChoose={postponeTo}
          onClose={() => setIsPostponing(false)}
        >
          <Shortcuts options={laterDays} onChoose={postponeTo} />
        </DaySheet>
      )}
    </>
  );
}
