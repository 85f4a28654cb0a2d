import { apiMock } from '@test/api-mock';
import { buildOwnerProperty } from '@test/builders/owner';
import { buildUser } from '@test/builders/user';
import { pressButton } from '@test/interactions';
import { getCurrentRoute, renderScreen } from '@test/render';
import { screen } from '@testing-library/react-native';

import type { OwnerProperty } from '@/store/api';

import { OwnerPropertiesScreen } from './owner-properties-screen';

function renderDraft(overrides: Partial<OwnerProperty>) {
  const items = [buildOwnerProperty({ status: 'draft', ...overrides })];
  apiMock.onGet('/owner/properties').reply(200, { items });
  renderScreen(OwnerPropertiesScreen, { user: buildUser() });
}

it('says how much a draft lacks', async () => {
  renderDraft({
    publishErrors: [{ field: 'lat', code: 'pin_required', message: 'Place the pin' }],
  });

  expect(await screen.findByText('1 thing to add')).toBeOnTheScreen();
});

it('opens the editor of a draft without a name', async () => {
  renderDraft({ nameAr: '', nameEn: '' });

  await pressButton('Edit Untitled property');

  expect(getCurrentRoute()).toEqual({
    name: 'PropertyEditor',
    params: { propertyId: 'property-1' },
  });
});
