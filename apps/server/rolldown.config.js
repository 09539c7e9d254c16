import path from 'node:path';

import { defineConfig } from 'rolldown';

const OUTPUT_DIR = path.join(import.meta.dirname, 'dist');

/** Migrations, templates and the PDF printer stay beside their source, and are found from there. */
const keepSourceFolders = {
  name: 'keep-source-folders',
  transform(code, file) {
    const wayBack = JSON.stringify(`/${path.relative(OUTPUT_DIR, path.dirname(file))}`);
    return code.replaceAll('import.meta.dirname', `(import.meta.dirname + ${wayBack})`);
  },
};

/** Node can run the source as it is, but then keeps its TypeScript stripper in memory for good. */
export default defineConfig({
  input: './src/main.ts',
  platform: 'node',
  external: (id) => !id.startsWith('.') && !path.isAbsolute(id) && id !== '@focus/domain',
  plugins: [keepSourceFolders],
  output: { dir: OUTPUT_DIR },
});
