import { createFakeSystem } from '@test/fakes/fakeSystem';
import { buildBake, getSaturdayAt, getStep } from '@test/fixtures/bakes';

import { createStartEvent } from '@/domain/bakes/bakeEvents';
import { appearanceSchema, DEFAULT_RECIPE_CONTENT } from '@/domain/recipes/recipe';
import { DEFAULT_SETTINGS, languageSchema } from '@/domain/settings';
import { createLocalization } from '@/i18n/localization';

import {
  getEventInstruction,
  getRemainingInstruction,
  getStepInstruction,
} from './stepInstructions';

function buildLocalization(settings = {}) {
  const systemPreferences = createFakeSystem().preferences;
  return createLocalization({ settings: { ...DEFAULT_SETTINGS, ...settings }, systemPreferences });
}

function getInstruction(kind, recipe = {}, settings = {}) {
  const bake = buildBake({ recipe });
  return getStepInstruction(buildLocalization(settings), bake, getStep(bake, kind));
}

function buildAppearance(shape) {
  return { ...DEFAULT_RECIPE_CONTENT.appearance, shape };
}

it('gives bulk its weights, temperature and target rise', () => {
  expect(getInstruction('bulk')).toBe(
    'Add 100 g starter and 10 g salt. At 24 °C, look for about 50% rise, a domed top and bubbles.',
  );
});

it('converts weights and temperatures', () => {
  expect(getInstruction('bulk', {}, { units: 'imperial', tempScale: 'fahrenheit' })).toContain(
    'Add 3.53 oz starter and 0.35 oz salt. At 75 °F',
  );
});

it('leaves the salt out of a saltless recipe', () => {
  expect(getInstruction('bulk', { saltPct: 0 })).toContain('Add 100 g starter. ');
});

it('names the extras that go in the dough, and not the toppings', () => {
  const extras = [
    { name: 'Walnuts', grams: 80, placement: 'dough' },
    { name: 'Sesame', grams: 20, placement: 'topping' },
  ];
  expect(getInstruction('bulk', { extras })).toContain('Have ready for the dough: Walnuts 80 g.');
});

it('drops the opening task of a step that has begun', () => {
  const bake = buildBake({}, getSaturdayAt('15:00'));
  expect(getRemainingInstruction(buildLocalization(), bake, getStep(bake, 'bulk'))).toBe(
    'At 24 °C, look for about 50% rise, a domed top and bubbles.',
  );
});

it('says at the end of bulk to check the dough before shaping', () => {
  const bake = buildBake();
  const event = createStartEvent(getStep(bake, 'shape'));
  expect(getEventInstruction(buildLocalization(), bake, event)).toContain(
    'Check the dough and shape if it has risen about 50%.',
  );
});

it('adds the preheat to the total of a room proof', () => {
  expect(getInstruction('proof', { proofMinutes: 60, retardHours: 0 })).toContain(
    '1 h 45 min in all',
  );
});

it('does not mention the fridge in a bake without a retard', () => {
  expect(getInstruction('preheat', { proofMinutes: 60, retardHours: 0 })).not.toContain('fridge');
});

it.each(['tin', 'slab', 'roundFlat'])('tells a %s bread to use no banneton or pot', (shape) => {
  const recipe = { appearance: buildAppearance(shape) };
  const text = ['shape', 'preheat', 'bake'].map((kind) => getInstruction(kind, recipe)).join(' ');
  expect(text).not.toMatch(/banneton|Dutch oven|score|\bpot\b/);
});

it('defers to the method of a hearth loaf that has one', () => {
  expect(getInstruction('bake', { method: 'Bake unscored on a tray.' })).toContain(
    'as the method says',
  );
});

it('defers to the method for shaping', () => {
  expect(getInstruction('shape', { method: 'Round loosely, seam down.' })).toContain(
    'Form it as the method says.',
  );
});

it('folds a rye dough without stretching it', () => {
  expect(getInstruction('fold', { category: 'rye' })).toContain('without stretching');
});

it.each(languageSchema.options)(
  'has a complete %s instruction for each shape and step',
  (language) => {
    const localization = buildLocalization({ language });
    for (const shape of appearanceSchema.shape.shape.options) {
      const bake = buildBake({ recipe: { appearance: buildAppearance(shape), proofMinutes: 60 } });
      for (const step of bake.steps) {
        expect(getStepInstruction(localization, bake, step)).not.toMatch(/^$|\{\{|bakes\./);
      }
    }
  },
);
