import { fork, type ChildProcess } from 'node:child_process';
import path from 'node:path';

import { SECOND_MS } from '@focus/domain';

import { invalid } from '../../http/refusal.ts';
import type { PrintedPage } from './printed-page.ts';
import type { TypstReply } from './typst-process.ts';

const SCRIPT = path.join(import.meta.dirname, 'typst-process.ts');
/** Typst is ended after this long without work, or on one page. */
const PATIENCE_MS = 30 * SECOND_MS;

export interface PdfPrinter {
  /** Refuses a page that its sender can put right, such as one with a broken logo. */
  print: (page: PrintedPage) => Promise<Uint8Array>;
  stop: () => void;
}

/**
 * Typst blocks its thread and is large, so it runs in a process that lives only while in use.
 * A worker thread would not do: the server would keep Typst's native memory after it had ended.
 */
export function createPdfPrinter(): PdfPrinter {
  let typst: ChildProcess | undefined;
  let timeout: NodeJS.Timeout | undefined;
  let lastTurn: Promise<unknown> = Promise.resolve();

  function stop() {
    clearTimeout(timeout);
    typst?.kill();
    typst = undefined;
  }

  async function printNow(page: PrintedPage): Promise<Uint8Array> {
    if (!typst?.connected) typst = fork(SCRIPT, { serialization: 'advanced', execArgv: [] });
    clearTimeout(timeout);
    timeout = setTimeout(stop, PATIENCE_MS);

    const reply = await ask(typst, page);
    if ('pdf' in reply) return reply.pdf;
    throw errorFor(reply.diagnostics);
  }

  return {
    print(page) {
      const turn = lastTurn.then(() => printNow(page));
      lastTurn = Promise.allSettled([turn]);
      return turn;
    },
    stop,
  };
}

function ask(typst: ChildProcess, page: PrintedPage): Promise<TypstReply> {
  return new Promise((resolve, reject) => {
    const onExit = () => reject(new Error('Typst ended before it had made the PDF'));

    typst.once('exit', onExit).once('error', reject);
    typst.once('message', (reply: TypstReply) => {
      typst.off('exit', onExit).off('error', reject);
      resolve(reply);
    });
    typst.send(page);
  });
}

function errorFor(diagnostics: string): Error {
  if (/could not be displayed|codepoint/.test(diagnostics)) {
    const [, letter] = /the text `\\"([^\\]+)\\"`/.exec(diagnostics) ?? [];
    const culprit = letter ? `“${letter}”` : 'a special symbol';
    return invalid(`The PDF has no font for ${culprit}. Reword the text that has it.`);
  }
  if (/\b(?:image|PNG|JPEG|CMYK)\b/.test(diagnostics)) {
    return invalid('The logo cannot be printed. Choose another in the business profile.');
  }
  return new Error(`Typst could not make the PDF: ${diagnostics}`);
}
