import { createContext, use, useLayoutEffect, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { createStore } from 'zustand';

import { makeStyles } from '../../../ui/theme';
import { radius, space } from '../../../ui/tokens';
import { shiftOf, type Gap } from './geometry';

export const GLIDE = { duration: 160 };

export interface DragState {
  lifted?: { id: string; size: number };
  landing?: Gap & { listId: string };
}

/** The list that items are dragged in. They follow `state` without rendering again. */
export const Reorderable = createContext<{
  listId: string;
  ids: string[];
  state: { getState: () => DragState; subscribe: (listener: () => void) => () => void };
}>({ listId: '', ids: [], state: createStore(() => ({})) });

/** An item that slides aside for the lifted one, and hides while it is the lifted one itself. */
export function GivingWay({
  id,
  horizontal,
  style,
  ...view
}: Pick<ViewProps, 'style' | 'onLayout'> & {
  id: string;
  horizontal?: boolean;
  children: ReactNode;
}) {
  const { listId, ids, state } = use(Reorderable);
  const shift = useSharedValue(0);
  const opacity = useSharedValue(1);

  useLayoutEffect(() => {
    const index = ids.indexOf(id);

    function follow(travel: (to: number) => number) {
      const { lifted, landing } = state.getState();
      const from = lifted && ids.includes(lifted.id) ? ids.indexOf(lifted.id) : null;
      const to = landing?.listId === listId ? landing.index : null;

      shift.set(travel(shiftOf(index, { from, to, size: lifted?.size ?? 0 })));
      opacity.set(id === lifted?.id ? 0 : 1);
    }

    // A new order has moved the item already, so its shift must change in the same frame.
    follow((to) => to);
    return state.subscribe(() => follow((to) => withTiming(to, GLIDE)));
  }, [state, listId, ids, id, shift, opacity]);

  const motion = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [horizontal ? { translateX: shift.get() } : { translateY: shift.get() }],
  }));

  return <Animated.View {...view} style={[style, motion]} />;
}

/** Outlines where a card would land. It goes first in the list's content, and takes no room. */
export function GapOutline() {
  const styles = useStyles();
  const { listId, state } = use(Reorderable);
  const gap = useSharedValue({ start: 0, size: 0 });

  useLayoutEffect(
    () =>
      state.subscribe(() => {
        const { lifted, landing } = state.getState();
        const size = lifted && landing?.listId === listId ? lifted.size - space.sm : 0;
        gap.set({ start: size > 0 && landing ? landing.start : 0, size });
      }),
    [state, listId, gap],
  );

  const place = useAnimatedStyle(() => {
    const { start, size } = gap.get();
    return { opacity: size > 0 ? 1 : 0, height: size, transform: [{ translateY: start }] };
  });

  return <Animated.View style={[styles.outline, place]} />;
}

const useStyles = makeStyles((colors) => ({
  outline: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radius.control,
    pointerEvents: 'none',
  },
}));
