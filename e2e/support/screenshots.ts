import { expect, test, type Page } from '@playwright/test';
import i18next, { type TFunction } from 'i18next';

import { en } from '@/i18n/en/catalogue';
import { zhHans } from '@/i18n/zh-Hans/catalogue';
import { zhHant } from '@/i18n/zh-Hant/catalogue';

import { listAccessibilityViolations, listLayoutViolations } from './audit';
import { scaleText } from './largeText';
import { openPreview, type PreviewOptions } from './preview';

const VARIANTS = {
  light: { width: 390, height: 844, locale: 'en-US', colorScheme: 'light', catalogue: en },
  dark: { width: 390, height: 844, locale: 'en-US', colorScheme: 'dark', catalogue: en },
  'zh-Hans': { width: 430, height: 932, locale: 'zh-CN', colorScheme: 'light', catalogue: zhHans },
  'zh-Hant': { width: 320, height: 680, locale: 'zh-TW', colorScheme: 'dark', catalogue: zhHant },
  narrow: { width: 320, height: 680, locale: 'en-US', colorScheme: 'light', catalogue: en },
  'large-text': { width: 390, height: 844, locale: 'en-US', colorScheme: 'light', catalogue: en },
};

const SAFE_AREA_INSETS = { top: 47, bottom: 24 };

interface ScreenshotOptions extends PreviewOptions {
  /** Replaces the viewport height, to show the whole of a long screen. */
  height?: number;
  /** Brings the screen into its state. `t` translates into the variant's language. */
  arrange?: (page: Page, t: TFunction) => Promise<unknown>;
}

/** Writes screenshots/NAME.VARIANT.png for each variant, and audits what it shows. */
export function defineScreenshot(name: string, { height, arrange, ...options }: ScreenshotOptions) {
  for (const [variantName, { locale, colorScheme, catalogue, ...size }] of Object.entries(
    VARIANTS,
  )) {
    test.describe(() => {
      const viewport = { width: size.width, height: height ?? size.height };
      test.use({ viewport, locale, colorScheme, reducedMotion: 'reduce' });

      test(`${name}.${variantName}`, async ({ page, context }) => {
        const devTools = await context.newCDPSession(page);
        await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
        const t = await i18next.createInstance().init({
          lng: locale,
          resources: { [locale]: { translation: catalogue } },
          interpolation: { escapeValue: false },
        });

        page.on('pageerror', (error) => expect.soft(error).toBeUndefined());

        const fontScale = variantName === 'large-text' ? 2 : 1;
        await openPreview(page, { ...options, fontScale });
        await arrange?.(page, t);
        // Lists measure their rows and images decode after the first paint.
        await page.waitForTimeout(400);
        if (fontScale !== 1) {
          await scaleText(page, fontScale);
          await page.waitForTimeout(400);
        }
        await page.screenshot({ path: `screenshots/${name}.${variantName}.png` });

        expect.soft(await listLayoutViolations(page)).toEqual([]);
        if (variantName === colorScheme)
          expect(await listAccessibilityViolations(page)).toEqual([]);
      });
    });
  }
}
