/**
 * A health store that holds what a test puts in `data`, by data type: totals as
 * `{ start, end, amount }`, spans as `{ start, end }` and pulses as `{ at, bpm }`.
 */
export function createFakeHealthStore({ data = {}, permitted = [] } = {}) {
  function read(type) {
    store.reads.push(type);
    if (store.failure) throw store.failure;
    return store.data[type] ?? [];
  }

  const store = {
    data,
    permitted: new Set(permitted),
    /** The data types that were read, and those that were asked for. */
    reads: [],
    requests: [],
    isInstalled: true,
    /** What the user answers when asked. */
    grants: true,
    /** As iOS does. */
    hidesDenial: false,
    /** What every read throws. */
    failure: undefined,
    timesSettingsOpened: 0,

    name: 'Test Health',
    settingsDirections: 'In Test Health, tap Apps.',
    isAvailable: async () => store.isInstalled,
    hasPermission: async (type) => store.permitted.has(type),
    async requestPermission(type) {
      store.requests.push(type);
      if (store.grants || store.hidesDenial) store.permitted.add(type);
    },
    seemsDenied: async (type) => store.hidesDenial && read(type).length === 0,
    openSettings: async () => void store.timesSettingsOpened++,

    async readTotal(type, { start, end }) {
      const inside = read(type).filter((record) => record.start >= start && record.end <= end);
      return inside.length === 0 ? null : inside.reduce((sum, { amount }) => sum + amount, 0);
    },
    readSpans: async (type, { start, end }) =>
      read(type).filter((span) => span.end >= start && span.start <= end),
    readPulses: async (type) => read(type),
  };
  return store;
}

/** Steps taken on the morning of the test clock's first day. */
export const morningSteps = (amount: number) => [
  { start: '2027-03-11T07:00:00.000Z', end: '2027-03-11T07:30:00.000Z', amount },
];
