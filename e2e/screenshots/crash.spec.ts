import { expect, test } from '../support/fixtures';
import { captureScreen } from './capture';

test.use({ serverMode: 'empty' });

test('crash screen', async ({ api, app, t }) => {
  // A list without `items` makes the screen throw while it renders.
  await app.page.route('**/v1/me/passkeys', (route) => route.fulfill({ json: {} }));
  await app.launch({ session: await api.createUser(), route: ['Passkeys'] });
  await expect(app.getHeading(t('errors:crash.title'))).toBeVisible();
  await captureScreen(app, 'crash');
});
