/**
 * A chart's cell has a place for each of these people, in this order. It holds their letter if
 * they may, and a dot if they may not.
 */
export const LETTERS = {
  /** The owner, on a device that has been signed out. */
  signedOut: 'X',
  /** Owns another business, and has nothing to do with this one. */
  stranger: 'S',
  /** Was a member of the board, and has time on it. */
  removed: 'R',
  /** Was an owner of the business. */
  formerOwner: 'F',
  member: 'M',
  /** An admin of the board who does not own the business. */
  admin: 'A',
  /** An owner of the business who is not on the board. */
  partner: 'P',
  /** An owner and an admin, both here and in the stranger's business. */
  owner: 'O',
};

/** The lines under a chart's heading, each as its cells. Two or more spaces part the cells. */
export function readChart(chart: string) {
  const [, ...lines] = chart.split('\n').filter((line) => line.trim() !== '');
  return lines.map((line) => line.trim().split(/ {2,}/));
}

/** The table or route in a line's name, without the remark after its comma. */
export const subjectOf = (name: string) => name.split(',')[0];

/** Lets each person have a go, one after the other, and returns the cell that says who could. */
export async function whoCan(people, attempt) {
  let cell = '';
  for (const [role, letter] of Object.entries(LETTERS)) {
    cell += (await attempt(people[role])) ? letter : '.';
  }
  return cell;
}
