import { resolveLanguage, resolveLanguageTag } from './resolveLanguage';

it.each([
  [['en-GB'], 'en'],
  [['zh'], 'zh-Hans'],
  [['zh-CN'], 'zh-Hans'],
  [['zh-SG'], 'zh-Hans'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh-TW'], 'zh-Hant'],
  [['zh-HK'], 'zh-Hant'],
  [['zh_MO'], 'zh-Hant'],
  [['zh-Hant-CN'], 'zh-Hant'],
  [['de-DE', 'zh-TW', 'en'], 'zh-Hant'],
  [['en-TW', 'zh-TW'], 'en'],
  [['fr-FR'], 'en'],
  [[], 'en'],
])('resolves %j to %s', (languageTags, expected) => {
  expect(resolveLanguage(languageTags)).toBe(expected);
});

it('formats English for the region of the system', () => {
  expect(resolveLanguageTag('en', ['de-DE', 'en-GB'])).toBe('en-GB');
});

it.each([
  ['zh-Hans', 'zh-Hans-CN'],
  ['zh-Hant', 'zh-Hant-TW'],
])('formats %s with a locale that names its script', (language, expectedTag) => {
  expect(resolveLanguageTag(language, ['en-US'])).toBe(expectedTag);
});
