import { build } from 'esbuild';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, run } from './project.js';

const DIST = join(ROOT, 'apps/server/dist');
// The bundled CommonJS packages need a `require` for Node's own modules.
const BANNER = `#!/usr/bin/env node
import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url);`;

/** The bundle holds other people's code, so their licences go with it. */
function licences(inputs) {
  const folders = new Set(
    inputs.flatMap((path) => path.match(/^.*node_modules\/(@[^/]+\/)?[^/]+/)?.[0] ?? []),
  );
  return [...folders].sort().map((folder) => {
    const read = (file) => readFileSync(join(ROOT, folder, file), 'utf8');
    const { name, version, license } = JSON.parse(read('package.json'));
    const texts = readdirSync(join(ROOT, folder)).filter((file) => /^(licen[cs]e|notice)/i.test(file));
    return [`=== ${name} ${version} (${license})`, ...texts.map(read)].join('\n\n');
  });
}

/** Packs the place data if it is out of date, and bundles the server into one file with no dependencies. */
export async function buildServer() {
  run(process.execPath, ['--import', 'tsx', 'apps/server/scripts/pack.ts'], { stdio: ['ignore', 2, 2] });
  const { metafile } = await build({
    absWorkingDir: ROOT,
    entryPoints: ['apps/server/src/main.ts'],
    outdir: DIST,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    banner: { js: BANNER },
    metafile: true,
    logLevel: 'warning',
  });
  writeFileSync(join(DIST, 'LICENSES.txt'), licences(Object.keys(metafile.inputs)).join('\n\n'));
}
