import type { Bake } from '@/domain/bakes/bake';
import type { BakeLog } from '@/domain/journal/bakeLog';
import { createBakeLogFromBake } from '@/domain/journal/bakeLogForm';
import { RATING_FIELDS } from '@/domain/journal/comparison';
import type { Appearance } from '@/domain/recipes/recipe';
import { FIELD_LABEL_KEYS, formatCondition } from '@/features/journal/journalText';
import type { Localization } from '@/i18n/localization';
import { lightColors } from '@/theme/colors';
import { getTileColor } from '@/ui/illustrations/breadColors';

import { renderIngredients, renderMethod, renderTimeline } from './bakeSections';
import { drawBread, drawStars } from './drawings';
import { html, type Html, type HtmlValue } from './html';
import { renderCard, renderTiles, type PdfContent, type Tile } from './pageParts';

export interface PrintedPhoto {
  dataUri: string;
  caption: string;
}

/** A journal entry can lack a bake, and a bake can lack an entry. */
export type BakeSubject = { bakeLog: BakeLog; bake: Bake | null } | { bakeLog: null; bake: Bake };

/** A bake without an entry prints as the entry that it would get. */
function createSummary({ bakeLog, bake }: BakeSubject): BakeLog {
  if (bakeLog) return bakeLog;
  const summary = createBakeLogFromBake(bake.id, bake);
  return bake.status === 'cancelled' ? { ...summary, bakedAt: bake.startAt } : summary;
}

function renderCover(appearance: Appearance, photo: PrintedPhoto | undefined): Html {
  if (photo) return html`<img class="cover" src="${photo.dataUri}" alt="" />`;
  const background = lightColors[getTileColor(appearance)];
  return html`<div class="cover" style="background: ${background}">${drawBread(appearance)}</div>`;
}

function renderRatings({ t }: Localization, summary: BakeLog): HtmlValue {
  const ratings = RATING_FIELDS.flatMap((field) => {
    const rating = summary[field];
    if (rating === null) return [];
    return html`<div>
      <div class="label">${t(FIELD_LABEL_KEYS[field])}</div>
      ${drawStars(rating)}
    </div>`;
  });
  return ratings.length > 0 && html`<div class="ratings row">${ratings}</div>`;
}

function listTiles(localization: Localization, summary: BakeLog, bake: Bake | null): Tile[] {
  const { t, formatQuantity } = localization;
  const tiles = (['hydrationPct', 'roomTempC', 'bulkMinutes'] as const).flatMap((field) => {
    const value = summary[field];
    if (value === null) return [];
    return {
      label: t(FIELD_LABEL_KEYS[field]),
      value: formatCondition(localization, field, value),
    };
  });
  if (!bake) return tiles;
  const ovenTemperature = formatQuantity('temperature', bake.recipe.ovenTempC);
  return [...tiles, { label: t('common.formula.oven'), value: ovenTemperature }];
}

function renderPhotos({ t }: Localization, photos: PrintedPhoto[]): HtmlValue {
  // The cover shows the first photo, so a gallery is needed only for more photos or a caption.
  if (photos.length <= 1 && !photos[0]?.caption) return null;
  const figures = photos.map(
    ({ dataUri, caption }) =>
      html`<figure>
        <img src="${dataUri}" alt="" />
        <figcaption class="muted">${caption}</figcaption>
      </figure>`,
  );
  return html`<section>
    <h2>${t('backup.kinds.photos')}</h2>
    <div class="photos">${figures}</div>
  </section>`;
}

export function createBakePdf(
  localization: Localization,
  subject: BakeSubject,
  photos: PrintedPhoto[],
): PdfContent {
  const { t, formatDate } = localization;
  const { bake } = subject;
  const summary = createSummary(subject);
  const { title, bakedAt, notes } = summary;
  const body = html`
    <section class="featured">
      <div class="fill">
        <div class="label">${formatDate(bakedAt, 'weekday')} · ${formatDate(bakedAt, 'date')}</div>
        <h1>${title}</h1>
        <p>
          ${bake?.status === 'cancelled' ? t('bakes.cancelled.title') : bake?.recipe.description}
        </p>
        ${renderRatings(localization, summary)}
      </div>
      ${renderCover(summary.appearance, photos[0])}
    </section>
    ${renderTiles(listTiles(localization, summary, bake))}
    ${notes && renderCard(t('journal.notes'), html`<p class="prose">${notes}</p>`)}
    ${bake && html`<div class="columns">${renderIngredients(localization, bake.recipe)}${renderTimeline(localization, bake)}</div>`}
    ${renderPhotos(localization, photos)} ${bake && renderMethod(localization, bake.recipe)}
  `;
  return { title, body };
}
