// Reads the source maps of the built server, browser app and phone exports, and fails if any holds development code.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const BUNDLE_FOLDERS = [
  'server/dist',
  'web/source-maps',
  'app/dist/_expo/static/js/android',
  'app/dist/_expo/static/js/ios',
];
const DEVELOPMENT_CODE = /^[./]*(dev|test|bench)\/|@keyround\/(dev|test|bench)|\.test\.tsx?$/;

for (const folder of BUNDLE_FOLDERS) {
  const maps = readdirSync(folder).filter((file) => file.endsWith('.map'));
  const sources = maps.flatMap((file) => JSON.parse(readFileSync(join(folder, file), 'utf8')).sources);
  // Proves that workspaces appear in these maps in the form that the pattern looks for.
  assert(
    sources.some((source) => /^[./]*core\/src\//.test(source)),
    `${folder} lists nothing from core/`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_CODE.test(source)),
    [],
  );
  console.log(`${folder}: ${sources.length} sources, none from dev/ or test/`);
}
