import type { ListedTrigger } from '@focus/client';
import { derivedId } from '@focus/domain';

import type { Locale } from '../../platform/locale';
import type { LocalNotification, Notifications } from '../../platform/timer/types';
import { describeCondition } from './describe-condition';

const SCHEDULED_PREFIX = 'trigger:weekly:';

export function promptFor(trigger: ListedTrigger, locale: Locale): LocalNotification {
  const { id, cardId, cardTitle } = trigger;
  const prompt = { id: `trigger:${id}`, body: describeCondition(trigger.condition, locale) };

  if (cardId === null) return { ...prompt, title: 'Play your daily brief?', url: '/brief' };
  if (cardTitle === null) {
    return { ...prompt, title: 'Choose another card to focus on', url: `/trigger/${id}` };
  }
  return { ...prompt, title: `Start focus on ${cardTitle}?`, url: `/timer?cardId=${cardId}` };
}

/**
 * Makes the scheduled notifications match the time of day triggers. One that is already right is
 * left alone: scheduling it again just as it falls due would put it off by a week.
 */
export async function scheduleWeeklyPrompts(
  notifications: Notifications,
  triggers: ListedTrigger[],
  locale: Locale,
): Promise<void> {
  const wanted = triggers.flatMap((trigger) => weeklyPromptsOf(trigger, locale));
  const scheduledIds = await notifications.scheduledIds();

  for (const id of scheduledIds.filter((id) => id.startsWith(SCHEDULED_PREFIX))) {
    if (!wanted.some(({ prompt }) => prompt.id === id)) await notifications.cancel(id);
  }
  for (const { prompt, time } of wanted) {
    if (!scheduledIds.includes(prompt.id)) await notifications.schedule(prompt, time);
  }
}

/** Each id follows from the content, so a prompt that has changed is another one. */
function weeklyPromptsOf(trigger: ListedTrigger, locale: Locale) {
  const { condition, isEnabled } = trigger;
  if (condition.type !== 'timeOfDay' || !isEnabled) return [];

  const prompt = promptFor(trigger, locale);
  const [hour = 0, minute = 0] = condition.time.split(':').map(Number);

  return condition.weekdays.map((weekday) => {
    const time = { weekday, hour, minute };
    const id = SCHEDULED_PREFIX + derivedId(JSON.stringify([prompt, time]));
    return { prompt: { ...prompt, id }, time };
  });
}
