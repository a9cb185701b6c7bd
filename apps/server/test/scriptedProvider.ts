import { once } from 'node:events';
import { createServer } from 'node:http';
import { onTestFinished } from 'vitest';
import { testApp } from './testApp';

/**
 * The server with every provider answered by `script`, for tests that need an exact body. The script gets the
 * request's URL and gives a body, or a Response for another status.
 */
export async function scriptedApp(script, options = {}) {
  const calls: URL[] = [];
  const provider = createServer(async (request, response) => {
    const url = new URL(request.url, 'http://provider');
    calls.push(url);
    const scripted = await script(url);
    const reply = scripted instanceof Response ? scripted : Response.json(scripted);
    response.writeHead(reply.status).end(await reply.text());
  }).listen(0, '127.0.0.1');
  await once(provider, 'listening');
  onTestFinished(() => provider.close().closeAllConnections());
  const app = testApp({ providerUrl: `http://127.0.0.1:${provider.address().port}`, ...options });
  const get = (path, query) => app.inject({ url: path, query });
  return { get, json: async (path, query) => (await get(path, query)).json(), calls };
}

export const failing = () => new Response('Overloaded', { status: 503 });
