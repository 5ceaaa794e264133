import type { Localization } from '@/i18n/localization';
import type { PageFormat } from '@/services/printer';

import { LOGO } from './drawings';
import { html, type Html, type HtmlValue } from './html';
import { createStylesheet } from './stylesheet';

export interface PdfContent {
  title: string;
  body: Html;
}

export interface Tile {
  label: string;
  value: string;
  suffix?: string;
}

export function renderTiles(tiles: Tile[]): HtmlValue {
  const items = tiles.map(
    ({ label, value, suffix }) =>
      html`<div class="tile">
        <div class="muted">${label}</div>
        <span class="number">${value}</span> <span class="muted">${suffix}</span>
      </div>`,
  );
  return items.length > 0 && html`<div class="tiles">${items}</div>`;
}

export function renderCard(title: string, content: HtmlValue): Html {
  return html`<section class="card fill">
    <h2>${title}</h2>
    ${content}
  </section>`;
}

/** A complete document with no external resource, which the print web view could not load. */
export function renderDocument(
  { t, language, formatDate }: Localization,
  { title, body }: PdfContent,
  { page, now }: { page: PageFormat; now: number },
): string {
  const stylesheet: Html = { markup: `<style>${createStylesheet(page)}</style>` };
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${stylesheet}
      </head>
      <body>
        <header class="brand row">
          ${LOGO}
          <span class="number fill">${t('common.appName')}</span>
          <span class="muted">${t('pdf.exportedOn', { date: formatDate(now, 'date') })}</span>
        </header>
        <main>${body}</main>
      </body>
    </html>`.markup;
}
