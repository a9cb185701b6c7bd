import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { npm, ROOT } from './project.js';

const DIST = 'apps/mobile/dist';
const STAMP = join(ROOT, DIST, '.built-from');
const SOURCES = ['apps/mobile', 'packages/core/src'];
const NOT_SOURCE = /^(node_modules|dist|android|ios|test|coverage|\.expo)$|\.test\.|\.tsbuildinfo$/;
const COMPRESSIBLE = /\.(html|js|css|json|webmanifest|svg|ttf|ico)$/;
/** The two levels above this take ten times as long. */
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

function filesIn(folder, skipped) {
  return readdirSync(join(ROOT, folder), { withFileTypes: true })
    .filter(({ name }) => !skipped?.test(name))
    .flatMap((entry) =>
      entry.isDirectory() ? filesIn(`${folder}/${entry.name}`, skipped) : `${folder}/${entry.name}`,
    );
}

function fingerprint() {
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  const hash = createHash('sha256').update(JSON.stringify(settings.sort()));
  const files = SOURCES.flatMap((folder) => filesIn(folder, NOT_SOURCE)).sort();
  for (const file of ['package-lock.json', ...files])
    hash.update(file).update(readFileSync(join(ROOT, file)));
  return hash.digest('hex');
}

/** Builds the web app and compresses it for the server to send, unless it is up to date. */
export function buildWeb() {
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === fingerprint()) return;
  const builtFrom = fingerprint();
  console.error('Building the web app…');
  npm(['run', 'build:web', '--global=false', '--location=project', '--prefix=.', '--workspace=apps/mobile'], {
    stdio: ['ignore', 2, 2],
  });
  for (const file of filesIn(DIST).filter((name) => COMPRESSIBLE.test(name))) {
    const path = join(ROOT, file);
    const content = readFileSync(path);
    writeFileSync(`${path}.gz`, gzipSync(content, { level: 9 }));
    writeFileSync(`${path}.br`, brotliCompressSync(content, BROTLI));
  }
  writeFileSync(STAMP, builtFrom);
}
