export const MIN_PAYER_COUNT = 2;
export const MAX_PAYER_COUNT = 50;

interface CostShare {
  payerCount: number;
  amount: number;
}

/**
 * Splits `total` baisa into shares that add up to it exactly, the larger share first. If it does
 * not divide evenly, some payers pay one baisa more.
 */
export function splitCost(total: number, payerCount: number): [CostShare, ...CostShare[]] {
  const remainder = total % payerCount;
  const baseShare = { payerCount: payerCount - remainder, amount: Math.floor(total / payerCount) };
  if (remainder === 0) {
    return [baseShare];
  }
  return [{ payerCount: remainder, amount: baseShare.amount + 1 }, baseShare];
}

/** In a small group every guest pays. The guests of a wedding do not. */
export function getDefaultPayerCount(guestCount: number): number {
  return guestCount > MAX_PAYER_COUNT ? MIN_PAYER_COUNT : Math.max(guestCount, MIN_PAYER_COUNT);
}
