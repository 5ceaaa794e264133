import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import fastify, { type FastifyError, type FastifyInstance, LogController } from 'fastify';

import { checkDough } from './checkDough';
import { createMemoryBudget } from './http/memoryBudget';
import { negotiateLanguage } from './http/negotiateLanguage';
import { readUpload } from './http/readUpload';
import { RequestError } from './requestError';
import { DOUGH_CHECK_PATH } from '../../src/domain/doughCheck/contract';
import { MINUTE_MS, SECOND_MS } from '../../src/domain/time';

export interface ServerOptions {
  /** The one browser origin that may read responses. By default none may. */
  allowedOrigin?: string;
  /** Comma-separated addresses or CIDR ranges of proxies whose `X-Forwarded-For` is trusted. */
  trustedProxies?: string;
  /** Per client address. */
  rateLimitPerMinute?: number;
  /** Bounds the total size of the uploads in progress. Further requests get 429. */
  uploadBudgetBytes?: number;
  /** The default is shorter than the app's 30 s timeout, so that the app receives the cause. */
  uploadTimeoutMs?: number;
  /** Receives JSON log lines. By default nothing is logged. */
  logStream?: { write: (line: string) => void };
}

function convertToRequestError(error: FastifyError | RequestError): RequestError {
  if (error instanceof RequestError) return error;
  return (error.statusCode ?? 500) < 500
    ? new RequestError('invalidRequest', error.message)
    : new RequestError('internalError', 'internal server error');
}

export async function buildServer({
  allowedOrigin,
  trustedProxies,
  rateLimitPerMinute = 20,
  uploadBudgetBytes = 84 * 1024 * 1024,
  uploadTimeoutMs = 20 * SECOND_MS,
  logStream,
}: ServerOptions = {}): Promise<FastifyInstance> {
  const server = fastify({
    logger: logStream === undefined ? false : { stream: logStream },
    // Fastify's own request log holds the client address.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: trustedProxies ?? false,
    // Closes a connection that stalls in its headers, or that keeps sending after a rejection.
    requestTimeout: uploadTimeoutMs + 5 * SECOND_MS,
    http: { connectionsCheckingInterval: SECOND_MS },
  });

  server.setErrorHandler<FastifyError | RequestError>((error, request, reply) => {
    const requestError = convertToRequestError(error);
    if (requestError.reason === 'internalError')
      request.log.error({ err: error }, 'request failed');
    if (requestError.reason === 'uploadTimeout') reply.header('connection', 'close');
    if (!request.raw.complete) {
      // Discards the rest of the body. A client reads the response only after it has sent all of it.
      request.raw.unpipe().resume();
    }
    return reply.code(requestError.statusCode).send(requestError.toResponseBody());
  });
  server.setNotFoundHandler(() => {
    throw new RequestError('notFound', `the only route is POST ${DOUGH_CHECK_PATH}`);
  });
  server.addHook('onResponse', (request, { statusCode, elapsedTime }, done) => {
    request.log.info({ statusCode, durationMs: Math.round(elapsedTime) }, 'request completed');
    done();
  });

  if (allowedOrigin !== undefined) {
    await server.register(cors, { origin: [allowedOrigin], methods: ['POST'] });
  }
  await server.register(rateLimit, {
    max: rateLimitPerMinute,
    timeWindow: MINUTE_MS,
    errorResponseBuilder: (_request, { max }) =>
      new RequestError('rateLimited', `a client may send ${max} requests per minute`),
  });
  server.removeAllContentTypeParsers();
  await server.register(multipart);

  const runWithinBudget = createMemoryBudget(uploadBudgetBytes);
  server.post(DOUGH_CHECK_PATH, (request, reply) =>
    runWithinBudget(request.headers['content-length'], async () => {
      const { photo, fields } = await readUpload(request, uploadTimeoutMs);
      const language = negotiateLanguage(request.headers['accept-language']);
      const result = await checkDough(photo, fields, language);
      reply.headers({ 'cache-control': 'no-store', 'content-language': language });
      return result;
    }),
  );

  return server;
}
