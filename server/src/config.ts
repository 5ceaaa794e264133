import { z } from 'zod';

import type { ServerOptions } from './buildServer';

function isOrigin(value: string): boolean {
  return URL.canParse(value) && new URL(value).origin === value;
}

const environmentSchema = z.object({
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  ALLOWED_ORIGIN: z.string().refine(isOrigin, 'Expected an origin with no path').optional(),
  TRUSTED_PROXIES: z.string().optional(),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().optional(),
});

export interface Config {
  host: string;
  port: number;
  serverOptions: ServerOptions;
}

/** An empty variable counts as unset. Throws a `ZodError` that names each invalid variable. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const entries = Object.entries(environment).filter(([, value]) => value !== '');
  const variables = environmentSchema.parse(Object.fromEntries(entries));
  return {
    host: variables.HOST,
    port: variables.PORT,
    serverOptions: {
      allowedOrigin: variables.ALLOWED_ORIGIN,
      trustedProxies: variables.TRUSTED_PROXIES,
      rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    },
  };
}
