import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

// Found by the package's name, since this file's own place changes when it is bundled.
const serverDir = dirname(createRequire(import.meta.url).resolve('@keyround/server/package.json'));

export const MIGRATIONS_DIR = join(serverDir, 'migrations');
export const MARK_PICTURE = join(serverDir, 'assets/mark.png');
export const SHEET_READER = join(serverDir, 'dist/sheetReader.js');
export const BROWSER_APP_DIR = join(serverDir, '../web/dist');
