/** Control characters other than tab and line feed, and halves of surrogate pairs. */
const UNSTORABLE = /[^\t\n -\ud7ff\ue000-\u{10ffff}]/gu;

export const storable = (text: string) => text.replace(UNSTORABLE, '');

/** As one line of at most `maxLength` characters. */
export function fitText(text: string, maxLength: number): string {
  const line = storable(text).replace(/\s+/g, ' ').trim();
  if (line.length <= maxLength) return line;

  const characters = Array.from(line);
  return characters.length <= maxLength ? line : `${characters.slice(0, maxLength - 1).join('')}…`;
}

/** Equal for names that differ only in letter case, spacing, width or how an accent is encoded. */
export function comparableName(name: string): string {
  return name.normalize('NFKC').replace(/\s+/g, ' ').trim().toLowerCase();
}

/** A value from the file, for use in a message. */
export const quoted = (value: string) => `“${fitText(value, 40)}”`;
