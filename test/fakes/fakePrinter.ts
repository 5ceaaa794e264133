import type { Printer } from '@/services/printer';

export function createFakePrinter() {
  return {
    printToFile: jest.fn(async (...[name]: Parameters<Printer['printToFile']>) => ({
      name,
      uri: `file:///cache/exports/${name}`,
    })),
  };
}
