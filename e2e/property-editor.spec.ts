import { AUTHORISED_CARD } from './support/api-client';
import { findCalendarDay, payByCard, selectDates, test } from './support/booking-fixtures';
import { getPropertyCards, searchText } from './support/discovery';
import { expect } from './support/fixtures';
import { openEditorStep, pickPhotos, pickTime } from './support/owner';
import { waitUntilStored } from './support/storage';

test('acceptance 2: a draft needs a third photo, and then appears in search', async ({
  api,
  app,
  owner,
}) => {
  const mediaIds = await api.uploadPhotos(owner, 2);
  const draft = await api.createDraft(owner, { nameEn: 'Bait Al Misfah', mediaIds });
  await app.launch({ session: owner, route: ['PropertyEditor', { propertyId: draft.id }] });

  await openEditorStep(app, 'rules');
  await app.getButton('Publish').click();
  await app.getButton(/^Add at least 3 photos/).click();
  await pickPhotos(app, 1);
  await app.getButton('Next').click();
  await app.getButton('Publish').click();
  await expect(app.getHeading('Your listing is live')).toBeVisible();

  await app.launch();
  await searchText(app, 'Misfah');
  await expect(getPropertyCards(app)).toHaveText([/Bait Al Misfah/]);
});

test('a listing goes from nothing to booked', async ({
  app,
  guest,
  owner,
  secondApp: guestApp,
  stay,
}) => {
  test.slow();
  await app.launch({ session: owner, route: ['Tabs', { screen: 'Account' }] });

  await test.step('describe the property', async () => {
    await app.getButton(/^List your property/).click();
    await app.page.getByRole('radio', { name: 'Farm' }).click();
    await app.getTextField('Name in English').fill('Lime Grove');
    await app.getTextField('Maximum guests').fill('١٥');
    await app.getButton('Next').click();
    await app.page.getByTestId('map').click();
    await expect(app.getButton('Governorate · Muscat')).toBeVisible();
    await app.getButton('Next').click();
    await app.page.getByRole('checkbox', { name: 'Private pool' }).click();
    await app.getButton('Next').click();
  });

  await test.step('add prices, photos and times, and publish', async () => {
    await app.getTextField('Weekday price').fill('40');
    await app.getTextField('Weekend price').fill('60');
    await app.getButton('Next').click();
    await pickPhotos(app, 3);
    await app.getButton('Next').click();
    await pickTime(app, 'Check-in', '15:00');
    await pickTime(app, 'Check-out', '11:00');
    await app.getButton('Publish').click();
    await app.getButton('Go to dashboard').click();
  });

  await test.step('a guest books and pays', async () => {
    await guestApp.launch({ session: guest });
    await getPropertyCards(guestApp).first().click();
    await selectDates(guestApp, stay.startDate, stay.endDate);
    await guestApp.getButton('Book').click();
    await guestApp.getButton('Continue to payment').click();
    await payByCard(guestApp, guestApp.getButton('Pay OMR 105.000'), AUTHORISED_CARD);
    await expect(guestApp.getHeading('Booking confirmed')).toBeVisible();
  });

  await app.getButton('Calendar of Lime Grove').click();
  await expect(await findCalendarDay(app, stay.startDate)).toHaveAccessibleName(/Confirmed/);
});

test('unsaved edits survive a restart', async ({ app, owner }) => {
  await app.launch({ session: owner, route: ['PropertyEditor'] });
  await app.getTextField('Name in English').fill('Lime Grove');
  await waitUntilStored(app, 'editor', 'Lime Grove');

  await app.restart();
  await app.navigate('PropertyEditor');

  await expect(app.getTextField('Name in English')).toHaveValue('Lime Grove');
});
