import { createMockServices } from '@test/services';
import { renderAsync, screen, userEvent } from '@testing-library/react-native';

import { App } from './app';

jest.mock('@/navigation/root-navigator', () => ({ RootNavigator: () => null }));
jest.mock('@/store/store-provider', () => ({
  StoreProvider: () => {
    throw new Error('render failure');
  },
}));

test('offers a restart after a render error', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createMockServices();
  await renderAsync(<App services={services} />);

  await userEvent.press(screen.getByRole('button', { name: 'Restart' }));

  expect(services.system.reloadApp).toHaveBeenCalled();
});
