import { createStore } from 'zustand';

import {
  COLUMNS,
  landingOf,
  type Landing,
  type Lifted,
  type ListLayout,
  type Point,
} from './board-geometry';
import { autoScrolled } from './geometry';

/** After a longer frame, scrolling slows down in place of jumping. */
const LONGEST_FRAME_MS = 50;

interface DragList {
  measure: () => ListLayout;
  scrollTo: (offset: number) => void;
}

export type BoardDrag = ReturnType<typeof createBoardDrag>;

/**
 * One board's drag, kept outside React so that a moving finger renders nothing. The lists are
 * measured afresh on every frame, which is how it keeps up with scrolling and teammates' changes.
 */
export function createBoardDrag() {
  const state = createStore<{ lifted?: Lifted; landing?: Landing }>(() => ({}));
  const lists = new Map<string, DragList>();
  /** A list reports its offset some frames late, so the drag remembers where it has sent each. */
  const offsets = new Map<string, number>();
  let finger: Point = { x: 0, y: 0 };
  let hasMoved = false;
  let frame: number | undefined;

  function layoutOf(listId: string): ListLayout | undefined {
    const layout = lists.get(listId)?.measure();
    return layout && { ...layout, offset: offsets.get(listId) ?? layout.offset };
  }

  function autoScroll(listId: string, fingerAt: number, elapsedMs: number) {
    const layout = layoutOf(listId);
    if (!layout) return;

    const offset = autoScrolled(layout, fingerAt, elapsedMs);
    if (offset === layout.offset) return;
    offsets.set(listId, offset);
    lists.get(listId)?.scrollTo(offset);
  }

  function aim(lifted: Lifted): Landing | undefined {
    const shown = state.getState().landing;
    const landing = landingOf(lifted, finger, layoutOf) ?? shown;

    const parts = ['listId', 'index', 'start'] as const;
    if (parts.some((part) => landing?.[part] !== shown?.[part]))
      state.setState({ lifted, landing });
    return landing;
  }

  function follow(lifted: Lifted, lastMs?: number) {
    frame = requestAnimationFrame((nowMs) => {
      const elapsedMs = Math.min(nowMs - (lastMs ?? nowMs), LONGEST_FRAME_MS);
      const landing = aim(lifted);

      if (hasMoved) autoScroll(COLUMNS, finger.x, elapsedMs);
      if (hasMoved && landing && lifted.kind === 'card') {
        autoScroll(landing.listId, finger.y, elapsedMs);
      }
      follow(lifted, nowMs);
    });
  }

  function stopFollowing() {
    if (frame !== undefined) cancelAnimationFrame(frame);
    frame = undefined;
  }

  return {
    state,
    layoutOf,

    /** Returns the function that takes the list out again. */
    addList: (listId: string, list: DragList) => {
      lists.set(listId, list);
      return () => void lists.delete(listId);
    },

    lift: (lifted: Lifted, at: Point) => {
      finger = at;
      hasMoved = false;
      aim(lifted);
      follow(lifted);
    },

    /** `isDeliberate` keeps a card that is merely held near an edge from scrolling away. */
    moveTo: (at: Point, isDeliberate: boolean) => {
      finger = at;
      hasMoved ||= isDeliberate;
    },

    /** What was let go of, and where. The gap stays open until `finish`. */
    release: () => {
      const { lifted } = state.getState();
      if (!lifted || frame === undefined) return undefined;

      stopFollowing();
      const landing = aim(lifted);
      return landing && { lifted, landing };
    },

    finish: () => {
      stopFollowing();
      offsets.clear();
      state.setState({}, true);
    },
  };
}
