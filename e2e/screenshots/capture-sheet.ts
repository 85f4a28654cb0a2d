import type { AppDriver } from '../support/app-driver';
import { expect } from '../support/fixtures';
import { getTranslate } from '../support/translator';
import { captureScreen } from './capture';

/** Waits for a sheet to open, captures it and closes it. */
export async function captureSheet(app: AppDriver, name: string): Promise<void> {
  const closeLabel = getTranslate(app.locale)('actions.close');
  const closeButton = app.page
    .getByRole('dialog')
    .getByRole('button', { name: closeLabel, exact: true });
  await expect(closeButton).toBeInViewport();
  await captureScreen(app, name);
  await closeButton.click();
  await expect(app.page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
}
