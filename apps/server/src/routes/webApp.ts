import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { sendProblem } from './problems';

/** Serves the web build. A page address that is not a file is one of the app's own screens. */
export function serveWebApp(app: FastifyInstance, root: string): void {
  void app.register(fastifyStatic, { root });
  app.setNotFoundHandler((request, reply) => {
    const isPage = request.method === 'GET' && !/^\/v1\/|^[^?]*\.\w+(\?|$)/.test(request.url);
    return isPage
      ? reply.sendFile('index.html')
      : sendProblem(reply, 404, 'There is nothing at this address.');
  });
}
