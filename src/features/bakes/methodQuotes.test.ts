import { buildBake, getStep } from '@test/fixtures/bakes';
import { createTestLocalization } from '@test/testLocalization';

import { createStartEvent } from '@/domain/bakes/bakeEvents';
import { findCuratedRecipe, listCuratedRecipes } from '@/domain/recipes/curatedRecipes';
import { languageSchema } from '@/domain/settings';

import {
  getEventInstruction,
  getRemainingInstruction,
  getStepInstruction,
} from './stepInstructions';

function buildCuratedBake(id, overrides = {}) {
  return buildBake({ recipe: { ...findCuratedRecipe('en', id), ...overrides } });
}

function getInstruction(bake, kind, occurrenceIndex = 0) {
  const step = getStep(bake, kind, occurrenceIndex);
  return getStepInstruction(createTestLocalization(), bake, step).replaceAll('\u00a0', ' ');
}

function listInstructions(bake) {
  return bake.steps.map((step) => getStepInstruction(createTestLocalization(), bake, step));
}

describe('a curated recipe', () => {
  const countryLoaf = buildCuratedBake('country-loaf');

  it.each([
    [
      'mix',
      'Weigh 500 g flour and 375 g water. Mix the flour and water until no dry patches remain.',
    ],
    ['bulk', 'Add 100 g starter and 10 g salt. Squeeze the starter and salt through'],
    ['bulk', 'At 24 °C, expect about 50% rise. End the bulk rise when the dough is domed'],
    ['fold', 'At each fold, stretch all four sides'],
    ['shape', 'Check the dough and shape if it has risen about 50%. Shape a tight round'],
    ['retard', 'Cover and refrigerate.'],
    ['preheat', 'Heat the oven to 245 °C. Preheat a Dutch oven.'],
    ['bake', 'Oven at 245 °C. Turn the loaf into the hot pot'],
  ])('quotes the method at the %s step: %s', (kind, expected) => {
    expect(getInstruction(countryLoaf, kind)).toContain(expected);
  });

  it('quotes the method at the proof', () => {
    expect(getInstruction(buildCuratedBake('rugbrod'), 'proof')).toContain('a few pinholes');
  });

  it('quotes the method at the finish', () => {
    const bake = buildCuratedBake('grape-schiacciata');

    expect(getEventInstruction(createTestLocalization(), bake, { type: 'finish', at: 0 })).toBe(
      'Take the bread out. Cool in the pan so the crumb takes back the juice.',
    );
  });

  it('lists the extras at the mix', () => {
    expect(getInstruction(buildCuratedBake('borodinsky'), 'mix')).toContain('Red rye malt 30 g');
  });

  it.each(['bulk', 'shape'])('omits the target rise at %s if the method has its own', (kind) => {
    expect(getInstruction(buildCuratedBake('rugbrod'), kind)).not.toContain('%');
  });

  it('says in the reminder for loading how the dough is baked', () => {
    const bake = buildCuratedBake('ciabatta');
    const event = createStartEvent(getStep(bake, 'bake'));

    expect(getEventInstruction(createTestLocalization(), bake, event)).toContain('on a hot stone');
  });

  it('drops the loading passage once the bake step has begun', () => {
    const step = { ...getStep(countryLoaf, 'bake'), actualStartAt: countryLoaf.startAt };

    expect(getRemainingInstruction(createTestLocalization(), countryLoaf, step)).toBe(
      'Take the lid off halfway and bake to a deep amber.',
    );
  });

  it('adds no generic loading text to a method that only says how to bake', () => {
    expect(getInstruction(buildCuratedBake('soft-sandwich-loaf'), 'bake')).toMatch(
      /^Oven at \d+ °C\. Bake low in the oven until golden\.$/,
    );
  });

  it('uses the generic text for a stage that the method omits', () => {
    expect(getInstruction(buildCuratedBake('classic-baguette'), 'fold')).toBe(
      'With wet hands, stretch each side up and over the middle, then cover.',
    );
  });

  it.each(listCuratedRecipes('en'))('points to the method in no step of $id', (recipe) => {
    expect(listInstructions(buildBake({ recipe })).join(' ')).not.toContain('method');
  });

  it.each(listCuratedRecipes('en'))('preheats the pot or stone that $id bakes on', (recipe) => {
    const bake = buildBake({ recipe });
    const findVessel = (kind) => /Dutch oven|hot pot|stone/.exec(getInstruction(bake, kind))?.[0];

    expect(findVessel('preheat')).toBe(findVessel('bake')?.replace('hot pot', 'Dutch oven'));
  });

  it.each(languageSchema.options)('quotes the method in %s', (language) => {
    const recipe = findCuratedRecipe(language, 'same-day-focaccia');
    const bake = buildBake({ recipe });

    expect(
      getStepInstruction(createTestLocalization({ language }), bake, getStep(bake, 'mix')),
    ).toContain(recipe.method.split('\n')[0]);
  });
});

describe('a passage for one fold', () => {
  it.each([
    ['longan-walnut-loaf', 'longan', [false, true, false, false]],
    ['chestnut-osmanthus-loaf', 'chestnuts', [false, false, false, true]],
  ])('is quoted only at that fold in %s', (id, word, expected) => {
    const bake = buildCuratedBake(id, { foldSets: 4 });

    expect([0, 1, 2, 3].map((index) => getInstruction(bake, 'fold', index).includes(word))).toEqual(
      expected,
    );
  });

  it('moves to the last fold of a bake with fewer folds', () => {
    expect(getInstruction(buildCuratedBake('olive-twists', { foldSets: 2 }), 'fold', 1)).toContain(
      'so do this now: Scatter the olives',
    );
  });

  it('moves to bulk in a bake without folds', () => {
    const bake = buildCuratedBake('chestnut-osmanthus-loaf', { foldSets: 0 });

    expect(getInstruction(bake, 'bulk')).toContain('so do this now: Break the chestnuts');
  });
});

describe('a changed plan', () => {
  it('does not mention the fridge without a retard', () => {
    const bake = buildCuratedBake('country-loaf', { retardHours: 0, proofMinutes: 60 });

    expect(listInstructions(bake).join(' ')).not.toMatch(/refrigerate|fridge|cold/i);
  });

  it('prepares the extras at the mix without an autolyse', () => {
    const bake = buildCuratedBake('cheddar-jalapeno-loaf', { autolyseMinutes: 0 });

    expect(getInstruction(bake, 'mix')).toContain('Dice the Cheddar');
  });

  it('prepares the extras at the autolyse when there is one', () => {
    const bake = buildCuratedBake('cheddar-jalapeno-loaf');

    expect(getInstruction(bake, 'autolyse')).toContain('Dice the Cheddar');
  });
});

describe('an edited copy of a curated recipe', () => {
  const { method } = findCuratedRecipe('en', 'country-loaf');
  const bake = buildBake({ recipe: { method: method.replace('a tight round', 'two batons') } });

  it('quotes an unchanged line', () => {
    expect(getInstruction(bake, 'mix')).toContain('until no dry patches remain');
  });

  it('points to the method for the edited line', () => {
    expect(getInstruction(bake, 'shape')).toContain('shape it as the method says');
  });
});
