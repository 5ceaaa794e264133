import { en } from './en/catalogue';
import { zhHans } from './zh-Hans/catalogue';
import { zhHant } from './zh-Hant/catalogue';

function flattenCatalogue(section, prefix = '') {
  return Object.entries(section).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenCatalogue(value, `${prefix}${key}.`),
  );
}

function listPlaceholdersByKey(catalogue) {
  return Object.fromEntries(
    flattenCatalogue(catalogue)
      .filter(([key]) => !key.endsWith('_one'))
      .map(([key, text]) => [key, [...new Set(text.match(/{{\w+}}/g))].sort()]),
  );
}

describe.each([
  ['zh-Hans', zhHans],
  ['zh-Hant', zhHant],
])('%s', (_language, catalogue) => {
  it('has the keys and placeholders of English', () => {
    expect(listPlaceholdersByKey(catalogue)).toEqual(listPlaceholdersByKey(en));
  });

  it('has no untranslated sentence', () => {
    const untranslated = flattenCatalogue(catalogue).filter(([, text]) =>
      /[a-z]+ [a-z]+ [a-z]+/.test(text),
    );

    expect(untranslated).toEqual([]);
  });
});
