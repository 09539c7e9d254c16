import { SECOND_MS, stripError } from '@focus/domain';
import { parse } from 'stacktrace-parser';

/** A crashing app waits for its report, but no longer than this. */
const TIMEOUT_MS = 3 * SECOND_MS;

/** Resolves once the report has been sent or given up. It never rejects. */
export type SendReport = (error: unknown) => Promise<void>;

/** Posts to Raygun's HTTP API, with no field but those written here. */
export function createRaygunSender({
  url,
  apiKey,
  version,
  osVersion,
}: {
  url: string;
  apiKey: string;
  version: string | undefined;
  osVersion: string;
}): SendReport {
  const reportedStacks = new Set<string | undefined>();

  return async (thrown) => {
    // A fault in sync comes back with every retry.
    const error = stripError(thrown);
    if (reportedStacks.has(error.stack)) return;
    reportedStacks.add(error.stack);

    const controller = new AbortController();
    const timeout = setTimeout(() => controller.abort(), TIMEOUT_MS);
    try {
      // As in Raygun's own browser library, the key is in the address, which needs no preflight.
      await fetch(`${url}/entries?apikey=${encodeURIComponent(apiKey)}`, {
        method: 'POST',
        signal: controller.signal,
        body: JSON.stringify({
          occurredOn: new Date().toISOString(),
          details: { version, environment: { osVersion }, error: describe(error) },
        }),
      });
    } catch {
      reportedStacks.delete(error.stack);
    } finally {
      clearTimeout(timeout);
    }
  };
}

function describe({ name, message, stack = '', cause }: Error): object {
  return {
    className: name,
    message,
    stackTrace: parse(stack).map(({ file, methodName, lineNumber, column }) => ({
      fileName: file,
      methodName,
      lineNumber,
      columnNumber: column,
    })),
    innerError: cause instanceof Error ? describe(cause) : undefined,
  };
}
