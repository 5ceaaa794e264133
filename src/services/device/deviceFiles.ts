import type { Files } from '../files';

export function createDeviceFiles(): Files {
  return {};
}
