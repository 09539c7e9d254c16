import { hash } from 'node:crypto';

/** The same name gives the same choices. */
export function createRandom(name: string) {
  let count = 0;
  const nextHex = () => hash('sha256', `${name} ${count++}`);
  const fraction = () => parseInt(nextHex().slice(0, 8), 16) / 2 ** 32;
  const between = (least: number, most: number) =>
    least + Math.floor(fraction() * (most - least + 1));

  return {
    between,
    chance: (probability: number) => fraction() < probability,
    pick: (items) => items[between(0, items.length - 1)],
    id: () => nextHex().replace(/(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5'),
    /** Choices of its own, so that their number does not shift anyone else's. */
    branch: (purpose: string) => createRandom(`${name} ${purpose}`),
  };
}
