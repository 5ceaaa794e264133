import type { Printer } from '@/services/printer';

/** A web page cannot write a PDF, so this yields the HTML, which a browser prints as the pages. */
export function createPreviewPrinter(): Printer {
  return {
    printToFile: (name, html) =>
      Promise.resolve({
        name: `${name}.html`,
        uri: URL.createObjectURL(new Blob([html], { type: 'text/html' })),
      }),
  };
}
