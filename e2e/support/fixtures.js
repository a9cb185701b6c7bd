import { test as base, expect } from '@playwright/test';
import { startBackend, startReplay } from './backend.js';

export { expect };

const withoutPageErrors = base.extend({
  context: async ({ context }, use) => {
    const errors = [];
    context.on('weberror', (event) => errors.push(event.error().message));
    await use(context);
    expect(errors, 'uncaught errors in the page').toEqual([]);
  },
});

/** The app on the real backend in sample mode. */
export const test = withoutPageErrors.extend({
  backend: [
    async ({ browserName: _ }, use) => {
      const backend = await startBackend();
      await use(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ backend }, use) => use(backend.url),
});

/** The app on a backend of its own, whose providers are the recordings in `replay`. */
export const replayTest = withoutPageErrors.extend({
  replay: async ({ browserName: _ }, use) => {
    const replay = await startReplay();
    await use(replay);
    replay.close();
  },
  baseURL: async ({ replay }, use) => {
    const backend = await startBackend({ providerUrl: replay.url });
    await use(backend.url);
    await backend.stop();
  },
});

/** Answers one of the app's requests, such as `forecast`, with `body(url)` in the backend's place. */
export const standIn = (page, endpoint, body) =>
  page.route(`**/v1/${endpoint}?*`, (route) => {
    const json = body(new URL(route.request().url()));
    return route.fulfill(json === null ? { status: 204 } : { json });
  });
