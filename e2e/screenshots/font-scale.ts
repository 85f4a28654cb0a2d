import type { Page } from '@playwright/test';

/** Scales font sizes and line heights as a phone's text size setting does. 1 restores them. */
export async function setFontScale(page: Page, fontScale: number): Promise<void> {
  // dev/font-scale.ts defines this function, which the server's HTML pages lack.
  await page.evaluate(`globalThis.setWindowFontScale?.(${fontScale})`);
  // react-native-web renders each Text as an element with a dir attribute, or as a nested span.
  const textElements = page.locator(
    '[dir], span, input, textarea, h1, h2, p, li, a, label, strong',
  );
  await textElements.evaluateAll((elements: HTMLElement[], scale) => {
    const animationId = 'font-scale';
    const previousScaling = document.getAnimations().filter(({ id }) => id === animationId);
    previousScaling.forEach((animation) => animation.cancel());
    if (scale === 1) {
      return;
    }
    // Every size is read before any changes, because nested text inherits its parent's.
    const scaledElements = elements.map((element) => {
      const limit = element.closest<HTMLElement>('[data-max-font-scale]')?.dataset.maxFontScale;
      const elementScale = Math.min(scale, Number(limit ?? Infinity));
      const scalePixels = (length: string): string =>
        length.endsWith('px') ? `${parseFloat(length) * elementScale}px` : length;
      const { fontSize, lineHeight } = getComputedStyle(element);
      const style = { fontSize: scalePixels(fontSize), lineHeight: scalePixels(lineHeight) };
      return { element, style };
    });
    // A filled animation overrides the inline styles without changing what React manages.
    for (const { element, style } of scaledElements) {
      element.animate([style], { id: animationId, fill: 'forwards' });
    }
  }, fontScale);
}
