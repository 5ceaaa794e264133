import type { Printer } from '@/services/printer';

export function createFakePrinter(): Printer {
  return {};
}
