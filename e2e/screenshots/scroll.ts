import { expect, type Locator, type Page } from '@playwright/test';

/** Scrolls `element` to just below the height of a header. */
export async function scrollToTop(element: Locator): Promise<void> {
  await element.evaluate((node: HTMLElement) => {
    node.style.scrollMarginTop = '76px';
    // Without `container`, the browser also scrolls the clipped frame of a sheet.
    node.scrollIntoView({ block: 'start', container: 'nearest' } as ScrollIntoViewOptions);
  });
}

/** Scrolls the list of `item` down to `footer`. A virtualised list grows as it measures its rows. */
export async function scrollToEnd(item: Locator, footer: Locator): Promise<void> {
  await item.hover();
  await expect(async () => {
    const wasFooterVisible = await footer.isVisible();
    await item.page().mouse.wheel(0, 100_000);
    expect(wasFooterVisible, 'footer is rendered').toBe(true);
    await expect(footer).toBeInViewport({ timeout: 1000 });
  }).toPass({ timeout: 20_000 });
}

/** Runs `changeLayout`, and keeps each list that was scrolled to its end at its end. */
export async function keepListsAtEnd(page: Page, changeLayout: () => Promise<void>): Promise<void> {
  const lists = await page.evaluateHandle(() =>
    Array.from(document.querySelectorAll('div')).filter(
      (list) => list.scrollTop > 0 && list.scrollTop + list.clientHeight >= list.scrollHeight - 1,
    ),
  );
  await changeLayout();
  await lists.evaluate(async (elements) => {
    // A virtualised list measures its rows over several frames.
    const frameCount = 10;
    for (const list of elements) {
      for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
        await new Promise(requestAnimationFrame);
        list.scrollTop = list.scrollHeight;
      }
    }
  });
}
