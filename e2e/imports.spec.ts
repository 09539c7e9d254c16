import { aTogglReport } from '@focus/client/test/imports/import-files';

import { expect, signIn, test } from './fixtures.ts';

test('a file picked in the browser is imported', async ({ page, server }) => {
  const buffer = Buffer.from(aTogglReport([{ Invoiced: 'No' }]));
  await signIn(page, server);
  await page.goto('/more/import');
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (await choosing).setFiles({ name: 'toggl.csv', mimeType: 'text/csv', buffer });

  await page.getByRole('button', { name: 'Import 1 entry' }).click();

  await expect(page.getByRole('heading', { name: 'Imported 1 entry' })).toBeVisible();
});
