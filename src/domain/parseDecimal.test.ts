import { parseDecimal } from './parseDecimal';

it.each([
  ['2.2', 'en', 2.2],
  ['2,2', 'en', 2.2],
  ['2,2', 'de-DE', 2.2],
  ['2.2', 'de-DE', 2.2],
  ['1,000', 'en', 1000],
  ['1,000.5', 'en-US', 1000.5],
  ['1,000', 'zh-Hans', 1000],
  ['1,000', 'en-DE', 1000],
  ['1.000', 'de-DE', 1000],
  ['1.000,5', 'de-DE', 1000.5],
  ['0,125', 'en', 0.125],
  ['７５', 'zh-Hant', 75],
  ['２．５', 'zh-Hans', 2.5],
  ['２，５', 'zh-Hans', 2.5],
  ['2。5', 'zh-Hans', 2.5],
  [' 500 ', 'en', 500],
  ['.5', 'en', 0.5],
  ['5.', 'en', 5],
  ['-3', 'en', -3],
])('parses %j in %s as %d', (text, languageTag, expected) => {
  expect(parseDecimal(text, languageTag)).toBe(expected);
});

it.each(['en-US', 'en-DE', 'en-ZA', 'en-SE', 'en-CH', 'zh-TW'])(
  'parses a number as %s formats it',
  (languageTag) => {
    const text = new Intl.NumberFormat(languageTag).format(1250.5);
    expect(parseDecimal(text, languageTag)).toBe(1250.5);
  },
);

it.each(['', ' ', 'abc', '12g', '1.2.3', '1,2,3', '1e3', '0x10', 'Infinity', '.', '5 0'])(
  'returns null for %j',
  (text) => {
    expect(parseDecimal(text, 'en')).toBeNull();
  },
);
