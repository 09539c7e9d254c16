import { createFakeHealthStore } from '@focus/client/test/triggers/fake-health-store';

/** `backgroundChecks.run` does what the system does about every 15 minutes. */
export function triggerStandIns({ health = createFakeHealthStore() } = {}) {
  const backgroundChecks = {
    isWanted: false,
    run: undefined,
    define: (check) => void (backgroundChecks.run = check),
    setWanted: async (isWanted) => void (backgroundChecks.isWanted = isWanted),
  };
  return { health, backgroundChecks };
}
