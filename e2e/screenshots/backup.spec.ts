import { downloadFile, pickFile } from '../support/files';
import { press } from '../support/preview';
import { defineScreenshot } from '../support/screenshots';

const path = '/settings';

/** A row's accessible name is its title, then its subtitle. */
const matchRow = (title: string) => new RegExp(`^${title}`);

function defineRowScreenshot(name: string, scenario: string, titleKey) {
  defineScreenshot(name, {
    path,
    scenario,
    arrange: (page, t) => press(page, matchRow(t(titleKey))),
  });
}

/** Exports the sample data as JSON, and imports what `editExport` makes of it. */
function defineImportScreenshot(name: string, editExport) {
  defineScreenshot(name, {
    path,
    scenario: 'sample',
    async arrange(page, t) {
      const content = JSON.parse(
        String(await downloadFile(page, matchRow(t('backup.json.title')))),
      );
      await pickFile(page, matchRow(t('backup.import.title')), JSON.stringify(editExport(content)));
      await page.getByRole('dialog').waitFor();
    },
  });
}

function createRecipeFile(recipe) {
  return { format: 'ovenward-recipe', version: 1, recipe: { ...recipe, source: 'user' } };
}

defineScreenshot('backup-settings', {
  path,
  arrange: (page, t) =>
    page.getByRole('button', { name: t('backup.deleteAll.title') }).scrollIntoViewIfNeeded(),
});
defineRowScreenshot('backup-csv', 'sample', 'backup.csv.title');
defineRowScreenshot('backup-missing-photos', 'sample,photos-lost', 'backup.backup.title');
defineRowScreenshot('backup-delete-all', 'empty', 'backup.deleteAll.title');
defineRowScreenshot('backup-pdf-chooser', 'pro,sample', 'pdf.export');
defineRowScreenshot('backup-pdf-chooser-empty', 'pro', 'pdf.export');

defineScreenshot('backup-progress', {
  path,
  scenario: 'sample,photos-slow',
  async arrange(page, t) {
    await press(page, matchRow(t('backup.backup.title')));
    await page.getByText(/^[2-9]\d%$/).waitFor();
  },
});

defineScreenshot('backup-import', {
  path,
  scenario: 'sample',
  async arrange(page, t) {
    const backup = await downloadFile(page, matchRow(t('backup.backup.title')));
    await press(page, t('backup.deleteAll.title'));
    await press(page, t('backup.deleteAll.confirm'));
    await pickFile(page, matchRow(t('backup.import.title')), backup);
    await page.getByRole('button', { name: t('backup.preview.confirm'), exact: true }).waitFor();
  },
});

defineImportScreenshot('backup-import-conflict', (content) => ({
  ...content,
  bakeLogs: [
    ...content.bakeLogs.map((bakeLog) => ({ ...bakeLog, crumbRating: 4 })),
    ...content.bakeLogs.map((bakeLog) => ({ ...bakeLog, id: `${bakeLog.id}-copy` })),
  ],
}));
defineImportScreenshot('backup-import-rejected', (content) => ({
  ...content,
  recipes: [{ ...content.recipes[0], hydrationPct: 120 }],
}));
defineImportScreenshot('backup-import-recipe', ({ recipes }) =>
  createRecipeFile({ ...recipes[0], id: 'shared', hydrationPct: 81 }),
);
defineImportScreenshot('backup-import-recipe-conflict', ({ recipes }) =>
  createRecipeFile({ ...recipes[0], hydrationPct: 81, updatedAt: 0 }),
);
