import { apiMock, getRequestBodies } from '@test/api-mock';
import { buildOwnerProperty, buildSeasonalRate } from '@test/builders/owner';
import { fillField, pressButton } from '@test/interactions';
import { openCalendar, pressDates } from '@test/owner-calendar';
import { screen } from '@testing-library/react-native';

import type { OwnerProperty } from '@/store/api';

const RATES_PATH = '/owner/properties/property-1/seasonal-rates';
const RATE_PATH = '/owner/seasonal-rates/rate-1';

async function openNewRate(property: Partial<OwnerProperty> = {}) {
  await openCalendar({}, [buildOwnerProperty(property)]);
  await pressDates('19 April', '21 April');
  await pressButton('Set price');
}

beforeEach(() => {
  apiMock.onPost(RATES_PATH).reply(200, buildSeasonalRate());
  apiMock.onDelete(RATE_PATH).reply(204);
});

it('saves the label, prices and minimum stay for the selected dates', async () => {
  await openNewRate({ dayUsePriceWeekday: 25_000 });

  await pressButton('Eid');
  await fillField('Price per night', '٩٠٫٥');
  await fillField('Day-use price', '50');
  await pressButton('Increase Minimum nights');
  await pressButton('Save price');
  await screen.findByText('Price saved');

  expect(getRequestBodies('post', RATES_PATH)).toEqual([
    {
      label: 'Eid',
      fromDate: '2027-04-19',
      toDate: '2027-04-21',
      price: 90_500,
      dayUsePrice: 50_000,
      minimumNights: 2,
    },
  ]);
});

it('requires a label and a price', async () => {
  await openNewRate();

  await pressButton('Save price');

  expect(await screen.findByText(/Name this season/)).toBeOnTheScreen();
  expect(screen.getByText(/Enter a price in rials/)).toBeOnTheScreen();
});

it('has no minimum stay for a hall', async () => {
  await openNewRate({ pricingUnit: 'event' });

  expect(screen.getByLabelText('Price per event')).toBeOnTheScreen();
  expect(screen.queryByText('Minimum nights')).toBeNull();
});

it('replaces a rate that has begun with one that starts today', async () => {
  await openCalendar({ seasonalRates: [buildSeasonalRate({ fromDate: '2027-04-01' })] });

  await pressButton('Spring break');
  await fillField('Price per night', '70');
  await pressButton('Save price');
  await screen.findByText('Price saved');

  expect(getRequestBodies('post', RATES_PATH)).toMatchObject([
    { fromDate: '2027-04-08', price: 70_000 },
  ]);
  expect(apiMock.history.delete).toMatchObject([{ url: RATE_PATH }]);
});

it('removes a rate', async () => {
  await openCalendar({ seasonalRates: [buildSeasonalRate()] });

  await pressButton('Spring break');
  await pressButton('Remove this price');

  expect(await screen.findByText('Seasonal price removed')).toBeOnTheScreen();
});
