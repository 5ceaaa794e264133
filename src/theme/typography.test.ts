import { getMaxFontSizeMultiplier, getTextStyle } from './typography';

function getLargestFontSize(variant) {
  const { fontSize } = getTextStyle(variant, { isBold: false, isChinese: false });
  return fontSize * getMaxFontSizeMultiplier(variant);
}

describe('getMaxFontSizeMultiplier', () => {
  it('lets body text double', () => {
    expect(getLargestFontSize('body')).toBe(30);
  });

  it.each(['heading', 'bodyLarge', 'button', 'number', 'label'])(
    'keeps %s within the size of a title',
    (variant) => {
      expect(getLargestFontSize(variant)).toBeLessThanOrEqual(getLargestFontSize('title'));
    },
  );
});
