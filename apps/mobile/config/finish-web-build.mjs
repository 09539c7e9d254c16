/** Follows `expo export`: lists the build for the service worker, and compresses it for the server. */
import { createHash } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

const BUILD_DIR = path.join(import.meta.dirname, '../dist');
const FILE_LIST = '/build-files.js';

const COMPRESSIBLE = /\.(css|html|js|wasm)$/;
/** The two levels above this take many times as long. */
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

const entries = await readdir(BUILD_DIR, { recursive: true, withFileTypes: true });
const urls = entries
  .filter((entry) => entry.isFile())
  .map((entry) => path.relative(BUILD_DIR, path.join(entry.parentPath, entry.name)))
  .map((file) => `/${file.replaceAll(path.sep, '/')}`)
  .sort();

const hash = createHash('sha256');
for (const url of urls) hash.update(await readFile(BUILD_DIR + url));
const build = { version: hash.digest('hex'), urls };
await writeFile(BUILD_DIR + FILE_LIST, `self.build = ${JSON.stringify(build)};\n`);

for (const url of urls.filter((url) => COMPRESSIBLE.test(url))) {
  const content = await readFile(BUILD_DIR + url);
  await writeFile(`${BUILD_DIR}${url}.br`, brotliCompressSync(content, BROTLI));
  await writeFile(`${BUILD_DIR}${url}.gz`, gzipSync(content));
}
