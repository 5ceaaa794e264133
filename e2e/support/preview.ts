import type { Page } from '@playwright/test';

export interface PreviewOptions {
  path?: string;
  /** Comma-separated names from dev/scenarios. */
  scenario?: string;
  /** A local time. The default is a Saturday. */
  now?: string;
  fontScale?: number;
}

export async function openPreview(
  page: Page,
  { path = '/', scenario = 'empty', now = '2027-01-09T13:10', fontScale = 1 }: PreviewOptions = {},
) {
  const separator = path.includes('?') ? '&' : '?';
  await page.goto(`${path}${separator}${new URLSearchParams({ scenario, now, fontScale })}`);
  await page.getByRole('heading').first().waitFor();
}

export async function setClock(page: Page, localTime: string) {
  await page.evaluate((time) => window.preview.services.clock.setNow(Date.parse(time)), localTime);
}

export async function runDevCommand(page: Page, label: string) {
  await page.evaluate(
    (name) => window.preview.commands.find((command) => command.label === name).run(),
    label,
  );
}

/** Navigates inside the running app, so that a sheet opens above the current screen. */
export async function navigate(page: Page, path: string) {
  await page.evaluate((href) => window.preview.router.navigate(href), path);
}

export async function press(page: Page, name: string | RegExp, role = 'button') {
  await page.getByRole(role, { name, exact: true }).last().click();
}
