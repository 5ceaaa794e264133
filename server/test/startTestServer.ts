import type { FastifyInstance } from 'fastify';

import { DOUGH_CHECK_PATH } from '../../src/domain/doughCheck/contract';
import { buildServer, type ServerOptions } from '../src/buildServer';

export interface TestServer {
  url: string;
  post: (body: FormData | string, headers?: Record<string, string>) => Promise<Response>;
}

const runningServers: FastifyInstance[] = [];

/** Starts the real server on a free loopback port. Call `stopTestServers` after each test. */
export async function startTestServer(options?: ServerOptions): Promise<TestServer> {
  const server = await buildServer(options);
  runningServers.push(server);
  const url = (await server.listen({ host: '127.0.0.1', port: 0 })) + DOUGH_CHECK_PATH;
  return { url, post: (body, headers) => fetch(url, { method: 'POST', body, headers }) };
}

export async function stopTestServers(): Promise<void> {
  for (const server of runningServers.splice(0)) {
    server.server.closeAllConnections();
    await server.close();
  }
}
