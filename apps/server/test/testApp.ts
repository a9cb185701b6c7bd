import { onTestFinished } from 'vitest';
import { buildApp } from '../src/app';
import { readSettings } from '../src/settings';

/** Nothing listens here, and fetch refuses the port, so a test that names no stand-in reaches no provider. */
const NOWHERE = 'http://127.0.0.1:1';

/** The server in this process, with every provider at `providerUrl`. It closes when the test ends. */
export function testApp({ providerUrl = NOWHERE, sample = false, env = {} } = {}) {
  const providers = { OPEN_METEO_URL: providerUrl, MET_URL: providerUrl, NWS_URL: providerUrl };
  const app = buildApp(readSettings({ ...providers, ...env }, sample));
  onTestFinished(() => app.close());
  return app;
}
