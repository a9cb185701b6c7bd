import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { sendProblem } from './problems';

/** Expo puts a hash of the content in these names. */
const HASHED = /[.-][0-9a-f]{32}[.@]/;
const NOT_A_SCREEN = /^\/(v1|metrics)([/?]|$)|^[^?]*\.[a-z][a-z\d]*(\?|$)/i;

/** Serves the web build. An address that is not a file or the API's is one of the app's own screens. */
export function serveWebApp(app: FastifyInstance, root: string): void {
  void app.register(fastifyStatic, {
    root,
    preCompressed: true,
    dotfiles: 'ignore',
    cacheControl: false,
    setHeaders: (response, path) => {
      response.setHeader(
        'cache-control',
        HASHED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
      response.setHeader('vary', 'accept-encoding');
    },
  });
  app.setNotFoundHandler(({ method, url }, reply) => {
    const isScreen = (method === 'GET' || method === 'HEAD') && !NOT_A_SCREEN.test(url);
    if (!isScreen) return sendProblem(reply, 404, 'There is nothing at this address.');
    return existsSync(join(root, 'index.html'))
      ? reply.sendFile('index.html')
      : sendProblem(reply, 404, 'The web app is not built. Run `npm run build`.');
  });
}
