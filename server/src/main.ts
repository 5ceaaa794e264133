import { buildServer } from './buildServer';
import { parseConfig } from './config';

function reportFailure(error: unknown): void {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}

async function startServer(): Promise<void> {
  const { host, port, serverOptions } = parseConfig(process.env);
  const server = await buildServer({ ...serverOptions, logStream: process.stdout });
  await server.listen({ host, port });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      server.close().catch(reportFailure);
    });
  }
}

startServer().catch(reportFailure);
