import { negotiateLanguage } from './negotiateLanguage';

describe('negotiateLanguage', () => {
  it.each([
    [undefined, 'en'],
    ['*', 'en'],
    ['de-DE', 'en'],
    ['zh', 'zh-Hans'],
    ['zh-Hans-HK', 'zh-Hans'],
    ['zh-TW', 'zh-Hant'],
    ['ZH-hant', 'zh-Hant'],
    ['de, zh-HK;q=0.8, en;q=0.5', 'zh-Hant'],
    ['en;q=0.2, zh-CN', 'zh-Hans'],
    ['zh;q=0', 'en'],
  ])('maps %p to %s', (header, expectedLanguage) => {
    expect(negotiateLanguage(header)).toBe(expectedLanguage);
  });
});
