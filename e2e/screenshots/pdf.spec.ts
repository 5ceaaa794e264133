import { test } from '@playwright/test';

import { downloadFile } from '../support/files';
import { openPreview, press } from '../support/preview';

// The rows are positions in the chooser, newest first.
const DOCUMENTS = {
  'pdf-bake': { scenario: 'pro,sample', segmentIndex: 0, rowIndex: 0 },
  'pdf-bake-without-photos': { scenario: 'pro,sample', segmentIndex: 0, rowIndex: 1 },
  'pdf-starter': { scenario: 'pro,sample', segmentIndex: 1, rowIndex: 0 },
  'pdf-starter-neglected': { scenario: 'pro,starter-neglected', segmentIndex: 1, rowIndex: 0 },
};

// Writes screenshots/NAME.LOCALE.pdf, printed by Chromium from the HTML that a phone prints.
for (const locale of ['en-US', 'zh-CN', 'zh-TW']) {
  for (const [name, { scenario, segmentIndex, rowIndex }] of Object.entries(DOCUMENTS)) {
    test.describe(() => {
      test.use({ locale });

      test(`${name}.${locale}`, async ({ page }) => {
        await openPreview(page, { path: '/settings', scenario });
        await press(page, /^\S+ PDF,/);
        const chooser = page.getByRole('dialog');
        await chooser.getByRole('radio').nth(segmentIndex).click();
        const row = chooser.getByRole('button', { name: /,/ }).nth(rowIndex);

        const html = await downloadFile(page, await row.getAttribute('aria-label'));

        const printPage = await page.context().newPage();
        await printPage.setContent(String(html));
        await printPage.pdf({ path: `screenshots/${name}.${locale}.pdf`, preferCSSPageSize: true });
      });
    });
  }
}
