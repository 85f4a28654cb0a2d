import axios from 'axios';
import AxiosMockAdapter from 'axios-mock-adapter';

/** Answers the app's requests. Paths omit `/v1`, and a request without a handler gets a bare 404. */
export const apiMock = new AxiosMockAdapter(axios);

beforeEach(() => apiMock.reset());

/** Returns the parsed JSON bodies that the app has sent with `method` to `url`, oldest first. */
export function getRequestBodies(method: 'post' | 'put' | 'patch', url: string): unknown[] {
  return apiMock.history[method]
    .filter((request) => request.url === url)
    .map((request) => JSON.parse(request.data ?? 'null'));
}
