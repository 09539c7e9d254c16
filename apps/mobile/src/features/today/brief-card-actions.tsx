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
import { useStartFocus } from '../timer/use-start-focus';
import { useDueCardActions } from './use-due-card-actions';

/** Whatever is done with the card leads on to the next step. */
export function BriefCardActions({ card, onNext }: { card: DueCard; onNext: () => void }) {
  const today = useToday();
  const startFocus = useStartFocus();
  const { complete, postpone } = useDueCardActions();
  const [isPostponing, setIsPostponing] = useState(false);

  const laterDays = [
    { label: 'Today', day: today },
    { label: 'Tomorrow', day: addDays(today, 1) },
    { label: 'In a week', day: addDays(today, 7) },
  ].filter(({ day }) => day > card.dueDate);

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
          <HStack gap="sm" wrap>
            {laterDays.map(({ label, day }) => (
              <Button
                key={label}
                label={label}
                variant="neutral"
                small
                grow
                onPress={() => postponeTo(day)}
              />
            ))}
          </HStack>
        </DaySheet>
      )}
    </>
  );
}
