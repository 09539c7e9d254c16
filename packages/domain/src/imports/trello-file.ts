import { type } from '../fields.ts';
import { InputError } from '../input-error.ts';
import { SourceId } from './commands.ts';

const HOW_TO_EXPORT =
  'In Trello, open the board’s menu, then Print, export and share, then Export as JSON.';

const Label = type({ 'id?': 'string', 'name?': 'string | null', 'color?': 'string | null' });
const placed = { 'name?': 'string | null', 'pos?': 'number | string.numeric | null' } as const;

const TrelloFile = type({
  'id?': SourceId,
  'name?': 'string | null',
  lists: type({ ...placed, id: SourceId, 'closed?': 'boolean | null' }).array(),
  cards: type({
    ...placed,
    id: SourceId,
    idList: 'string',
    'closed?': 'boolean | null',
    'desc?': 'string | null',
    'due?': 'string | null',
    'idLabels?': 'string[] | null',
    'labels?': Label.array().or('null'),
  }).array(),
  'labels?': Label.array().or('null'),
  'checklists?': type({
    ...placed,
    'idCard?': 'string | null',
    'checkItems?': type({ ...placed, 'state?': 'string | null' })
      .array()
      .or('null'),
  })
    .array()
    .or('null'),
});
export type TrelloFile = typeof TrelloFile.infer;

/** The parts of a board's export that are used. Throws an `InputError` for any other JSON. */
export function parseTrelloFile(text: string): TrelloFile {
  const json = type('string.json.parse')(text.trim());
  if (json instanceof type.errors) {
    throw new InputError(`This JSON file is cut off or damaged. ${HOW_TO_EXPORT}`);
  }
  if (type({ idList: 'unknown' }).allows(json)) {
    throw new InputError(`This is one Trello card, not a board. ${HOW_TO_EXPORT}`);
  }
  if (!type({ lists: 'unknown', cards: 'unknown' }).allows(json)) {
    throw new InputError(`This is not a Trello board. Time comes as CSV. ${HOW_TO_EXPORT}`);
  }

  const file = TrelloFile(json);
  if (file instanceof type.errors) {
    const place = file.issues[0]?.path.join('.');
    throw new InputError(
      `This board has a value that cannot be read, at ${place}. ${HOW_TO_EXPORT}`,
    );
  }
  return file;
}
