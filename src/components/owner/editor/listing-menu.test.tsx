import { apiMock } from '@test/api-mock';
import { buildOwnerProperty } from '@test/builders/owner';
import { createDeferredReply } from '@test/deferred-reply';
import { fillField, pressButton } from '@test/interactions';
import { openEditor, openStep, PROPERTY_PATH } from '@test/property-editor';
import { getCurrentRoute } from '@test/render';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/navigators';

const publishErrors = [
  { field: 'priceWeekday', code: 'price_required', message: 'Add a weekday price above 0' },
  { field: 'mediaIds', code: 'too_few_photos', message: 'Add at least 3 photos' },
];

async function chooseOption(name: string) {
  await pressButton('Listing options');
  await pressButton(name);
}

describe('publishing', () => {
  it('leads from the published listing to the dashboard', async () => {
    apiMock.onPost(`${PROPERTY_PATH}/publish`).reply(200, buildOwnerProperty());
    await openEditor({ status: 'draft' });

    await chooseOption('Publish listing');
    await pressButton('Go to dashboard');

    expect(getCurrentRoute().name).toBe('OwnerDashboard');
  });

  it.each([
    ['Add a weekday price above 0', 'Prices'],
    ['Add at least 3 photos', 'Photos'],
  ])('jumps from the checklist item "%s" to its field in %s', async (message, expectedStep) => {
    await openEditor({ status: 'draft', publishErrors });
    await openStep('Rules');

    await pressButton('Publish');
    await pressButton(message);

    expect(screen.getByRole('tab', { name: expectedStep })).toBeSelected();
    expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
  });
});

describe('previewing', () => {
  it('opens the listing as guests see it', async () => {
    await openEditor({ status: 'draft' });

    await chooseOption('Preview as a guest');

    expect(getCurrentRoute()).toEqual({
      name: 'PropertyDetail',
      params: { propertyId: 'property-1', isPreview: true },
    });
  });

  it('shows the checklist for an incomplete draft', async () => {
    await openEditor({ status: 'draft', publishErrors });

    await chooseOption('Preview as a guest');

    expect(await screen.findByText('Add at least 3 photos')).toBeOnTheScreen();
  });
});

it('returns an unpublished listing to draft', async () => {
  apiMock.onPost(`${PROPERTY_PATH}/unpublish`).reply(200, buildOwnerProperty({ status: 'draft' }));
  await openEditor();

  await chooseOption('Unpublish listing');
  await pressButton('Unpublish');

  expect(await screen.findByText('Draft')).toBeOnTheScreen();
});

describe('deleting', () => {
  it('leaves the editor without asking about unsaved edits', async () => {
    apiMock.onDelete(PROPERTY_PATH).reply(204);
    await openEditor();
    await fillField('Maximum guests', '20');

    await chooseOption('Delete property');
    await pressButton('Delete for good');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
  });

  it('closes no other screen when it ends after the user has left', async () => {
    const { handler, sendReply } = createDeferredReply();
    apiMock.onDelete(PROPERTY_PATH).reply(handler);
    await openEditor();
    await chooseOption('Delete property');
    await userEvent.press(screen.getByRole('button', { name: 'Delete for good' }));
    await act(async () => navigationRef.goBack());
    await act(async () => navigationRef.navigate('Payouts'));

    await sendReply(204, undefined);
    await screen.findByText('Property deleted');

    expect(getCurrentRoute().name).toBe('Payouts');
  });

  it('keeps the unsaved edits when the server refuses', async () => {
    apiMock.onDelete(PROPERTY_PATH).reply(409, { code: 'conflict', message: 'Just booked' });
    await openEditor();
    await fillField('Maximum guests', '20');

    await chooseOption('Delete property');
    await pressButton('Delete for good');
    await screen.findByText('Just booked');
    await pressButton('Cancel');

    expect(screen.getByLabelText('Maximum guests')).toHaveDisplayValue('20');
  });

  it('is disabled for a property that was booked', async () => {
    await openEditor({ isDeletable: false });

    await pressButton('Listing options');

    expect(screen.getByRole('button', { name: 'Delete property' })).toBeDisabled();
  });
});
