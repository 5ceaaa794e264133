import type { Printer } from '../printer';

export function createDevicePrinter(): Printer {
  return {};
}
