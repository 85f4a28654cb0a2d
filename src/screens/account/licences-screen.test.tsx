import { renderScreen } from '@test/render';
import { fireEvent, screen } from '@testing-library/react-native';

import { LicencesScreen } from './licences-screen';

test.each([
  /480 Design · CC BY 4\.0/,
  /© OpenStreetMap contributors/,
  /Permission is hereby granted/,
])('shows the required notice %s', async (expectedNotice) => {
  renderScreen(LicencesScreen);

  expect(await screen.findByText(expectedNotice)).toBeOnTheScreen();
});

test('opens the text of a licence', async () => {
  const { services } = renderScreen(LicencesScreen);

  fireEvent.press(await screen.findByText('CC BY 4.0'));

  expect(services.browser.openPage).toHaveBeenCalledWith(
    'https://creativecommons.org/licenses/by/4.0/',
  );
});
