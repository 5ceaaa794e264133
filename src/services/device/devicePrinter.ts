import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { Printer } from '../printer';
import { prepareOutputFile } from './outputDirectory';

export function createDevicePrinter(): Printer {
  return {
    async printToFile(name, html, { width, height, margin }) {
      const { uri } = await printToFileAsync({
        html,
        width,
        height,
        // iOS reads the margins here; Android reads them from the document's `@page` rule.
        margins: { top: margin, right: margin, bottom: margin, left: margin },
        // Android's web view otherwise scales the page's text with the system font size.
        textZoom: 100,
      });
      // expo-print names its file with a UUID, which the recipient would see.
      const file = prepareOutputFile(name);
      await new File(uri).move(file);
      return { name, uri: file.uri };
    },
  };
}
