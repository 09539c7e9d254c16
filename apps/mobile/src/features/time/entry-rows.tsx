import type { ListedEntry } from '@focus/client';
import { endOfEntry, formatDuration, type Session, type TimesheetTask } from '@focus/domain';
import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useUserId } from '../../data/app-context';
import { useFormat, type Format } from '../../data/use-format';
import { Icon, type Glyph } from '../../ui/icon';
import { HStack } from '../../ui/layout';
import { Row } from '../../ui/row';
import { ProjectLine, Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { makeStyles } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

const SOURCES = { timer: '', manual: 'Manual', import: 'Imported' };

export const openEntry = (entry: ListedEntry) => router.push(`/entry/${entry.id}`);

export function timeSpanOf(entry: Pick<Session, 'start' | 'durationSec'>, format: Format): string {
  return `${format.time(entry.start)}–${format.time(endOfEntry(entry))}`;
}

const dotted = (...parts: (string | false)[]) => parts.filter(Boolean).join(' · ');

/** A task's only entry of the day. */
export function EntryRow({ entry }: { entry: ListedEntry }) {
  const detail = dotted(timeSpanOf(entry, useFormat()), SOURCES[entry.source]);

  return (
    <Touchable onPress={() => openEntry(entry)}>
      <Row
        title={entry.task}
        subtitle={
          <>
            <TaskLine entry={entry} detail={detail} />
            <NoteAndMarks entry={entry} />
          </>
        }
        trailing={<Duration totalSec={entry.durationSec} />}
      />
    </Touchable>
  );
}

export function TaskRow({
  task: { entries, totalSec },
  isUnfolded,
  onPress,
}: {
  task: TimesheetTask<ListedEntry>;
  isUnfolded: boolean;
  onPress: () => void;
}) {
  return (
    <Touchable aria-expanded={isUnfolded} onPress={onPress}>
      <Row
        title={entries[0].task}
        subtitle={
          <>
            <TaskLine
              entry={entries[0]}
              detail={`${entries.length} sessions`}
              icon={isUnfolded ? ChevronUp : ChevronDown}
            />
            <Marks entries={entries} />
          </>
        }
        trailing={<Duration totalSec={totalSec} />}
      />
    </Touchable>
  );
}

/** One of the entries under an unfolded `TaskRow`. */
export function SessionRow({ entry }: { entry: ListedEntry }) {
  const styles = useStyles();
  const format = useFormat();

  return (
    <Touchable onPress={() => openEntry(entry)} style={styles.session}>
      <Row
        title={dotted(timeSpanOf(entry, format), SOURCES[entry.source])}
        color="textSecondary"
        subtitle={<NoteAndMarks entry={entry} />}
        trailing={formatDuration(entry.durationSec)}
      />
    </Touchable>
  );
}

/** The detail takes a line of its own where long names leave it no room. */
function TaskLine({ entry, detail, icon }: { entry: ListedEntry; detail: string; icon?: Glyph }) {
  const person = entry.userId !== useUserId() && entry.personName;

  return (
    <HStack gap="xs" wrap>
      <ProjectLine color={entry.color}>{`${dotted(person, entry.projectName)} ·`}</ProjectLine>
      <Text variant="meta" color="textMuted">
        {detail}
      </Text>
      {icon && <Icon glyph={icon} color="textMuted" size={14} />}
    </HStack>
  );
}

function NoteAndMarks({ entry }: { entry: ListedEntry }) {
  return (
    <>
      {entry.note !== '' && (
        <Text variant="meta" color="textSecondary" numberOfLines={2}>
          {entry.note}
        </Text>
      )}
      <Marks entries={[entry]} />
    </>
  );
}

function Marks({ entries }: { entries: ListedEntry[] }) {
  const states = new Set(entries.map((entry) => entry.billedState));
  const hasOverlap = entries.some((entry) => entry.hasOverlap);
  const isMixed = states.size > 1;
  if (!hasOverlap && !isMixed && states.has('unbilled')) return null;

  return (
    <HStack gap="xs" wrap>
      {hasOverlap && <Tag label="Overlaps" tone="warning" icon={TriangleAlert} />}
      {states.has('billed') && <Tag label={isMixed ? 'Partly billed' : 'Billed'} tone="success" />}
      {states.has('notBillable') && <Tag label={isMixed ? 'Partly billable' : 'Not billable'} />}
    </HStack>
  );
}

function Duration({ totalSec }: { totalSec: number }) {
  return (
    <Text weight="medium" tabular>
      {formatDuration(totalSec)}
    </Text>
  );
}

const useStyles = makeStyles((colors) => ({
  session: { paddingLeft: space.gutter, backgroundColor: colors.background },
}));
