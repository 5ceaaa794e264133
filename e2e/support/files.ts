import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { press } from './preview';

/** Presses a button that shares a file, which the preview downloads. Returns the file's bytes. */
export async function downloadFile(page: Page, buttonName: string | RegExp) {
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, buttonName)]);
  return readFile(await download.path());
}

/** Presses a button that opens the document picker, and picks a file with `content`. */
export async function pickFile(page: Page, buttonName: string | RegExp, content: string | Buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, buttonName)]);
  await chooser.setFiles({
    name: 'file',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}
