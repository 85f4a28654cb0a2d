import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { apiMock } from '@test/api-mock';
import { setAppState } from '@test/app-state';
import { renderHookWithProviders } from '@test/render';
import { act, waitFor } from '@testing-library/react-native';

import { useGetPropertyQuery } from '@/store/api';

import { useConnectionMonitor } from './use-connection-monitor';
import { useIsOnline } from './use-is-online';
import { useToday } from './use-server-time';

function mockPropertyName(nameEn: string) {
  apiMock.onGet('/properties/a').reply(200, { nameEn });
}

async function renderMonitor() {
  apiMock.onGet('/time').reply(200, { now: '2031-04-15T20:30:00Z', today: '2031-04-16' });
  mockPropertyName('Old name');
  const { result } = renderHookWithProviders(() => {
    useConnectionMonitor();
    const propertyName = useGetPropertyQuery({ id: 'a' }).data?.nameEn;
    return { propertyName, isOnline: useIsOnline(), today: useToday() };
  });
  await waitFor(() => expect(result.current.propertyName).toBe('Old name'));
  return result;
}

async function reportNetwork(isConnected: boolean) {
  const listener = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
  await act(async () => listener?.({ isConnected } as NetInfoState));
}

test("takes today's date in Muscat from the server's clock", async () => {
  const result = await renderMonitor();

  await waitFor(() => expect(result.current.today).toBe('2031-04-16'));
});

test('goes offline when the phone loses its network', async () => {
  const result = await renderMonitor();

  await reportNetwork(false);

  expect(result.current.isOnline).toBe(false);
});

test('goes offline when the phone has a network but the server does not answer', async () => {
  const result = await renderMonitor();
  apiMock.onGet('/time').timeout();

  await reportNetwork(true);

  await waitFor(() => expect(result.current.isOnline).toBe(false));
});

test('refetches mounted queries when the connection returns', async () => {
  const result = await renderMonitor();
  await reportNetwork(false);
  mockPropertyName('New name');

  await reportNetwork(true);

  await waitFor(() => expect(result.current.propertyName).toBe('New name'));
});

test('refetches mounted queries when the app returns to the foreground', async () => {
  const result = await renderMonitor();
  mockPropertyName('New name');

  await setAppState('active');

  await waitFor(() => expect(result.current.propertyName).toBe('New name'));
});
