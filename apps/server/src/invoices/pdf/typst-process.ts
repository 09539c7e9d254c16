/** Runs as a child of `pdf-printer.ts`, and answers each page with its PDF. */
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { NodeCompiler } from '@myriaddreamin/typst-ts-node-compiler';

import type { PrintedPage } from './printed-page.ts';

export type TypstReply = { pdf: Uint8Array } | { diagnostics: string };

const FONT_PACKAGES = [
  import.meta.resolve('@expo-google-fonts/noto-sans'),
  import.meta.resolve('@expo-google-fonts/noto-sans-arabic'),
  import.meta.resolve('@expo-google-fonts/noto-sans-hebrew'),
  import.meta.resolve('@expo-google-fonts/noto-sans-thai'),
  import.meta.resolve('@expo-google-fonts/noto-sans-sc'),
  import.meta.resolve('@expo-google-fonts/noto-sans-kr'),
  import.meta.resolve('@expo-google-fonts/noto-emoji'),
];
const FONT_WEIGHTS = ['400Regular', '600SemiBold'];

const TEMPLATE = path.join(import.meta.dirname, 'invoice.typ');
/** No such file exists: the compiler is handed its bytes. */
const LOGO = path.join(import.meta.dirname, 'logo');

const fontPaths = FONT_PACKAGES.flatMap((entry) =>
  FONT_WEIGHTS.map((weight) => fileURLToPath(new URL(weight, entry))),
);
const compiler = NodeCompiler.create({ workspace: import.meta.dirname, fontArgs: [{ fontPaths }] });

process.on('message', (page: PrintedPage) => process.send?.(print(page)));

function print(page: PrintedPage): TypstReply {
  try {
    // PDF/A is made for archives, and refuses a missing glyph where plain PDF would draw a box.
    return { pdf: compiler.pdf(layOut(page), { pdfStandard: 'a-2b' }) };
  } catch (error) {
    return { diagnostics: String(error) };
  } finally {
    compiler.resetShadow();
    compiler.evictCache(0);
  }
}

/** Users' text reaches Typst only as JSON, so none of it is ever read as markup. */
function layOut({ logo, ...page }: PrintedPage) {
  if (logo) compiler.mapShadow(LOGO, Buffer.from(logo.slice(logo.indexOf(',') + 1), 'base64'));

  const inputs = { page: JSON.stringify({ ...page, hasLogo: logo !== null }) };
  const compiled = compiler.compile({ mainFilePath: TEMPLATE, inputs });
  if (compiled.result) return compiled.result;
  throw new Error(JSON.stringify(compiled.takeDiagnostics()?.shortDiagnostics));
}
