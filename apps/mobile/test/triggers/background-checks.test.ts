import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { backgroundChecks } from '../../src/platform/triggers/background-checks';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

function define(check = async () => {}) {
  backgroundChecks.define(check);
  const [name, run] = defineTask.mock.lastCall;
  return { name, run };
}

test('the task ends only once the check has', async () => {
  const steps = [];
  const { run } = define(async () => {
    await new Promise(setImmediate);
    steps.push('checked');
  });

  steps.push(await run());

  expect(steps).toEqual(['checked', 1]);
});

test('the defined task is registered to run every 15 minutes', async () => {
  const { name } = define();

  await backgroundChecks.setWanted(true);

  expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });
});

test('it is unregistered when it is no longer wanted', async () => {
  const { name } = define();

  await backgroundChecks.setWanted(false);

  expect(unregisterTaskAsync).toHaveBeenCalledWith(name);
});
