import { type CDPSession, expect, type Page } from '@playwright/test';

/** Hides the caret, rewinds each endless animation and skips to the end of the others. */
function stopAnimations(): void {
  document.documentElement.style.caretColor = 'transparent';
  for (const animation of document.getAnimations()) {
    if (animation.effect?.getComputedTiming().endTime === Infinity) {
      animation.cancel();
    } else {
      animation.finish();
    }
  }
}

/** Takes a third of the CPU time of `page.screenshot`, which has no option for fast encoding. */
async function takeScreenshot(page: Page, session: CDPSession): Promise<Buffer> {
  await page.evaluate(stopAnimations);
  const { data } = await session.send('Page.captureScreenshot', { optimizeForSpeed: true });
  return Buffer.from(data, 'base64');
}

/** Takes screenshots until two in a row are equal, so that photos have faded in and sheets rest. */
export async function takeStableScreenshot(page: Page): Promise<Buffer> {
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      Array.from(document.images).every((image) => {
        // A lazy image outside the viewport would never load.
        image.loading = 'eager';
        return image.complete;
      }),
  );
  // The session stays attached until the page closes, because detaching resets `navigator.onLine`.
  const session = await page.context().newCDPSession(page);
  let latest = await takeScreenshot(page, session);
  await expect(async () => {
    const previous = latest;
    latest = await takeScreenshot(page, session);
    expect(latest.equals(previous), 'the page is still changing').toBe(true);
  }).toPass({ intervals: [100], timeout: 20_000 });
  return latest;
}
