import { buildActivityChart, type ChartSeries } from '@/domain/starters/activityChart';
import type { Feeding } from '@/domain/starters/feeding';
import type { Localization } from '@/i18n/localization';
import type { Quantity } from '@/i18n/quantityFormatter';
import { lightColors as colors } from '@/theme/colors';

import { html, type Html, type HtmlValue } from './html';
import { renderCard } from './pageParts';

const PANEL = { width: 620, height: 96 };
const AXIS_WIDTH = 44;
const DATE_ANCHORS = ['start', 'middle', 'end'];

interface Panel {
  title: string;
  series: ChartSeries;
  quantity: Quantity;
  color: string;
  /** Drawn behind the ticks and the points. */
  background: Html;
}

function renderPanel({ formatQuantity }: Localization, panel: Panel): Html {
  const { title, series, quantity, color, background } = panel;
  const ticks = series.ticks.map(
    ({ value, y }) =>
      html` <path d="M0 ${y}H${PANEL.width}" stroke="${colors.divider}" />
        <text x="${-AXIS_WIDTH}" y="${y + 3}">${formatQuantity(quantity, value)}</text>`,
  );
  const points = series.points.map(
    ({ x, y }) => html`<circle cx="${x}" cy="${y}" r="3" fill="${color}" />`,
  );
  return html`<div class="chart">
    <b style="color: ${color}">${title}</b>
    <svg viewBox="${-AXIS_WIDTH} 0 ${AXIS_WIDTH + PANEL.width} ${PANEL.height}">
      ${background}${ticks}${points}
    </svg>
  </div>`;
}

function renderDateAxis({ formatDate }: Localization, dateTicks: number[]): Html {
  const labels = dateTicks.map(
    (date, index) =>
      html`<text x="${(index * PANEL.width) / 2}" y="11" text-anchor="${DATE_ANCHORS[index]}"
        >${formatDate(date, 'dayMonth')}</text
      >`,
  );
  return html`<div class="chart">
    <svg viewBox="${-AXIS_WIDTH} 0 ${AXIS_WIDTH + PANEL.width} 16">${labels}</svg>
  </div>`;
}

/** Renders nothing when no feeding in range has a rise or a time to peak. */
export function renderActivityChart(
  localization: Localization,
  feedings: Feeding[],
  range: { now: number; dayCount: number },
): HtmlValue {
  const { t } = localization;
  const chart = buildActivityChart(feedings, { ...range, ...PANEL });
  const { rise, hoursToPeak, idealBand } = chart;
  if (chart.measurements.length === 0) return null;
  return renderCard(t('starters.chart.title', { dayCount: range.dayCount }), [
    renderPanel(localization, {
      title: t('starters.chart.rise'),
      series: rise,
      quantity: 'ratio',
      color: colors.secondary,
      background: html` <path d="${rise.areaPath}" fill="${colors.secondaryTint}" />
        <path
          d="${rise.linePath}"
          fill="none"
          stroke="${colors.secondary}"
          stroke-width="2.5"
          stroke-linejoin="round"
        />`,
    }),
    renderPanel(localization, {
      title: t('starters.chart.timeToPeak'),
      series: hoursToPeak,
      quantity: 'hours',
      color: colors.primary,
      background: html`<rect
        y="${idealBand.y}"
        width="${PANEL.width}"
        height="${idealBand.height}"
        rx="6"
        fill="${colors.highlightTint}"
      />`,
    }),
    renderDateAxis(localization, chart.dateTicks),
    html`<p class="muted">${t('starters.chart.idealBand')}</p>`,
  ]);
}
