import { aBoard, columnNames, titlesIn } from '@focus/client/test/boards/builders';
import { accountOf } from '@focus/client/test/test-device';

import { expect, signIn, test } from './fixtures.ts';

const cardsNamed = (page, title: string) => page.getByText(title, { exact: true });
const column = (page, name: string) => page.getByRole('group', { name: `${name} column` });

async function openBoard({ page, server, world }, cards) {
  const phone = await world.aDevice();
  const board = await aBoard(phone, cards);
  await phone.sync.now();
  await signIn(page, server, accountOf(phone).email);
  await page.getByRole('button', { name: /Storefront/ }).click();
  await page.getByRole('button', { name: `Focus on ${cards.toDo[0]}`, exact: true }).waitFor();
  return { phone, board };
}

async function centreOf(locator) {
  await locator.waitFor();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

test.describe('with a mouse', () => {
  test.use({ viewport: { width: 1280, height: 800 } });

  async function drag(page, from, to) {
    const [start, end] = [await centreOf(from), await centreOf(to)];
    await page.mouse.move(start.x, start.y);
    await page.mouse.down();
    await page.mouse.move(end.x, end.y, { steps: 8 });
    await page.mouse.up();
  }

  test('a card is dragged between two others, and is not opened', async ({
    page,
    server,
    world,
  }) => {
    const cards = { toDo: ['Logo'], doing: ['Copy', 'Fonts'] };
    const { phone, board } = await openBoard({ page, server, world }, cards);

    await drag(page, cardsNamed(page, 'Logo'), cardsNamed(page, 'Fonts'));

    await expect.poll(() => titlesIn(phone, board, 'Doing')).toEqual(['Copy', 'Logo', 'Fonts']);
    await expect(page).toHaveURL(/\/board\//);
  });

  test('a column is dragged by its header', async ({ page, server, world }) => {
    const { phone, board } = await openBoard({ page, server, world }, { toDo: ['Logo'] });
    const heading = (name: string) => page.getByRole('heading', { name });

    await drag(page, heading('To Do'), heading('Doing'));

    await expect.poll(() => columnNames(phone, board)).toEqual(['Doing', 'To Do', 'Done']);
  });
});

test.describe('with a finger', () => {
  test.use({ hasTouch: true, isMobile: true });

  const MANY = Array.from({ length: 14 }, (_, index) => `Card ${index + 1}`);

  async function aFingerOn(page, locator) {
    const browser = await page.context().newCDPSession(page);
    const send = (type, touchPoints) =>
      browser.send('Input.dispatchTouchEvent', { type, touchPoints });

    const start = await centreOf(locator);
    await send('touchStart', [start]);
    return {
      async moveTo({ x = start.x, y = start.y }) {
        await send('touchMove', [{ x: (start.x + x) / 2, y: (start.y + y) / 2 }]);
        await send('touchMove', [{ x, y }]);
      },
      letGo: () => send('touchEnd', []),
    };
  }

  /** The lifted copy is the second with that title. */
  async function lift(page, title: string) {
    const finger = await aFingerOn(page, cardsNamed(page, title));
    await expect(cardsNamed(page, title)).toHaveCount(2);
    return finger;
  }

  test('a card held at the side scrolls the board to another column', async ({
    page,
    server,
    world,
  }) => {
    const { phone, board } = await openBoard({ page, server, world }, { toDo: ['Logo'] });
    const finger = await lift(page, 'Logo');

    await finger.moveTo({ x: 385 });
    await expect(column(page, 'Done')).toBeInViewport({ ratio: 0.9 });
    await finger.letGo();

    await expect.poll(() => titlesIn(phone, board, 'Done')).toEqual(['Logo']);
  });

  test('a card held at the bottom scrolls its column to the end', async ({
    page,
    server,
    world,
  }) => {
    const { phone, board } = await openBoard({ page, server, world }, { toDo: MANY });
    const { y } = await centreOf(column(page, 'To Do').getByRole('button', { name: 'Add card' }));
    const finger = await lift(page, 'Card 1');

    await finger.moveTo({ y });
    await expect(cardsNamed(page, 'Card 14')).toBeInViewport();
    await finger.letGo();

    await expect.poll(async () => (await titlesIn(phone, board, 'To Do')).at(-1)).toBe('Card 1');
  });
});
