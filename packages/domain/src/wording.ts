/** As 1 card or 3 entries. Give the locale for a count that can run to thousands. */
export function counted(count: number, noun: string, locale?: string): string {
  const plural = /[^aeiou]y$/.test(noun) ? `${noun.slice(0, -1)}ies` : `${noun}s`;
  return `${locale ? count.toLocaleString(locale) : count} ${count === 1 ? noun : plural}`;
}

export const firstName = (displayName: string) => displayName.trim().replace(/\s.*/, '');
