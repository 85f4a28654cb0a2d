import type { ExternalBookingInput, SeasonalRateInput, Session } from '@/store/api';
import type { EditorStep } from '@/utils/editor-steps';

import type { ApiClient } from './api-client';
import type { AppDriver } from './app-driver';
import { expect } from './fixtures';
import { PHOTO_PATHS } from './paths';
import { getFormatter, getTranslate } from './translator';

export async function openEditorStep(app: AppDriver, step: EditorStep): Promise<void> {
  const name = getTranslate(app.locale)(`editor:steps.${step}`);
  const tab = app.page.getByRole('tab', { name, exact: true });
  await tab.click();
  await expect(tab).toHaveAttribute('aria-selected', 'true');
}

export async function pickFiles(app: AppDriver, filePaths: string[]): Promise<void> {
  const t = getTranslate(app.locale);
  const button = app
    .getButton(t('editor:photos.choose'))
    .or(app.getButton(t('editor:photos.addMore')));
  const [fileChooser] = await Promise.all([app.page.waitForEvent('filechooser'), button.click()]);
  await fileChooser.setFiles(filePaths);
}

export function pickPhotos(app: AppDriver, photoCount: number): Promise<void> {
  return pickFiles(app, PHOTO_PATHS.slice(-photoCount));
}

/** Fills an empty time field with a full hour, given as `HH:mm`. */
export async function pickTime(app: AppDriver, label: string, time: string): Promise<void> {
  const picker = app.page.getByRole('dialog', { name: label });
  await app.getButton(label).click();
  await picker.getByText(getFormatter(app.locale).formatTime(time), { exact: true }).click();
}

/** Edits the calendar of one property over HTTP. */
export function createCalendarClient(api: ApiClient, session: Session, propertyId: string) {
  const path = `/v1/owner/properties/${propertyId}`;
  return {
    blockDates: (fromDate: string, toDate: string) =>
      api.sendRequest('PUT', `${path}/blocked-days?fromDate=${fromDate}&toDate=${toDate}`, {
        session,
      }),
    createSeasonalRate: (body: SeasonalRateInput) =>
      api.sendRequest('POST', `${path}/seasonal-rates`, { session, body }),
    createExternalBooking: (body: ExternalBookingInput) =>
      api.sendRequest('POST', `${path}/external-bookings`, { session, body }),
  };
}
