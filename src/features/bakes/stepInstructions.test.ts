import { buildBake, getSaturdayAt, getStep } from '@test/fixtures/bakes';
import { createTestLocalization } from '@test/testLocalization';

import { createStartEvent } from '@/domain/bakes/bakeEvents';
import { appearanceSchema, DEFAULT_RECIPE_CONTENT } from '@/domain/recipes/recipe';
import { languageSchema } from '@/domain/settings';

import {
  getEventInstruction,
  getRemainingInstruction,
  getStepInstruction,
} from './stepInstructions';

function getInstruction(kind, recipe = {}, settings = {}) {
  const bake = buildBake({ recipe });
  return getStepInstruction(createTestLocalization(settings), bake, getStep(bake, kind));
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

it('separates extras with semicolons, as a name may hold a comma', () => {
  const extras = [
    { name: 'Water, for soaking', grams: 60, placement: 'dough' },
    { name: 'Oats', grams: 30, placement: 'dough' },
  ];
  expect(getInstruction('bulk', { extras })).toMatch(/soaking 60\sg; Oats/);
});

it('drops the opening task of a step that has begun', () => {
  const bake = buildBake({}, getSaturdayAt('15:00'));
  expect(getRemainingInstruction(createTestLocalization(), bake, getStep(bake, 'bulk'))).toBe(
    'At 24 °C, look for about 50% rise, a domed top and bubbles.',
  );
});

it('says at the end of bulk to check the dough before shaping', () => {
  const bake = buildBake();
  const event = createStartEvent(getStep(bake, 'shape'));
  expect(getEventInstruction(createTestLocalization(), bake, event)).toContain(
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

it('folds a rye dough without stretching it', () => {
  expect(getInstruction('fold', { category: 'rye' })).toContain('without stretching');
});

it('treats a mostly rye dough as rye in any category', () => {
  const flours = [
    { type: 'wholeRye', pct: 60 },
    { type: 'bread', pct: 40 },
  ];
  expect(getInstruction('fold', { category: 'country', flours })).toContain('without stretching');
});

describe('a recipe with the baker’s own method', () => {
  const method = 'Scald the flour.';
  const extras = [{ name: 'Walnuts', grams: 80, placement: 'dough' }];

  it('gives the mix weights without combining them, as a scald may come first', () => {
    expect(getInstruction('mix', { method })).toMatch(
      /^Weigh 500\sg flour and 375\sg water, and start the dough as the method says\./,
    );
  });

  it('lists the extras at the mix', () => {
    expect(getInstruction('mix', { method, extras })).toMatch(/for the dough: Walnuts 80\sg/);
  });

  it('points to the method for other additions at bulk', () => {
    expect(getInstruction('bulk', { method })).toContain('anything else that goes in now');
  });

  it('keeps the target rise as a guide', () => {
    expect(getInstruction('bulk', { method })).toContain('about 50% rise is usual');
  });

  it('points to the method for additions at a fold', () => {
    expect(getInstruction('fold', { method, extras })).toContain('goes in now');
  });

  it('mentions no additions at a fold when the dough has no extras', () => {
    expect(getInstruction('fold', { method })).not.toContain('goes in now');
  });

  it('folds a rye dough without stretching it', () => {
    expect(getInstruction('fold', { method, category: 'rye' })).toContain('without stretching');
  });

  it('defers to the method for cooling', () => {
    const bake = buildBake({ recipe: { method } });
    expect(
      getEventInstruction(createTestLocalization(), bake, { type: 'finish', at: 0 }),
    ).toContain('unless the method says otherwise');
  });

  it.each(['shape', 'proof', 'preheat', 'bake'])('defers on technique at the %s step', (kind) => {
    expect(getInstruction(kind, { method, proofMinutes: 60 })).toContain('method');
  });
});

it.each(languageSchema.options)(
  'has a complete %s instruction for each shape and step, with and without a method',
  (language) => {
    const localization = createTestLocalization({ language });
    const recipes = appearanceSchema.shape.shape.options.flatMap((shape) =>
      ['', 'Bake it.'].map((method) => ({ appearance: buildAppearance(shape), method })),
    );
    for (const recipe of recipes) {
      const bake = buildBake({ recipe: { ...recipe, proofMinutes: 60 } });
      for (const step of bake.steps) {
        expect(getStepInstruction(localization, bake, step)).not.toMatch(/^$|\{\{|bakes\./);
      }
    }
  },
);
