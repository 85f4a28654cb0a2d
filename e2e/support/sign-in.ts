import type { ApiClient } from './api-client';
import type { AppDriver } from './app-driver';
import { getTranslate } from './translator';

/** Submits `phone` on Welcome or the sign-in screen, and waits for the code screen. */
export async function requestCode(app: AppDriver, phone: string): Promise<void> {
  const t = getTranslate(app.locale);
  await app.getTextField(t('auth:phone.label')).fill(phone);
  await app.getButton(t('auth:phone.submit')).click();
  await app.getTextField(t('auth:code.label')).waitFor();
}

/** Signs in through the screens with the code that the server sent to the E.164 number `phone`. */
export async function signInWithCode(app: AppDriver, api: ApiClient, phone: string): Promise<void> {
  const t = getTranslate(app.locale);
  await requestCode(app, phone);
  await app.getTextField(t('auth:code.label')).fill(await api.getSignInCode(phone));
}
