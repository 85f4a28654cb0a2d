import { apiMock } from '@test/api-mock';
import { createDeferredValue } from '@test/deferred-value';
import { fillField, pressButton } from '@test/interactions';
import { openEditor, openStep, saveChanges } from '@test/property-editor';
import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

const BARKA_PIN = { lat: 23.68, lng: 57.89 };
const BARKA = { governorate: 'OM-BJ', wilayat: 'barka', address: 'Barka, South Al Batinah' };
const SEEB = { governorate: 'OM-MA', wilayat: 'seeb' };

async function openLocationStep(address = '') {
  const view = await openEditor({ lat: undefined, lng: undefined, wilayat: undefined, address });
  await openStep('Location');
  return view;
}

function pressMap() {
  return fireEventAsync.press(screen.getByTestId('map'), BARKA_PIN);
}

function findSuggestedWilayat() {
  return screen.findByLabelText('Wilayat · Barka');
}

beforeEach(() => {
  apiMock.onGet('/geo/address').reply(200, { ...BARKA, nearestWilayats: [BARKA, SEEB] });
});

it('fills in the address from a tap on the map', async () => {
  await openLocationStep();

  await pressMap();
  await findSuggestedWilayat();

  expect(await saveChanges()).toMatchObject({ ...BARKA_PIN, ...BARKA });
});

it('keeps a typed address when the pin moves', async () => {
  await openLocationStep('Behind the fort');

  await pressMap();
  await findSuggestedWilayat();

  expect(screen.getByLabelText('Address')).toHaveDisplayValue('Behind the fort');
});

it('changes the governorate and the suggested address with the wilayat', async () => {
  await openLocationStep();
  await pressMap();

  await fireEventAsync.press(await findSuggestedWilayat());
  await fireEventAsync.press(screen.getByLabelText('Seeb, Muscat'));

  expect(await saveChanges()).toMatchObject({ ...SEEB, address: 'Seeb, Muscat' });
});

it('reports a pin outside Oman', async () => {
  apiMock
    .onGet('/geo/address')
    .reply(422, { code: 'outside_oman', message: 'Place the pin inside Oman' });
  await openLocationStep();

  await pressMap();

  expect(await screen.findByText('Place the pin inside Oman')).toBeOnTheScreen();
});

it("places the pin at the phone's position", async () => {
  const { services } = await openLocationStep();
  services.location.getCurrentPosition.mockResolvedValue(BARKA_PIN);

  await pressButton('My location');
  await findSuggestedWilayat();

  expect(await saveChanges()).toMatchObject(BARKA_PIN);
});

it("keeps a pin that was placed before the phone's position arrived", async () => {
  const { services } = await openLocationStep();
  const position = createDeferredValue<typeof BARKA_PIN>();
  services.location.getCurrentPosition.mockReturnValue(position.promise);
  fireEvent.press(screen.getByLabelText('My location'));

  await pressMap();
  await position.resolve({ lat: 17.02, lng: 54.09 });
  await findSuggestedWilayat();

  expect(await saveChanges()).toMatchObject(BARKA_PIN);
});

it('offers Settings when the phone has no position', async () => {
  const { services } = await openLocationStep();
  services.location.getCurrentPosition.mockResolvedValue(null);

  await pressButton('My location');
  await pressButton('Open Settings');

  expect(services.system.openSettings).toHaveBeenCalled();
});

it('places the pin at typed coordinates', async () => {
  await openLocationStep();

  await pressButton('Coordinates');
  await fillField('Latitude, longitude', '23.68, 57.89');
  await pressButton('Place the pin');
  await findSuggestedWilayat();

  expect(await saveChanges()).toMatchObject(BARKA_PIN);
});

it('names the alternatives when the map fails to load', async () => {
  await openLocationStep();

  await fireEventAsync(screen.getByTestId('map'), 'error');

  expect(screen.getByText(/Use your location or enter coordinates/)).toBeOnTheScreen();
});
