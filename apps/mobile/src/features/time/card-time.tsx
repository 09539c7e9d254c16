import { cardSessions, cardTotalSec } from '@focus/client';
import { dayOf, formatDuration } from '@focus/domain';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';

import { useFormat } from '../../data/use-format';
import { useTimeZone, useToday } from '../../data/use-now';
import { useQuery } from '../../data/use-query';
import { Avatar } from '../../ui/avatar';
import { Icon } from '../../ui/icon';
import { RowGroup, Section } from '../../ui/panel';
import { LinkRow, Row } from '../../ui/row';
import { Touchable } from '../../ui/touchable';
import { openEntry, timeSpanOf } from './entry-rows';

export const addTimeTo = (cardId: string) => router.push(`/entry/new?cardId=${cardId}`);

export function CardTime({ cardId }: { cardId: string }) {
  const format = useFormat();
  const today = useToday();
  const timeZone = useTimeZone();
  const totalSec = useQuery(cardTotalSec(cardId));
  const sessions = useQuery(cardSessions(cardId));
  if (totalSec === undefined || !sessions) return null;

  const { latest, count } = sessions;
  return (
    <Section title="Logged time" trailing={formatDuration(totalSec)}>
      <RowGroup>
        {latest && (
          <Touchable onPress={() => openEntry(latest)}>
            <Row
              title={`${format.dayName(dayOf(latest.start, timeZone), today)} ${timeSpanOf(latest, format)}`}
              leading={<Avatar person={{ ...latest, displayName: latest.personName }} />}
              trailing={formatDuration(latest.durationSec)}
            />
          </Touchable>
        )}
        {count > 1 && (
          <LinkRow
            title={`All ${count} sessions`}
            color="textSecondary"
            onPress={() => router.push(`/card-time/${cardId}`)}
          />
        )}
        <Touchable onPress={() => addTimeTo(cardId)}>
          <Row
            title="Add time"
            color="textSecondary"
            leading={<Icon glyph={Plus} color="textSecondary" />}
          />
        </Touchable>
      </RowGroup>
    </Section>
  );
}
