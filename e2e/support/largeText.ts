import type { Page } from '@playwright/test';

/**
 * Scales the displayed text as a phone's text size setting does. The browser ignores
 * `maxFontSizeMultiplier`, so each element's limit is read from its React props.
 */
export async function scaleText(page: Page, fontScale: number) {
  await page.evaluate((scale) => {
    function findMultiplierLimit(element) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
      for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
        const limit = fiber.memoizedProps?.maxFontSizeMultiplier;
        if (limit !== undefined) return limit;
      }
      return scale;
    }

    const measurements = [...document.querySelectorAll('[dir="auto"], [dir="auto"] > span')].map(
      (element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
      },
    );
    for (const { element, fontSize, lineHeight } of measurements) {
      const multiplier = Math.min(scale, findMultiplierLimit(element));
      element.style.fontSize = `${fontSize * multiplier}px`;
      if (lineHeight) element.style.lineHeight = `${lineHeight * multiplier}px`;
    }
  }, fontScale);
}
