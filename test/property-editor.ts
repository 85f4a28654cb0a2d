import { fireEventAsync, screen } from '@testing-library/react-native';

import { PropertyEditorScreen } from '@/screens/owner/property-editor-screen';
import type { OwnerProperty } from '@/store/api';

import { apiMock, getRequestBodies } from './api-mock';
import { buildOwnerProperty } from './builders/owner';
import { buildUser } from './builders/user';
import { renderScreen } from './render';

export const PROPERTY_PATH = '/owner/properties/property-1';

/** Opens the editor on a published property, unless `overrides` has another status. */
export async function openEditor(overrides: Partial<OwnerProperty> = {}) {
  const property = buildOwnerProperty(overrides);
  apiMock.onGet(PROPERTY_PATH).reply(200, property);
  apiMock.onPatch(PROPERTY_PATH).reply(200, property);
  const view = renderScreen(PropertyEditorScreen, {
    user: buildUser(),
    params: { propertyId: property.id },
  });
  await screen.findByRole('tab', { selected: true });
  return view;
}

export function openNewEditor({ isOnline = true } = {}) {
  const draft = buildOwnerProperty({ status: 'draft' });
  apiMock.onPost('/owner/properties').reply(200, draft);
  apiMock.onPatch(PROPERTY_PATH).reply(200, draft);
  return renderScreen(PropertyEditorScreen, { user: buildUser(), isOnline });
}

export function openStep(name: string): Promise<void> {
  return fireEventAsync.press(screen.getByRole('tab', { name }));
}

/** Saves a published property, and returns the body of the request. */
export async function saveChanges(): Promise<unknown> {
  await fireEventAsync.press(screen.getByRole('button', { name: 'Save changes' }));
  await screen.findByText('Changes saved');
  return getRequestBodies('patch', PROPERTY_PATH).at(-1);
}
