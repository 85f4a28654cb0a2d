import type { Locator } from '@playwright/test';

import type { AppDriver } from './support/app-driver';
import { getCompareBoxes } from './support/discovery';
import { expect, test } from './support/fixtures';
import { swipeHorizontally } from './support/swipe';

test.use({ serverMode: 'empty' });

// This row of the viewport crosses the photo on Results, on Property detail and in the gallery.
const y = 300;
const leftFling = { startX: 250, endX: 130, y, durationMs: 100 };
const rightFling = { startX: 130, endX: 250, y, durationMs: 100 };

function getImage(app: AppDriver, url?: string): Locator {
  return app.page.locator(`img[src="${url}"]:visible`).last();
}

for (const { language, forwardFling, backwardFling } of [
  { language: 'en', forwardFling: leftFling, backwardFling: rightFling },
  { language: 'ar', forwardFling: rightFling, backwardFling: leftFling },
] as const) {
  test.describe(`in language ${language}`, () => {
    test.use({ language });

    test('the gallery pages forward and back in the reading direction', async ({ api, app }) => {
      const { id: propertyId, photos } = await api.publishProperty(await api.createUser());
      await app.launch({ route: ['Gallery', { propertyId }] });
      await expect(getImage(app, photos[0]?.url)).toBeInViewport({ ratio: 1 });

      await swipeHorizontally(app, forwardFling);
      await expect(getImage(app, photos[1]?.url)).toBeInViewport({ ratio: 1 });

      await swipeHorizontally(app, backwardFling);
      await expect(getImage(app, photos[0]?.url)).toBeInViewport({ ratio: 1 });
    });
  });
}

test('a long drag that ends at rest pages a result card', async ({ api, app }) => {
  const { photos } = await api.publishProperty(await api.createUser());
  await app.launch({ route: ['Tabs', { screen: 'Search', params: { screen: 'Results' } }] });
  await expect(getCompareBoxes(app)).toBeVisible();

  await swipeHorizontally(app, { startX: 340, endX: 60, y, durationMs: 6000 });

  await expect(getImage(app, photos[1]?.cardUrl)).toBeInViewport({ ratio: 0.9 });
});

test('the gallery opens at the photo that Property detail shows', async ({ api, app }) => {
  const { id: propertyId } = await api.publishProperty(await api.createUser());
  await app.launch({ route: ['PropertyDetail', { propertyId }] });
  await expect(app.getButton('Photo 1 of 3')).toBeVisible();
  await swipeHorizontally(app, leftFling);

  await app.getButton('Photo 2 of 3').click();

  await expect(app.page.getByRole('tab', { selected: true })).toHaveAccessibleName('Photo 2 of 3');
});
