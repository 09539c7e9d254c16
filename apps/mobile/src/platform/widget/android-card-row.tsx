import { createURL } from 'expo-linking';
import { FlexWidget, SvgWidget, TextWidget, type HexColor } from 'react-native-android-widget';

import { palettes, space, TOUCH_TARGET, type Colors, type Scheme } from '../../ui/tokens';
import type { WidgetCard } from './types';

/** A tick's id is fixed as its box is drawn, so a tap that Android delivers twice counts once. */
export function AndroidCardRow({
  card,
  scheme,
  drawingId,
}: {
  card: WidgetCard;
  scheme: Scheme;
  drawingId: string;
}) {
  const colors = palettes[scheme];

  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        flexDirection: 'row',
        borderTopWidth: 1,
        borderTopColor: colors.divider,
      }}
    >
      <FlexWidget
        clickAction="TICK"
        clickActionData={{ id: `${drawingId}:${card.id}`, cardId: card.id, isDone: !card.isDone }}
        accessibilityLabel={`${card.isDone ? 'Reopen' : 'Complete'} ${card.title}`}
        style={{ width: 52, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' }}
      >
        <SvgWidget svg={tickBox(card.isDone, colors)} style={{ width: 22, height: 22 }} />
      </FlexWidget>

      <FlexWidget
        clickAction="OPEN_URI"
        clickActionData={{ uri: createURL(`card/${card.id}`) }}
        accessibilityLabel={`${card.title}, ${card.projectName}`}
        style={{
          flex: 1,
          width: 0,
          height: TOUCH_TARGET,
          flexDirection: 'row',
          alignItems: 'center',
          flexGap: space.sm,
          paddingRight: space.gutter,
        }}
      >
        <FlexWidget style={{ flex: 2, width: 0 }}>
          <TextWidget
            text={card.title}
            maxLines={1}
            truncate="END"
            style={{
              fontSize: 14,
              fontWeight: '500',
              color: card.isDone ? colors.textMuted : colors.text,
            }}
          />
        </FlexWidget>
        <FlexWidget style={{ flex: 1, width: 0, alignItems: 'flex-end' }}>
          <TextWidget
            text={card.projectName}
            maxLines={1}
            truncate="END"
            style={{ fontSize: 12, color: colors.textMuted }}
          />
        </FlexWidget>
        <AndroidDot color={card.tint[scheme]} size={8} />
      </FlexWidget>
    </FlexWidget>
  );
}

export function AndroidDot({ color, size }: { color: HexColor; size: number }) {
  return (
    <FlexWidget
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: color }}
    />
  );
}

/** The library has no checkbox. */
function tickBox(isTicked: boolean, colors: Colors): string {
  const box = '<rect x="1" y="1" width="20" height="20" rx="6"';
  const shapes = isTicked
    ? `${box} fill="${colors.textSecondary}"/><path d="M6 11.5l3.5 3.5L16 8" stroke="${colors.surface}" stroke-width="2"/>`
    : `${box} stroke="${colors.outline}" stroke-width="1.5"/>`;

  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 22 22" fill="none">${shapes}</svg>`;
}
