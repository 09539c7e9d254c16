/** Properties by which Node, PostgreSQL, SMTP and Expo name a failure without quoting any data. */
const FACTS = ['code', 'syscall', 'status', 'responseCode', 'table', 'column', 'constraint'];
const ONE_WORD = /^\w{1,64}$/;

/** As V8 and Hermes write a frame, or as Safari and Firefox do. */
const STACK_FRAME = /^\s+at .*:\d+:\d+\)?$|^[^@]*@.*:\d+:\d+$/;
const MAX_FRAMES = 50;
const MAX_CAUSES = 3;

/**
 * A copy that is fit for a log or a crash report: the error's kind, codes and stack frames.
 * The message is dropped, since any library may quote a token, a health value or a user's text in it.
 */
export function stripError(error: unknown, causesLeft = MAX_CAUSES): Error {
  if (!isErrorLike(error)) return new Error(`A thrown ${typeof error}`);

  const facts = FACTS.flatMap((name) => {
    const value: unknown = Reflect.get(error, name);
    const isSafe = typeof value === 'number' || (typeof value === 'string' && ONE_WORD.test(value));
    return isSafe ? [`${name}=${value}`] : [];
  });
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => STACK_FRAME.test(line))
    .slice(0, MAX_FRAMES);

  const stripped = new Error(facts.join(' ') || 'Message withheld');
  stripped.name = error.name;
  stripped.stack = [String(stripped), ...frames].join('\n');
  if (error.cause && causesLeft > 0) stripped.cause = stripError(error.cause, causesLeft - 1);
  return stripped;
}

/** `instanceof` misses an error from a worker or a native module. */
function isErrorLike(value: unknown): value is Error {
  return typeof value === 'object' && value !== null && 'message' in value && 'stack' in value;
}
