import type { DoughCheckClient } from '../doughCheckClient';

export function createDeviceDoughCheckClient(): DoughCheckClient {
  return {};
}
