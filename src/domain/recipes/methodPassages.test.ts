import { loadFormulaFiles, TEXT_FILE_LOADERS } from '@/data/recipes/recipeFiles';

import { languageSchema } from '../settings';
import { findCuratedRecipe, listCuratedRecipes } from './curatedRecipes';
import { matchCuratedPassages } from './methodPassages';
import { splitMethod } from './recipe';

const SHAPING_LINE =
  'Shape a tight round and set it seam up in a floured banneton. Cover and refrigerate.';

/** Words that refer to a step that Plan can remove, by the stage of that step. */
const OPTIONAL_STEP_REFERENCES = [
  ['retard', /refrigerate (it )?(in|seam)|(cover|wrap) and refrigerate|cold (loaf|dough)/i],
  ['autolyse', /autolyse|(and|they|after the|during the) rest\b(?! the)/i],
  ['proof', /\bproof (until|in|on|briefly)|short proof/i],
];

function listPassageCounts(lines) {
  return lines.map((passages) => passages.length);
}

describe.each(languageSchema.options)('the methods in %s', (language) => {
  it('have one stage for each passage of each line', () => {
    const texts = Object.assign({}, ...TEXT_FILE_LOADERS[language]().categories);
    const formulas = loadFormulaFiles().flat();

    expect(formulas.map(({ id }) => [id, listPassageCounts(texts[id].method)])).toEqual(
      formulas.map(({ id, methodStages }) => [id, listPassageCounts(methodStages)]),
    );
  });

  it('have no unknown line', () => {
    const unmatchedRecipes = listCuratedRecipes(language).filter(
      ({ method }) => matchCuratedPassages(language, method).hasUnknownLines,
    );

    expect(unmatchedRecipes).toEqual([]);
  });
});

it.each(OPTIONAL_STEP_REFERENCES)('refers to the %s only at that stage', (stage, pattern) => {
  const passages = listCuratedRecipes('en')
    .flatMap(({ method }) => matchCuratedPassages('en', method).passages)
    .filter((passage) => passage.stage !== stage && passage.stage !== 'methodOnly');

  expect(passages.filter(({ text }) => pattern.test(text))).toEqual([]);
});

describe('matchCuratedPassages', () => {
  it('splits a line that spans two stages', () => {
    expect(matchCuratedPassages('en', SHAPING_LINE).passages).toEqual([
      { stage: 'shape', text: 'Shape a tight round and set it seam up in a floured banneton.' },
      { stage: 'retard', text: 'Cover and refrigerate.' },
    ]);
  });

  it('does not match an edited line', () => {
    expect(matchCuratedPassages('en', `${SHAPING_LINE} Use rice flour.`)).toEqual({
      passages: [],
      hasUnknownLines: true,
    });
  });

  it('ignores blank lines and surrounding whitespace', () => {
    expect(matchCuratedPassages('en', `\n ${SHAPING_LINE} \r\n`).hasUnknownLines).toBe(false);
  });

  it('does not match a line in another language', () => {
    const [line] = splitMethod(findCuratedRecipe('zh-Hans', 'country-loaf').method);

    expect(matchCuratedPassages('en', line).passages).toEqual([]);
  });

  it('does not validate the other recipes', () => {
    const path = '@/data/recipes/formulas/rye.json';
    jest.resetModules();
    jest.doMock(path, () => [{ id: 'deli-rye', methodStages: [['invalid-stage']] }]);
    const methodPassages = jest.requireActual('./methodPassages');

    const { passages } = methodPassages.matchCuratedPassages('en', SHAPING_LINE);
    jest.dontMock(path);

    expect(passages).toHaveLength(2);
  });
});
