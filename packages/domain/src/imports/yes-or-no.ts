const words = (list: string) => new Set(list.split(' '));

/** With the words of translated exports, and of spreadsheets that translate true and false. */
const YES = words(
  'yes y true 1 x ✓ ✔ billable billed invoiced paid ja j oui sí si sì sim tak ano evet да はい 是 예 wahr vrai verdadero verdadeiro vero waar',
);
const NO = words(
  'no n false 0 nonbillable notbillable unbilled notbilled uninvoiced notinvoiced nein non não nee nej nei nie ne hayır нет いいえ 否 아니요 falsch faux falso onwaar',
);

/** An empty cell is a no. */
export function readYesOrNo(cell: string): boolean | undefined {
  const word = cell.toLowerCase().replace(/[\s_-]/g, '');
  if (YES.has(word)) return true;
  return word === '' || NO.has(word) ? false : undefined;
}
