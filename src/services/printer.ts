import type { OutputFile } from './files';

/** In points. The HTML declares the same size and margin in its `@page` rule. */
export interface PageFormat {
  width: number;
  height: number;
  margin: number;
}

export interface Printer {
  /** Renders a self-contained HTML document to a PDF in the output directory. */
  printToFile: (name: string, html: string, page: PageFormat) => Promise<OutputFile>;
}
