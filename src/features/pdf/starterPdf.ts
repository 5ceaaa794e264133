import { CHART_DAY_COUNTS, getChartStartAt } from '@/domain/starters/activityChart';
import type { Feeding } from '@/domain/starters/feeding';
import { MAX_POINTS, SCORE_PARTS, type HealthScore } from '@/domain/starters/healthScore';
import type { Starter } from '@/domain/starters/starter';
import { getStarterStatus, type StarterStatus } from '@/domain/starters/starterStatus';
import {
  describeWarning,
  formatFeedingRatio,
  formatHoursToPeak,
  formatPhaseSummary,
  formatRise,
  formatStarterProfile,
} from '@/features/starters/starterText';
import type { Localization } from '@/i18n/localization';

import { drawGauge } from './drawings';
import { html, type Html, type HtmlValue } from './html';
import { renderTiles, type PdfContent, type Tile } from './pageParts';
import { renderActivityChart } from './starterChart';

/** Two feedings a day for the longest chart range. */
export const MAX_PRINTED_FEEDING_COUNT = 2 * CHART_DAY_COUNTS.extended;

const NO_VALUE = '–';

function listTiles(localization: Localization, health: HealthScore): Tile[] {
  const { t, formatNumber } = localization;
  return [
    ...SCORE_PARTS.map((part) => ({
      label: t(`starters.score.${part}`),
      value: formatNumber(Math.round(health.points[part])),
      suffix: t('starters.score.outOf', { max: MAX_POINTS[part] }),
    })),
    {
      label: t('pdf.starter.averageRise'),
      value: formatRise(localization, health.averageRiseRatio),
    },
    {
      label: t('pdf.starter.averagePeak'),
      value: formatHoursToPeak(localization, health.averageHoursToPeak),
    },
  ];
}

function renderGauge({ t }: Localization, { health, strength }: StarterStatus): Html {
  const caption =
    strength && !health.isEstimate
      ? t(`common.strength.${strength}`)
      : t('starters.score.estimate');
  return drawGauge(health.score, caption);
}

function renderWarnings(localization: Localization, { warnings }: StarterStatus): HtmlValue {
  return warnings
    .map((warning) => describeWarning(localization, warning))
    .map(
      ({ title, message }) =>
        html`<div class="notice">
          <b>${title}</b>
          <p>${message}</p>
        </div>`,
    );
}

function renderFeedingRow(localization: Localization, feeding: Feeding): Html {
  const { t, formatDate, formatTime, formatQuantity } = localization;
  const { fedAt, riseRatio, hoursToPeak } = feeding;
  const temperature = formatQuantity('temperature', feeding.tempC);
  return html`<tr>
    <td class="nowrap">
      <b>${formatDate(fedAt, 'date')}</b> <span class="muted">${formatTime(fedAt)}</span>
    </td>
    <td class="nowrap">
      ${formatFeedingRatio(localization, feeding)}
      <span class="muted">${t(`common.flour.${feeding.flourType}`)}</span>
    </td>
    <td class="nowrap">
      ${feeding.storage === 'fridge' ? t('starters.feeding.fridge') : temperature}
    </td>
    <td class="nowrap">${riseRatio === null ? NO_VALUE : formatRise(localization, riseRatio)}</td>
    <td class="nowrap">
      ${hoursToPeak === null ? NO_VALUE : formatHoursToPeak(localization, hoursToPeak)}
    </td>
    <td class="prose muted">${feeding.note}</td>
  </tr>`;
}

function renderFeedings(localization: Localization, feedings: Feeding[]): HtmlValue {
  const { t } = localization;
  if (feedings.length === 0) return null;
  const headers = [
    t('starters.feeding.time'),
    t('starters.feeding.ratio'),
    t('starters.feeding.temperature'),
    t('starters.chart.rise'),
    t('starters.chart.timeToPeak'),
    t('starters.feeding.note'),
  ];
  const title =
    feedings.length < MAX_PRINTED_FEEDING_COUNT
      ? t('starters.feeding.listTitle')
      : t('pdf.starter.latestFeedings', { total: feedings.length });
  return html`<section>
    <h2>${title}</h2>
    <table class="feedings">
      <thead>
        <tr>
          ${headers.map((header) => html`<th>${header}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${feedings.map((feeding) => renderFeedingRow(localization, feeding))}
      </tbody>
    </table>
  </section>`;
}

/** `feedings` are the starter's latest, newest first. */
export function createStarterPdf(
  localization: Localization,
  { starter, feedings }: { starter: Starter; feedings: Feeding[] },
  now: number,
): PdfContent {
  const { t, formatDate } = localization;
  const status = getStarterStatus(feedings, now);
  const { standard, extended } = CHART_DAY_COUNTS;
  const hasOlderFeedings = feedings.some(({ fedAt }) => fedAt < getChartStartAt(now, standard));
  const dayCount = hasOlderFeedings ? extended : standard;
  const body = html`
    <section class="featured">
      <div class="fill">
        <div class="label">${formatStarterProfile(localization, starter)}</div>
        <h1>${starter.name}</h1>
        <p>
          <b
            >${starter.archived ? t('starters.list.archived') : formatPhaseSummary(localization, status, now)}</b
          >
        </p>
        <p>${t('pdf.starter.since', { date: formatDate(starter.createdAt, 'date') })}</p>
      </div>
      ${status && renderGauge(localization, status)}
    </section>
    ${status && renderTiles(listTiles(localization, status.health))}
    ${status && !starter.archived && renderWarnings(localization, status)}
    ${renderActivityChart(localization, feedings, { now, dayCount })}
    ${renderFeedings(localization, feedings)}
  `;
  return { title: starter.name, body };
}
