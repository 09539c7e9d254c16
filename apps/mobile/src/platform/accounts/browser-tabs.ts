const DATABASE = 'focus-database';

/** Every tab but the sender hears a message on it. */
const tabs = new BroadcastChannel(DATABASE);

/** Resolves once no other tab has the database. This tab then keeps it until it unloads. */
export function waitForDatabase(): Promise<void> {
  // Reloading stops everything that uses the database, and puts this tab at the back of the queue.
  tabs.onmessage = () => window.location.reload();

  return new Promise((resolve, reject) => {
    const holdForGood = () => new Promise(() => resolve());
    navigator.locks.request(DATABASE, holdForGood).catch(reject);
  });
}

export const otherTab = {
  async hasDatabase() {
    const { pending = [] } = await navigator.locks.query();
    return pending.some((lock) => lock.name === DATABASE);
  },
  askToLetGo: () => tabs.postMessage('let go'),
};
