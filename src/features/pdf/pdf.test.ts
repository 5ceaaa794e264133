import { buildBakeLog } from '@test/fixtures/bakeLogs';
import { buildBake, buildFinishedBake, getSaturdayAt } from '@test/fixtures/bakes';
import { buildFeeding, buildStarter } from '@test/fixtures/starters';
import { createTestLocalization } from '@test/testLocalization';
import { TEST_NOW } from '@test/testServices';

import { delayRemainingSteps } from '@/domain/bakes/delayBake';
import { DAY_MS } from '@/domain/time';

import { createBakePdf } from './bakePdf';
import { renderDocument } from './pageParts';
import { createStarterPdf } from './starterPdf';

const MARKUP = '<img src=x onerror="go()">&';
const ESCAPED_MARKUP = '&#60;img src=x onerror=&#34;go()&#34;&#62;&#38;';

function renderPdf(createContent, settings = {}) {
  const localization = createTestLocalization(settings);
  const page = { width: 595, height: 842, margin: 34 };
  const html = renderDocument(localization, createContent(localization), { page, now: TEST_NOW });
  const text = html.replace(/<style>[^<]*|<[^>]*>/g, ' ').replace(/\s+/g, ' ');
  return { html, text };
}

function renderBake(
  { bake = buildFinishedBake(), bakeLog = buildBakeLog(), photos = [] },
  settings,
) {
  return renderPdf(
    (localization) => createBakePdf(localization, { bake, bakeLog }, photos),
    settings,
  );
}

function renderStarter({ starter = buildStarter(), feedings = [buildFeeding()] }) {
  return renderPdf((localization) =>
    createStarterPdf(localization, { starter, feedings }, TEST_NOW),
  );
}

describe('the PDF of a bake', () => {
  it('lists the timeline with its folds', () => {
    expect(renderBake({}).text).toContain(
      'Sat 14:10 Bulk fermentation Folds at 14:40, 15:10, 15:40, 16:10 5 h',
    );
  });

  it('gives bulk its real length after shaping was delayed', () => {
    const bake = delayRemainingSteps(buildBake(), getSaturdayAt('19:12'));

    expect(renderBake({ bake }).text).toContain('16:10 5 h 30 min Sat 19:40 Shape');
  });

  it('dates a bake without an entry by its finish', () => {
    expect(renderBake({ bakeLog: null }).text).toContain('Sunday · Jan 10, 2027');
  });

  it('uses the baker’s units', () => {
    const { text } = renderBake({}, { units: 'imperial', tempScale: 'fahrenheit' });

    expect(text).toContain('Bread flour 100% 17.6 oz');
    expect(text).toContain('Room temperature 75 °F');
  });

  it.each([
    ['zh-Hans', '主发酵'],
    ['zh-Hant', '基礎發酵'],
  ])('is written in %s', (language, bulkTitle) => {
    const { html } = renderBake({}, { language });

    expect(html).toContain(`<html lang="${language}">`);
    expect(html).toContain(bulkTitle);
  });

  it('escapes every text that the baker typed', () => {
    const extras = [{ name: MARKUP, grams: 10, placement: 'dough' }];

    const { html } = renderBake({
      bake: buildFinishedBake({ recipe: { description: MARKUP, method: MARKUP, extras } }),
      bakeLog: buildBakeLog({ title: MARKUP, notes: MARKUP }),
      photos: [{ dataUri: 'data:image/jpeg;base64,AA==', caption: MARKUP }],
    });

    expect(html).not.toContain('<img src=x');
    // The title appears in the head and in the heading.
    expect(html.split(ESCAPED_MARKUP)).toHaveLength(8);
  });

  it('has no timeline for an entry without a bake', () => {
    expect(renderBake({ bake: null }).text).not.toContain('Timeline');
  });

  it('takes its title and conditions from a bake without an entry', () => {
    expect(renderBake({ bakeLog: null }).text).toContain('Country loaf Hydration 75%');
  });
});

describe('the PDF of a starter', () => {
  it('shows the score and its parts', () => {
    expect(renderStarter({}).text).toContain('100 Strong Rise 50 / 50 Timing 30 / 30');
  });

  it.each([
    [20, 'Last 30 days'],
    [40, 'Last 90 days'],
  ])('with a feeding %i days old is charted as "%s"', (dayCount, title) => {
    const feedings = [buildFeeding(), buildFeeding({ fedAt: TEST_NOW - dayCount * DAY_MS })];

    expect(renderStarter({ feedings }).text).toContain(title);
  });

  it('has no score or chart without a feeding', () => {
    const { html, text } = renderStarter({ feedings: [] });

    expect(text).toContain('Log a first feeding');
    expect(html).not.toMatch(/class="(gauge|chart)"/);
  });

  it('escapes the name and the notes', () => {
    const { html } = renderStarter({
      starter: buildStarter({ name: MARKUP }),
      feedings: [buildFeeding({ note: MARKUP })],
    });

    expect(html).not.toContain('<img');
  });
});
