import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';

const ROOT = join(import.meta.dirname, '../..');
const COMMAND = ['--import', 'tsx', 'apps/server/src/main.ts'];

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await new Promise((resolve) => server.close(resolve));
  return port;
}

/** Starts the real backend: in sample mode, or with every provider at `providerUrl`. */
export async function startBackend({ providerUrl, env } = {}) {
  const port = await freePort();
  const providers = providerUrl && {
    OPEN_METEO_URL: providerUrl,
    MET_URL: providerUrl,
    NWS_URL: providerUrl,
  };
  const child = spawn(
    process.execPath,
    [...COMMAND, '--port', String(port), ...(providerUrl ? [] : ['--demo'])],
    {
      cwd: ROOT,
      env: { PATH: process.env.PATH, RATE_LIMIT: '0', ...providers, ...env },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const url = `http://127.0.0.1:${port}`;
  const exited = once(child, 'exit');
  while (!(await fetch(`${url}/healthz`).catch(() => null))?.ok) {
    if (child.exitCode !== null) throw new Error(`The backend exited with code ${child.exitCode}.`);
    await sleep(20);
  }
  return { url, pid: child.pid, stop: () => (child.kill(), exited) };
}

/** Starts the player of recorded provider replies that REFERENCE_DATA holds. */
export async function startReplay() {
  if (!process.env.REFERENCE_DATA)
    throw new Error('Set REFERENCE_DATA to the folder of recordings and tables.');
  const tool = await import(pathToFileURL(join(process.env.REFERENCE_DATA, 'tools/replay/replay.mjs')).href);
  return tool.startReplay();
}
