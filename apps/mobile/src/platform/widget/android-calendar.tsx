import { createURL } from 'expo-linking';
import { FlexWidget, ListWidget, TextWidget } from 'react-native-android-widget';

import { palettes, radius, space, type Scheme } from '../../ui/tokens';
import { AndroidCardRow, AndroidDot } from './android-card-row';
import type { WidgetPage, WidgetWeekday } from './types';

/** The library calls these components as plain functions, so they can use no hook or fragment. */
export function AndroidCalendar({
  page,
  scheme,
  drawingId,
}: {
  page: WidgetPage;
  scheme: Scheme;
  drawingId: string;
}) {
  const colors = palettes[scheme];

  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        height: 'match_parent',
        borderRadius: radius.sheet,
        backgroundColor: colors.surface,
      }}
    >
      <FlexWidget
        clickAction="OPEN_URI"
        clickActionData={{ uri: createURL('today') }}
        accessibilityLabel={`${page.weekday} ${page.date}. ${page.remaining || page.message}`}
        style={{ width: 'match_parent', paddingTop: space.md, flexGap: space.xs }}
      >
        <Heading page={page} scheme={scheme} />
        <FlexWidget
          style={{ width: 'match_parent', flexDirection: 'row', paddingHorizontal: space.xs }}
        >
          {page.week.map((weekday) => (
            <Weekday key={weekday.day} weekday={weekday} scheme={scheme} />
          ))}
        </FlexWidget>
        {page.cards.length === 0 && (
          <TextWidget
            text={page.message}
            style={{ fontSize: 14, color: colors.textSecondary, paddingHorizontal: space.gutter }}
          />
        )}
      </FlexWidget>

      {page.cards.length > 0 && (
        <ListWidget>
          {page.cards.map((card) => (
            <AndroidCardRow key={card.id} card={card} scheme={scheme} drawingId={drawingId} />
          ))}
        </ListWidget>
      )}
    </FlexWidget>
  );
}

function Heading({ page, scheme }: { page: WidgetPage; scheme: Scheme }) {
  const colors = palettes[scheme];
  const small = { fontSize: 13, fontWeight: '600' } as const;

  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        flexDirection: 'row',
        justifyContent: 'space-between',
        alignItems: 'flex-end',
        paddingHorizontal: space.gutter,
      }}
    >
      <FlexWidget>
        <TextWidget text={page.weekday} style={{ ...small, color: colors.accent }} />
        <TextWidget
          text={page.date}
          style={{ fontSize: 22, fontWeight: '700', color: colors.text }}
        />
      </FlexWidget>
      <FlexWidget style={{ alignItems: 'flex-end' }}>
        <TextWidget text={page.remaining} style={{ ...small, color: colors.text }} />
        <TextWidget text={page.projects} style={{ fontSize: 13, color: colors.textMuted }} />
      </FlexWidget>
    </FlexWidget>
  );
}

function Weekday({ weekday, scheme }: { weekday: WidgetWeekday; scheme: Scheme }) {
  const colors = palettes[scheme];
  const { initial, number, isToday, dots } = weekday;

  return (
    <FlexWidget style={{ flex: 1, width: 0, alignItems: 'center', flexGap: 2 }}>
      <TextWidget
        text={initial}
        style={{ fontSize: 11, fontWeight: '600', color: colors.textMuted }}
      />
      <FlexWidget
        style={{
          width: 28,
          height: 28,
          alignItems: 'center',
          justifyContent: 'center',
          borderRadius: 14,
          backgroundColor: isToday ? colors.accent : colors.surface,
        }}
      >
        <TextWidget
          text={number}
          allowFontScaling={false}
          style={{
            fontSize: 14,
            fontWeight: isToday ? '700' : '400',
            color: isToday ? colors.onAccent : colors.text,
          }}
        />
      </FlexWidget>
      <FlexWidget style={{ height: 10, flexDirection: 'row', flexGap: 2 }}>
        {dots.map((tint, index) => (
          <AndroidDot key={index} color={tint[scheme]} size={4} />
        ))}
      </FlexWidget>
    </FlexWidget>
  );
}
