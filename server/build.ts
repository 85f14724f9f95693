import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

await build({
  entryPoints: { main: 'src/main.ts', sheetReader: 'src/transfer/reading/sheetReader.ts' },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  // `core/` is TypeScript source, so it goes into the bundle.
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@keyround/')),
});
