import {
  Button,
  Circle,
  Divider,
  HStack,
  Image,
  Link,
  Spacer,
  Text,
  VStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  background,
  buttonStyle,
  containerBackground,
  contentShape,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  shapes,
  strikethrough,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetTick } from '@focus/client';
import type { WidgetEnvironment } from 'expo-widgets';

import type { Colors, Scheme } from '../../ui/tokens';
import type { Tint, WidgetCard, WidgetPage, WidgetWeekday } from './types';

export interface IosCalendarProps {
  /** Absent in the system's placeholder. */
  page?: WidgetPage;
  /** Those that the app has yet to take. */
  ticks: WidgetTick[];
  palettes: Record<Scheme, Colors>;
  todayUrl: string;
  cardsUrl: string;
}

/**
 * The build turns this function into text, which the widget's own process runs. So all of its parts
 * are inside it, and it can use nothing but its arguments and the imports from `@expo/ui`.
 */
export function IosCalendar(props: IosCalendarProps, environment: WidgetEnvironment) {
  'widget';

  const { page, ticks } = props;
  const scheme = environment.colorScheme === 'dark' ? 'dark' : 'light';
  const colors = props.palettes[scheme];
  const isLarge = environment.widgetFamily === 'systemLarge';
  const surface = [containerBackground(colors.surface, 'widget'), widgetURL(props.todayUrl)];
  if (!page) return <Text modifiers={surface}>Calendar</Text>;

  const ink = (size: number, weight: 'regular' | 'semibold' | 'bold', color: string) => [
    font({ size, weight }),
    foregroundStyle(color),
    lineLimit(1),
  ];

  const dot = (tint: Tint, size: number, key?: string) => (
    <Circle
      key={key}
      modifiers={[foregroundStyle(tint[scheme]), frame({ width: size, height: size })]}
    />
  );

  const weekdayColumn = (weekday: WidgetWeekday) => (
    <VStack key={weekday.day} spacing={isLarge ? 3 : 1} modifiers={[frame({ maxWidth: Infinity })]}>
      <Text modifiers={ink(11, 'semibold', colors.textMuted)}>{weekday.initial}</Text>
      <Text
        modifiers={ink(13, 'semibold', weekday.isToday ? colors.onAccent : colors.text).concat(
          frame({ width: isLarge ? 28 : 22, height: isLarge ? 28 : 22 }),
          weekday.isToday ? [background(colors.accent, shapes.circle())] : [],
        )}
      >
        {weekday.number}
      </Text>
      <HStack spacing={2} modifiers={[frame({ height: 6 })]}>
        <Spacer minLength={0} />
        {weekday.dots.map((tint, index) => dot(tint, 4, `dot${index}`))}
        <Spacer minLength={0} />
      </HStack>
    </VStack>
  );

  const cardRow = (card: WidgetCard) => {
    const latest = ticks.filter((tick) => tick.cardId === card.id).pop();
    const isDone = latest ? latest.isDone : card.isDone;
    const height = isLarge ? 40 : 29;

    // What a button returns is merged into the props.
    const tick = () => ({
      ticks: ticks.concat({
        id: `${Date.now()}:${ticks.length}`,
        cardId: card.id,
        isDone: !isDone,
      }),
    });

    return (
      <VStack key={card.id} spacing={0}>
        <Divider />
        <HStack spacing={0}>
          <Button
            target={card.id}
            onPress={tick}
            modifiers={[
              buttonStyle('plain'),
              accessibilityLabel(`${isDone ? 'Reopen' : 'Complete'} ${card.title}`),
            ]}
          >
            <Image
              systemName={isDone ? 'checkmark.square.fill' : 'square'}
              size={20}
              color={isDone ? colors.textSecondary : colors.outline}
              modifiers={[frame({ width: 44, height }), contentShape(shapes.rectangle())]}
            />
          </Button>
          <Link destination={`${props.cardsUrl}/${card.id}`}>
            <HStack spacing={6} modifiers={[frame({ height })]}>
              <Text
                modifiers={ink(14, 'regular', isDone ? colors.textMuted : colors.text).concat(
                  strikethrough({ isActive: isDone, pattern: 'solid' }),
                  layoutPriority(1),
                )}
              >
                {card.title}
              </Text>
              <Spacer />
              <Text modifiers={ink(12, 'regular', colors.textMuted)}>{card.projectName}</Text>
              {dot(card.tint, 8)}
            </HStack>
          </Link>
        </HStack>
      </VStack>
    );
  };

  return (
    <VStack spacing={isLarge ? 6 : 2} modifiers={surface}>
      <HStack alignment="bottom">
        <VStack alignment="leading" spacing={0}>
          {isLarge && <Text modifiers={ink(13, 'semibold', colors.accent)}>{page.weekday}</Text>}
          <Text modifiers={ink(isLarge ? 22 : 15, 'bold', colors.text)}>{page.date}</Text>
        </VStack>
        <Spacer />
        <VStack alignment="trailing" spacing={0}>
          <Text modifiers={ink(13, 'semibold', colors.text)}>{page.remaining}</Text>
          {isLarge && <Text modifiers={ink(13, 'regular', colors.textMuted)}>{page.projects}</Text>}
        </VStack>
      </HStack>
      <HStack spacing={0}>{page.week.map(weekdayColumn)}</HStack>
      <VStack
        spacing={0}
        modifiers={[
          frame({ maxHeight: Infinity, alignment: page.cards.length > 0 ? 'top' : 'center' }),
        ]}
      >
        {page.cards.length > 0 ? (
          page.cards.slice(0, isLarge ? 5 : 2).map(cardRow)
        ) : (
          <Text modifiers={ink(14, 'regular', colors.textSecondary)}>{page.message}</Text>
        )}
      </VStack>
    </VStack>
  );
}
