import { apiMock, getRequestBodies } from '@test/api-mock';
import { fillField, pressButton } from '@test/interactions';
import {
  openEditor,
  openNewEditor,
  openStep,
  PROPERTY_PATH,
  saveChanges,
} from '@test/property-editor';
import { getCurrentRoute, renderScreen } from '@test/render';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { api } from '@/store/api';

import { PropertyEditorScreen } from './property-editor-screen';

describe('a new property', () => {
  it('asks a signed-out user to sign in', () => {
    renderScreen(PropertyEditorScreen);

    expect(screen.getByText('Sign in to list your property')).toBeOnTheScreen();
  });

  it('saves as a draft with only a name', async () => {
    openNewEditor();

    await fillField('Name in English', 'Bait Al Misfah');
    await pressButton('Save as draft');

    expect(await screen.findByText('Draft saved')).toBeOnTheScreen();
    expect(getRequestBodies('post', '/owner/properties')).toMatchObject([
      { nameEn: 'Bait Al Misfah', priceWeekday: null },
    ]);
  });

  it('is created on the first step change and updated on the next', async () => {
    openNewEditor();

    await fillField('Name in English', 'Bait Al Misfah');
    await openStep('Amenities');
    await fireEventAsync.press(await screen.findByRole('checkbox', { name: 'Private pool' }));
    await pressButton('Next');
    await screen.findByText('Price per night');

    expect(getRequestBodies('post', '/owner/properties')).toHaveLength(1);
    expect(getRequestBodies('patch', PROPERTY_PATH)).toMatchObject([
      { amenities: ['private_pool'] },
    ]);
  });

  it('continues to the next step when the server fails to save it', async () => {
    openNewEditor();
    apiMock.onPost('/owner/properties').reply(500);

    await fillField('Name in English', 'Bait Al Misfah');
    await pressButton('Next');

    expect(await screen.findByText('Where is it?')).toBeOnTheScreen();
  });

  it('stays on a step that has an invalid field', async () => {
    openNewEditor();

    await fillField('Maximum guests', '0');
    await pressButton('Next');

    expect(await screen.findByText(/Enter a whole number/)).toBeOnTheScreen();
  });

  it('leaves no edits on the phone once it is saved', async () => {
    const { store } = openNewEditor();

    await fillField('Name in English', 'Bait Al Misfah');
    await pressButton('Save as draft');
    await screen.findByText('Draft saved');

    expect(store.getState().editor.editsByKey).toEqual({});
  });

  it('can be filled in but not published offline', async () => {
    openNewEditor({ isOnline: false });

    await fillField('Name in English', 'Bait Al Misfah');
    await openStep('Rules');

    expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  });
});

describe('a published listing', () => {
  it('shows a hint about saving instead of skipping fields', async () => {
    await openEditor();

    expect(screen.getByText('Changes apply once you save.')).toBeOnTheScreen();
  });

  it('is not saved by a step change', async () => {
    await openEditor();

    await fillField('Name in English', 'Half a na');
    await pressButton('Next');

    expect(await screen.findByText('Where is it?')).toBeOnTheScreen();
    expect(apiMock.history.patch).toHaveLength(0);
  });

  it('saves day use with its prices in baisa and its end time', async () => {
    await openEditor();

    await openStep('Prices');
    await fireEventAsync.press(screen.getByLabelText('Offer day use'));
    await fillField('Weekday day use', '٢٥٫٥');
    await openStep('Rules');
    await pressButton('Day use ends');
    await fireEventAsync(screen.getByTestId('time-picker'), 'confirm', '22:30');

    expect(await saveChanges()).toMatchObject({
      dayUsePriceWeekday: 25_500,
      dayUseEndTime: '22:30',
    });
  });

  it('offers no day use for a wedding hall', async () => {
    await openEditor({ type: 'wedding_hall' });

    await openStep('Prices');

    expect(screen.getByText('Price per event')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Offer day use')).toBeNull();
  });

  it('returns to the step of an invalid price', async () => {
    await openEditor();
    await openStep('Prices');
    await fillField('Weekday price', '1,500');
    await openStep('Basics');

    await pressButton('Save changes');

    expect(await screen.findByText(/Leave out the comma/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Weekday price')).toHaveDisplayValue('1,500');
  });

  it("shows the server's refusal at its field on another step", async () => {
    await openEditor();
    const fields = [
      { field: 'checkOutTime', code: 'times_overlap_booking', message: 'Overlaps a booking' },
    ];
    apiMock
      .onPatch(PROPERTY_PATH)
      .reply(422, { code: 'invalid_input', message: 'Invalid', fields });
    await fillField('Maximum guests', '20');

    await pressButton('Save changes');

    expect(await screen.findByText('Overlaps a booking')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Rules' })).toBeSelected();
  });

  it('keeps the edits after a failed save', async () => {
    await openEditor();
    apiMock.onPatch(PROPERTY_PATH).reply(500, { code: 'internal', message: 'Please try again.' });
    await fillField('Maximum guests', '20');

    await pressButton('Save changes');

    expect(await screen.findByText('Please try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Maximum guests')).toHaveDisplayValue('20');
  });
});

describe('closing', () => {
  it('asks nothing without unsaved edits', async () => {
    await openEditor();

    await pressButton('Close');

    expect(getCurrentRoute().name).toBe('Tabs');
  });

  it('evicts the property, so that the next visit edits its latest values', async () => {
    const { store } = await openEditor();
    const selectProperty = api.endpoints.getOwnerProperty.select({ id: 'property-1' });

    await pressButton('Close');

    await waitFor(() => expect(selectProperty(store.getState()).data).toBeUndefined());
  });

  it('can save the edits first', async () => {
    await openEditor();
    await fillField('Maximum guests', '20');

    await pressButton('Close');
    await pressButton('Save and close');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
    expect(getRequestBodies('patch', PROPERTY_PATH)).toMatchObject([{ capacity: 20 }]);
  });

  it('can discard the edits', async () => {
    const { store } = await openEditor();
    await fillField('Maximum guests', '20');

    await pressButton('Close');
    await pressButton('Discard changes');

    expect(getCurrentRoute().name).toBe('Tabs');
    expect(store.getState().editor.editsByKey).toEqual({});
  });
});
