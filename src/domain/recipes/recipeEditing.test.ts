import fc from 'fast-check';

import { DEFAULT_RECIPE_CONTENT, flourBlendSchema } from './recipe';
import {
  addFlourShare,
  calculateBlendTotalPct,
  createCopyTitle,
  getAppearanceForCategory,
  removeFlourShare,
} from './recipeEditing';

describe('flour blend', () => {
  it('takes an added flour’s 10% from the largest share', () => {
    expect(
      addFlourShare([
        { type: 'rye', pct: 30 },
        { type: 'bread', pct: 70 },
      ]),
    ).toEqual([
      { type: 'rye', pct: 30 },
      { type: 'bread', pct: 60 },
      { type: 'allPurpose', pct: 10 },
    ]);
  });

  it('gives an added flour the share that the blend lacks', () => {
    expect(addFlourShare([{ type: 'bread', pct: 75 }]).map(({ pct }) => pct)).toEqual([75, 25]);
  });

  it('sets the only remaining flour to 100%, even when its share is not a number', () => {
    const flours = [
      { type: 'rye', pct: NaN },
      { type: 'bread', pct: 70 },
    ];
    expect(removeFlourShare(flours, 1)).toEqual([{ type: 'rye', pct: 100 }]);
  });

  it('counts an empty share as 0', () => {
    expect(
      calculateBlendTotalPct([
        { type: 'rye', pct: null },
        { type: 'bread', pct: 70 },
      ]),
    ).toBe(70);
  });

  it('stays valid through any sequence of additions and removals', () => {
    fc.assert(
      fc.property(
        fc.array(fc.option(fc.nat(), { freq: 2 }), { maxLength: 8 }),
        (removedIndices) => {
          const flours = removedIndices.reduce(
            (blend, index) =>
              index === null || blend.length === 1
                ? addFlourShare(blend)
                : removeFlourShare(blend, index % blend.length),
            DEFAULT_RECIPE_CONTENT.flours,
          );
          expect(flourBlendSchema.safeParse(flours).success).toBe(true);
        },
      ),
      { seed: 1 },
    );
  });
});

describe('getAppearanceForCategory', () => {
  it('replaces the previous category’s default', () => {
    const { appearance } = DEFAULT_RECIPE_CONTENT;
    expect(getAppearanceForCategory(appearance, 'country', 'focaccia').shape).toBe('slab');
  });

  it('keeps a chosen appearance', () => {
    const appearance = { shape: 'ring', crust: 'dark', topping: 'oats' };
    expect(getAppearanceForCategory(appearance, 'country', 'focaccia')).toBe(appearance);
  });
});

describe('createCopyTitle', () => {
  const formatTitle = (title) => `${title} (copy)`;

  it('keeps a short title whole', () => {
    expect(createCopyTitle('Miche', formatTitle)).toBe('Miche (copy)');
  });

  it('truncates to 60 code points without splitting a surrogate pair', () => {
    expect(createCopyTitle('𩜠'.repeat(60), formatTitle)).toBe(`${'𩜠'.repeat(53)} (copy)`);
  });
});
