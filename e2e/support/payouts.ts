import type { PayoutList, Session } from '@/store/api';

import type { ApiClient } from './api-client';
import { sendStaffRequest } from './staff';

export const VALID_IBAN = 'om81 0180 0000 0129 9123 456';
export const INVALID_IBAN = 'om81 0180 0000 0129 9123 457';

export async function saveBankAccount(api: ApiClient, owner: Session): Promise<void> {
  const body = { iban: VALID_IBAN, holderName: owner.user.displayName };
  await api.sendRequest('PUT', '/v1/owner/bank-account', { session: owner, body });
}

export async function getLatestPayoutId(api: ApiClient, owner: Session): Promise<string> {
  const options = { session: owner };
  const [payout] = (await api.sendRequest<PayoutList>('GET', '/v1/owner/payouts', options)).items;
  if (!payout) {
    throw new Error(`owner ${owner.user.id} has no payout`);
  }
  return payout.id;
}

/** Puts a scheduled payout in a batch and records the bank's `result`, as staff do. */
export async function settlePayout(
  api: ApiClient,
  payoutId: string,
  result: 'paid' | 'failed',
): Promise<void> {
  await sendStaffRequest(api, '/payout-batches');
  await sendStaffRequest(api, `/payouts/${payoutId}/${result}`);
}
