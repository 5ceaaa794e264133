import type { Page } from '@playwright/test';
import axe from 'axe-core';

const MIN_TARGET_SIZE = 44;

// The rules that also apply to a native screen.
const AXE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'nested-interactive',
  'role-img-alt',
  'tabindex',
];

export async function listAccessibilityViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  return page.evaluate(async (rules) => {
    const { violations } = await window.axe.run(document, { runOnly: rules });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(({ target }) => {
        const element = document.querySelector(target[0]);
        return `${id}: ${element.ariaLabel ?? element.textContent.slice(0, 60)}`;
      }),
    );
  }, AXE_RULES);
}

/** Lists controls under the minimum size, and text that leaves the screen or its own box. */
export function listLayoutViolations(page: Page): Promise<string[]> {
  return page.evaluate((minSize) => {
    const listVisible = (selector) =>
      [...document.querySelectorAll(selector)].filter(
        (element) =>
          element.checkVisibility({ opacityProperty: true }) &&
          !element.closest('[aria-hidden="true"]'),
      );

    function isInHorizontalScroller(element) {
      if (!element) return false;
      return (
        getComputedStyle(element).overflowX === 'auto' ||
        isInHorizontalScroller(element.parentElement)
      );
    }

    function isTooSmall(element) {
      const { width, height } = element.getBoundingClientRect();
      return Math.round(Math.min(width, height)) < minSize;
    }

    function isClipped(element) {
      const { left, right } = element.getBoundingClientRect();
      const isOffScreen = (left < -1 || right > innerWidth + 1) && !isInHorizontalScroller(element);
      const hasEllipsis = getComputedStyle(element).textOverflow === 'ellipsis';
      return isOffScreen || (!hasEllipsis && element.scrollWidth > element.clientWidth + 2);
    }

    const controls = listVisible(
      'button, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab], [role=link]',
    );
    return [
      ...controls.filter(isTooSmall).map(({ ariaLabel }) => `small target: ${ariaLabel}`),
      ...listVisible('div[dir="auto"], h1')
        .filter(isClipped)
        .map(({ textContent }) => `clipped text: ${textContent}`),
    ];
  }, MIN_TARGET_SIZE);
}
