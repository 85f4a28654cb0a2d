import type { AppDriver } from './app-driver';

/** Waits until the persisted slice `sliceName` contains `text`, so that a restart can read it. */
export async function waitUntilStored(
  app: AppDriver,
  sliceName: string,
  text: string,
): Promise<void> {
  await app.page.waitForFunction(
    ({ key, expectedText }) => localStorage.getItem(key)?.includes(expectedText),
    { key: `persist:${sliceName}`, expectedText: text },
  );
}
