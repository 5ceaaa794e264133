import type { Bake, Step } from '@/domain/bakes/bake';
import { calculatePhaseMinutes, getFinishAt } from '@/domain/bakes/bakeTimes';
import { getEffectiveStartAt, isPhase } from '@/domain/bakes/steps';
import { calculateIngredientWeights } from '@/domain/recipes/ingredients';
import { splitMethod, type RecipeContent } from '@/domain/recipes/recipe';
import { getStepTitle } from '@/features/bakes/stepTitles';
import { listIngredientRows } from '@/i18n/ingredientRows';
import type { Localization } from '@/i18n/localization';

import { html, type Html, type HtmlValue } from './html';
import { renderCard } from './pageParts';

const NO_BREAK_SPACE = '\u00a0';

export function renderIngredients(
  { t, formatQuantity }: Localization,
  recipe: RecipeContent,
): Html {
  const rows = listIngredientRows(t, recipe).map(
    ({ name, note, pct, grams }) =>
      html`<tr>
        <td>${name} <span class="muted">${note && `· ${note}`}</span></td>
        <td class="end muted">${formatQuantity('percent', pct)}</td>
        <td class="end"><b>${formatQuantity('weight', grams)}</b></td>
      </tr>`,
  );
  const { doughG } = calculateIngredientWeights(recipe);
  return renderCard(
    t('bakes.section.ingredients'),
    html`<table>
      ${rows}
      <tr>
        <td colspan="2"><b>${t('common.formula.totalDough')}</b></td>
        <td class="end"><b>${formatQuantity('weight', doughG)}</b></td>
      </tr>
    </table>`,
  );
}

function describeFolds({ t, formatTime }: Localization, { steps }: Bake): string | null {
  const times = steps
    .filter((step) => !isPhase(step) && step.state !== 'skipped')
    .map((fold) => formatTime(getEffectiveStartAt(fold)).replace(/\s/g, NO_BREAK_SPACE));
  if (times.length === 0) return null;
  return t('pdf.bake.folds', { times: times.join(t('bakes.instruction.listSeparator')) });
}

function renderPhase(localization: Localization, bake: Bake, phase: Step): Html {
  const { t, formatDuration, formatWeekdayTime } = localization;
  const isSkipped = phase.state === 'skipped';
  const folds = phase.kind === 'bulk' && describeFolds(localization, bake);
  return html`<tr class="${phase.state}">
    <td class="nowrap muted">${!isSkipped && formatWeekdayTime(getEffectiveStartAt(phase))}</td>
    <td>
      <span class="dot"></span><b>${getStepTitle(localization, bake, phase)}</b>
      ${folds && html`<div class="detail muted">${folds}</div>`}
    </td>
    <td class="end">
      ${isSkipped ? t('bakes.timeline.skipped') : formatDuration(calculatePhaseMinutes(bake, phase))}
    </td>
  </tr>`;
}

export function renderTimeline(localization: Localization, bake: Bake): Html {
  const { t, formatWeekdayTime } = localization;
  const finishRow = html`<tr class="finish">
    <td class="nowrap muted">${formatWeekdayTime(getFinishAt(bake))}</td>
    <td colspan="2"><span class="dot"></span><b>${t('bakes.event.finish')}</b></td>
  </tr>`;
  return renderCard(
    t('pdf.bake.timeline'),
    html`<table>
      ${bake.steps.filter(isPhase).map((phase) => renderPhase(localization, bake, phase))}
      ${bake.status !== 'cancelled' && finishRow}
    </table>`,
  );
}

export function renderMethod({ t }: Localization, { method }: RecipeContent): HtmlValue {
  const items = splitMethod(method).map(
    (line, index) => html`<li><span class="number">${index + 1}</span><span>${line}</span></li>`,
  );
  if (items.length === 0) return null;
  return html`<section class="unbroken">
    <h2>${t('bakes.section.method')}</h2>
    <ol class="method">
      ${items}
    </ol>
  </section>`;
}
