import fc from 'fast-check';

import { common as english } from '@/i18n/en/common';
import { common as simplifiedChinese } from '@/i18n/zh-Hans/common';

import { listCuratedRecipes } from './curatedRecipes';
import { createRecipeSearchIndex, searchRecipes } from './recipeSearch';

const englishIndex = createRecipeSearchIndex(listCuratedRecipes('en'), english.flour);
const chineseIndex = createRecipeSearchIndex(
  listCuratedRecipes('zh-Hans'),
  simplifiedChinese.flour,
);

function searchIds(searchIndex, query, category = null) {
  return searchRecipes(searchIndex, { query, category }).map(({ id }) => id);
}

it.each([
  ['case', 'BORODINSKY', 'borodinsky'],
  ['accents', 'gruyere fic', 'cheese-ficelles'],
  ['a stroke through a letter', 'rugbrod', 'rugbrod'],
  ['apostrophes', "za'atar", 'zaatar-focaccia'],
  ['character width', 'ｌｉｍｐａ', 'limpa'],
  ['term order', 'walnut longan', 'longan-walnut-loaf'],
])('ignores %s', (_description, query, expectedId) => {
  expect(searchIds(englishIndex, query)).toEqual([expectedId]);
});

it('matches an extra that the title does not name', () => {
  expect(searchIds(englishIndex, 'rosemary')).toContain('same-day-focaccia');
});

it('matches a flour that the title does not name', () => {
  expect(searchIds(englishIndex, 'rye flour')).toContain('borodinsky');
});

it('matches part of a Chinese title', () => {
  expect(searchIds(chineseIndex, '紫薯')).toEqual(['purple-sweet-potato-loaf']);
});

it('ranks a title match before an ingredient match', () => {
  expect(searchIds(englishIndex, 'olive')[0]).toBe('olive-lemon-focaccia');
});

it('combines the query with the category', () => {
  expect(searchIds(englishIndex, 'walnut', 'rye')).toEqual(['raisin-walnut-rye']);
});

it('returns every recipe for a blank query', () => {
  expect(searchIds(englishIndex, '  ')).toHaveLength(60);
});

it('never gains a match when the query is extended', () => {
  fc.assert(
    fc.property(fc.string({ maxLength: 2 }), fc.string({ maxLength: 2 }), (prefix, suffix) => {
      expect(searchIds(englishIndex, prefix)).toEqual(
        expect.arrayContaining(searchIds(englishIndex, prefix + suffix)),
      );
    }),
    { seed: 1 },
  );
});
