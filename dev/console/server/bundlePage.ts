import path from 'node:path';

import {build} from 'esbuild';

const PAGE_DIRECTORY = path.join(__dirname, '../page');

/** Writes index.html with its script, style sheet and fonts to outputDirectory. */
export async function bundlePage(outputDirectory: string): Promise<void> {
  await build({
    entryPoints: ['index.html', 'index.css', 'index.tsx'].map(name =>
      path.join(PAGE_DIRECTORY, name),
    ),
    outdir: outputDirectory,
    bundle: true,
    format: 'esm',
    sourcemap: true,
    loader: {'.html': 'copy', '.ttf': 'file'},
  });
}
