import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const EMPTY_SCRIPT = ';';
const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab'];
const CONTROL_SELECTORS = ['a[href]', 'button', ...CONTROL_ROLES.map((role) => `[role="${role}"]`)];

export async function listSeriousViolations(page: Page): Promise<string[]> {
  // AxeBuilder evaluates `axeSource`, 1.3 MB by default, before each analysis.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? EMPTY_SCRIPT : undefined;
  // Legacy mode analyses the page in place instead of in a second tab.
  const { violations } = await new AxeBuilder({ page, axeSource })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Describes each visible control that is narrower or shorter than MIN_TARGET_SIZE. */
export async function listSmallTargets(page: Page): Promise<string[]> {
  const controls = await page
    .locator(CONTROL_SELECTORS.join())
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements
        .filter((element) => !element.closest('[aria-hidden="true"]'))
        .map((element) => ({
          label: element.ariaLabel ?? element.innerText,
          width: element.offsetWidth,
          height: element.offsetHeight,
        })),
    );
  return controls
    .filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE)
    .map(({ label, width, height }) => `"${label}" is ${width}×${height}`);
}
