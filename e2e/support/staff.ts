import type { ApiClient } from './api-client';

/** Sends a POST request to `path`, below `/v1/staff`, with a new staff token. */
export async function sendStaffRequest(api: ApiClient, path: string, body?: object): Promise<void> {
  const session = await api.sendRequest<{ token: string }>('POST', '/dev/staff-token');
  await api.sendRequest('POST', `/v1/staff${path}`, { session, body });
}
