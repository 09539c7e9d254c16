import type { WidgetTick } from '@focus/client';
import type { Instant } from '@focus/domain';
import type { ReactElement } from 'react';

import type { Scheme } from '../../ui/tokens';

/** As config/widget.mts names it to both platforms. */
export const WIDGET_NAME = 'CalendarWidget';

/** The system picks the scheme, also while the app is closed. */
export type Tint = Record<Scheme, `#${string}`>;

export interface WidgetCard {
  id: string;
  title: string;
  projectName: string;
  tint: Tint;
  isDone: boolean;
}

export interface WidgetWeekday {
  day: string;
  initial: string;
  number: string;
  isToday: boolean;
  /** One for each of the first few open cards. */
  dots: Tint[];
}

/** What the widget shows from an instant on. It holds no null, which iOS cannot store. */
export interface WidgetPage {
  from: Instant;
  weekday: string;
  date: string;
  remaining: string;
  projects: string;
  week: WidgetWeekday[];
  cards: WidgetCard[];
  /** Shown where there are no cards. */
  message: string;
}

export interface HomeScreenWidget {
  /** How many days' pages it takes, from today on. */
  dayCount: number;
  /** Returns the function that stops listening. */
  register: (app: {
    /** The widget has a new tick, or needs drawing. The process may end once this resolves. */
    onEvent: () => Promise<void>;
    /** For Android, which asks for the projects as the widget is added. */
    renderProjectPicker: (onDone: () => void) => ReactElement;
  }) => () => void;
  /** The ticks that the widget holds, oldest first. */
  heldTicks: () => Promise<WidgetTick[]>;
  /** Shows each page from its instant on, and lets go of the ticks that the app has taken. */
  show: (pages: WidgetPage[], taken: WidgetTick[]) => Promise<void>;
}

export interface WidgetAdapters {
  /** Null in a browser, which has no home screen. */
  homeScreen: HomeScreenWidget | null;
}
