import { listSeriousViolations, listSmallTargets } from './screenshots/accessibility';
import { setFontScale } from './screenshots/font-scale';
import { test } from './support/booking-fixtures';
import { createConversation } from './support/chat';
import { expect } from './support/fixtures';

test('the touch target check reports only controls under 44 points', async ({ page }) => {
  await page.setContent(`
    <div role="button" style="width: 44px; height: 44px">Save</div>
    <div role="switch" aria-label="Messages" style="width: 51px; height: 31px"></div>
    <a href="#" style="display: block; width: 43px; height: 44px">Terms</a>
  `);

  expect(await listSmallTargets(page)).toEqual(['"Messages" is 51×31', '"Terms" is 43×44']);
});

test('the axe check reports a button without a label', async ({ page }) => {
  await page.setContent('<button></button>');

  expect(await listSeriousViolations(page)).toContainEqual(expect.stringMatching(/^button-name/));
});

test('a second axe check of a page reports a new finding', async ({ page }) => {
  await page.setContent('<button>Save</button>');
  await listSeriousViolations(page);

  await page.getByRole('button').evaluate((button) => button.replaceChildren());

  expect(await listSeriousViolations(page)).toContainEqual(expect.stringMatching(/^button-name/));
});

test.describe('setFontScale', () => {
  test.beforeEach(async ({ page }) => {
    await page.setContent('<div dir="auto" style="font-size: 20px"><span>Nested</span></div>');
    await setFontScale(page, 1.3);
  });

  test('scales nested text once', async ({ page }) => {
    await expect(page.getByText('Nested')).toHaveCSS('font-size', '26px');
  });

  test('restores the size with a scale of 1', async ({ page }) => {
    await setFontScale(page, 1);

    await expect(page.getByText('Nested')).toHaveCSS('font-size', '20px');
  });
});

test.describe('setFontScale in the preview', () => {
  test('keeps the size of text that disallows scaling', async ({ app, t }) => {
    await app.launch();
    const tabLabel = app.page.getByRole('tab').getByText(t('tabs.search'));
    const fontSize = await tabLabel.evaluate((label) => getComputedStyle(label).fontSize);

    await setFontScale(app.page, 1.3);

    await expect(tabLabel).toHaveCSS('font-size', fontSize);
  });

  test('updates a layout that depends on the font scale', async ({ api, app, guest, owner }) => {
    const conversationId = await createConversation(api, { guest, owner });
    await app.launch({ session: guest, route: ['Conversation', { conversationId }] });
    const composer = app.page.getByRole('textbox');
    await expect(composer).toHaveCSS('height', '44px');

    await setFontScale(app.page, 1.3);

    await expect(composer).not.toHaveCSS('height', '44px');
  });
});
