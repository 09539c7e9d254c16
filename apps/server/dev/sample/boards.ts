import type { Card } from '@focus/domain';

import type { ClientKey, PersonKey } from './studio.ts';

export interface SampleCard extends Partial<Pick<Card, 'description' | 'priority' | 'tags'>> {
  title: string;
  dueInDays?: number;
  assignees?: PersonKey[];
  ticked?: string[];
  unticked?: string[];
}

export interface SampleBoard {
  name: string;
  /** Without one, its time is not billable. */
  client?: ClientKey;
  teammates: PersonKey[];
  /** The cards of To Do, Doing and Done. */
  columns: SampleCard[][];
}

const titled = (...titles: string[]) => titles.map((title) => ({ title }));

export const BOARDS: SampleBoard[] = [
  {
    name: 'Storefront',
    client: 'paperOtter',
    teammates: ['theo', 'ines'],
    columns: [
      [
        { title: 'Review shipping rates', priority: 2, dueInDays: 0, assignees: ['mara'] },
        { title: 'Returns page copy', dueInDays: 4, tags: ['Content'], assignees: ['ines'] },
        { title: 'Gift cards', priority: 1, dueInDays: 6, tags: ['Payments'] },
        { title: 'Wish lists' },
      ],
      [
        {
          title: 'Search and filters',
          priority: 4,
          dueInDays: -2,
          tags: ['Frontend'],
          assignees: ['mara', 'ines'],
          ticked: ['Search by author', 'Filter by genre', 'Filter by price', 'Sort results'],
          unticked: ['Design the empty result'],
        },
        {
          title: 'Checkout flow redesign',
          description: 'Cut it to three steps and add a guest path.',
          priority: 3,
          dueInDays: 0,
          tags: ['Design', 'Payments'],
          assignees: ['mara', 'theo'],
          ticked: ['Map the current steps', 'Sketch guest checkout'],
          unticked: ['Design payment errors', 'Prototype order review'],
        },
        {
          title: 'Product page templates',
          priority: 2,
          dueInDays: 1,
          tags: ['Design', 'Content'],
          assignees: ['mara'],
          ticked: ['Single book', 'Box set'],
          unticked: ['Signed edition'],
        },
      ],
      titled('Site map', 'Home page', 'Basket', 'Catalogue import'),
    ],
  },
  {
    name: 'Brand refresh',
    client: 'moonmoth',
    teammates: ['ines'],
    columns: [
      [{ title: 'Menu boards', priority: 1, dueInDays: 9, tags: ['Print'] }],
      [
        { title: 'Cup sleeve artwork', priority: 3, dueInDays: 0, assignees: ['mara'] },
        { title: 'Logo lockups', dueInDays: 3, assignees: ['mara', 'ines'] },
      ],
      titled('Mood boards', 'Colour palette', 'Typeface shortlist', 'Wordmark'),
    ],
  },
  {
    name: 'Booking app',
    client: 'tinHeron',
    teammates: ['theo'],
    columns: [
      titled('Reminder emails', 'Mechanics’ rota', 'Deposit payments'),
      [{ title: 'Repair slot calendar', priority: 3, dueInDays: 5, assignees: ['theo'] }],
      titled('Kickoff workshop'),
    ],
  },
  {
    name: 'Studio admin',
    teammates: [],
    columns: [
      [{ title: 'Quarterly tax return', priority: 2, dueInDays: 12 }],
      titled('Bookkeeping'),
      titled('Renew the insurance', 'Update the portfolio'),
    ],
  },
];
