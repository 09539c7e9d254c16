import { globSync } from 'node:fs';
import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { startFocus } from '@focus/client';
import {
  createSampleAccountIfMissing,
  SAMPLE_EMAIL,
} from '@focus/server/dev/sample/sample-account';

import { expect, signIn } from './fixtures.ts';
import { test } from './production.ts';
import { openRoute, sampleIds, SCREENS } from './sample-screens.ts';

const ROUTES_DIR = path.join(import.meta.dirname, '../apps/mobile/src/app');

/** A screen fills as its queries answer, and axe misjudges what moves while it looks. */
function untilSettled(page) {
  return page.evaluate(
    () =>
      new Promise((resolve) => {
        const QUIET_MS = 250;
        let quiet = setTimeout(resolve, QUIET_MS);
        new MutationObserver(() => {
          clearTimeout(quiet);
          quiet = setTimeout(resolve, QUIET_MS);
        }).observe(document.body, { childList: true, subtree: true });
      }),
  );
}

async function expectNothingSerious(page, route) {
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    // Legacy mode saves opening a page for each run. It skips only frames of other origins.
    const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
    const { violations } = await axe.analyze();

    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
      );
    expect.soft(serious, `${route} in ${colorScheme}`).toEqual([]);
  }
}

test('every route file is among the screens that axe checks', () => {
  const routes = globSync('**/[!_]*.tsx', { cwd: ROUTES_DIR }).map(
    (file) => `/${file.replace(/\(\w+\)\//g, '').replace(/(\/?index)?\.tsx$/, '')}`,
  );

  const visited = ['/sign-in', ...Object.keys(SCREENS).map((route) => route.split('?')[0])];

  expect(visited.sort()).toEqual(routes.sort());
});

test('axe finds nothing serious on the sign-in screen', async ({ page }) => {
  await page.goto('/sign-in');
  await page.getByRole('button', { name: 'Email me a code' }).waitFor();

  await expectNothingSerious(page, '/sign-in');
});

test('axe finds nothing serious on any screen of the sample account', async ({
  page,
  server,
  world,
  timezoneId,
}) => {
  test.slow();
  await createSampleAccountIfMissing(server.settings, timezoneId);
  const phone = await world.aDevice({ email: SAMPLE_EMAIL });
  const ids = await sampleIds(phone);
  await startFocus(phone, ids.cardId);
  await signIn(page, server, SAMPLE_EMAIL);

  for (const [route, text] of Object.entries(SCREENS)) {
    await openRoute(page, route, ids);
    await expect.soft(page.getByText(text).filter({ visible: true }).first(), route).toBeVisible();
    await expect(page.getByLabel('Loading the PDF')).toBeHidden();
    await untilSettled(page);

    await expectNothingSerious(page, route);
  }
});
