import { AUTHORISED_CARD, generatePhone } from './support/api-client';
import { getAmountRow, payByCard, selectDates, test } from './support/booking-fixtures';
import { expect } from './support/fixtures';
import { signInWithCode } from './support/sign-in';

for (const language of ['en', 'ar'] as const) {
  test.describe(language, () => {
    test.use({ language });

    test('a new guest finds a rest house, signs in, books it and pays', async ({
      api,
      app,
      format,
      owner,
      stay,
      t,
    }) => {
      const propertyName = format.formatName(await api.publishProperty(owner));
      await app.launch({ isFirstLaunch: true });

      await test.step('choose the property and dates', async () => {
        await app.getButton(t('auth:welcome.browse')).click();
        await app.page.getByRole('link', { name: propertyName }).first().click();
        await selectDates(app, stay.startDate, stay.endDate);
        await app.getButton(t('property:book')).click();
        await app.getButton(t('booking:form.addNote')).click();
        await app.getTextField(t('booking:form.note')).fill('We arrive at sunset');
        await expect(getAmountRow(app, t('booking:price.total'), 105_000)).toBeVisible();
        await app.getButton(t('booking:form.submit.instant')).click();
      });

      await test.step('sign in', async () => {
        await signInWithCode(app, api, generatePhone());
        await app.getTextField(t('auth:profile.nameLabel')).fill('Maryam');
        await app.getButton(t('auth:profile.submit')).click();
      });

      await test.step('pay', async () => {
        const payLabel = t('booking:payment.pay', { amount: format.formatMoney(105_000) });
        await payByCard(app, app.getButton(payLabel), AUTHORISED_CARD);
        await expect(app.getHeading(t('booking:confirmed.title'))).toBeVisible();
      });

      await test.step('find the booking in My bookings', async () => {
        await app.getButton(t('actions.close')).click();
        await app.page.getByRole('button', { name: t('booking:status.guest.confirmed') }).click();
        await expect(app.getText('We arrive at sunset')).toBeVisible();
      });
    });
  });
}
