import { create } from 'zustand';

import type { Scheme } from './tokens';

const schemeOf = ({ matches }: { matches: boolean }): Scheme => (matches ? 'dark' : 'light');

// Chromium sends no change event for a query that has been read since the change, as
// `useColorScheme` does on every render. So this one is read only here.
const prefersDark = window.matchMedia('(prefers-color-scheme: dark)');

export const useScheme = create<Scheme>(() => schemeOf(prefersDark));

prefersDark.addEventListener('change', (event) => useScheme.setState(schemeOf(event)));
