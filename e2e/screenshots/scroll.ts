import type { Locator } from '@playwright/test';

/** Scrolls `element` to just below the height of a header. */
export async function scrollToTop(element: Locator): Promise<void> {
  await element.evaluate((node: HTMLElement) => {
    node.style.scrollMarginTop = '76px';
    node.scrollIntoView({ block: 'start' });
  });
}
