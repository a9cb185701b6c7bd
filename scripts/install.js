import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { npm, ROOT } from './project.js';

const packagesIn = (lockfile) => JSON.parse(readFileSync(join(ROOT, lockfile), 'utf8')).packages;

/** npm writes this last, as a record of what it has installed. */
const RECORD = 'node_modules/.package-lock.json';

function isInstalled() {
  if (!existsSync(join(ROOT, RECORD))) return false;
  const installed = packagesIn(RECORD);
  return Object.entries(packagesIn('package-lock.json')).every(
    ([path, { version, optional }]) =>
      !path.includes('node_modules/') || optional || installed[path]?.version === version,
  );
}

/** Installs the locked dependencies, unless they are there. */
export function install() {
  if (isInstalled()) return;
  console.error('Installing the dependencies…');
  // An install from a git URL passes on its own settings, which may be for a global or production install.
  const local = ['--global=false', '--location=project', '--prefix=.', '--dry-run=false', '--include=dev'];
  npm(['ci', '--ignore-scripts', '--no-audit', '--no-fund', ...local], { stdio: ['ignore', 2, 2] });
}
