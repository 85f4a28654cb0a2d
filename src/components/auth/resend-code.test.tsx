import { apiMock } from '@test/api-mock';
import { renderWithProviders } from '@test/render';
import { act, screen } from '@testing-library/react-native';

import { api } from '@/store/api';

import { ResendCode } from './resend-code';

test("a correction of the server's clock offset does not change the countdown", async () => {
  jest.useFakeTimers({ now: Date.parse('2027-04-01T06:00:00Z') });
  apiMock.onGet('/time').reply(200, { now: '2027-04-01T05:00:00Z', today: '2027-04-01' });
  const { store } = renderWithProviders(<ResendCode phone="+96891234567" onResend={jest.fn()} />);

  await act(() => store.dispatch(api.endpoints.getServerTime.initiate()));
  await act(() => jest.advanceTimersByTimeAsync(5_000));

  expect(screen.getByText(/ 0:55$/)).toBeOnTheScreen();
});
