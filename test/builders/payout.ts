import type { Payout, PayoutSummary } from '@/store/api';

export function buildPayout(overrides: Partial<Payout> = {}): Payout {
  return {
    id: 'payout-1',
    amount: 220_000,
    status: 'scheduled',
    bookingIds: ['booking-1', 'booking-2'],
    iban: 'OM•• •••• 3456',
    createdAt: '2027-04-19T02:00:00Z',
    ...overrides,
  };
}

export function buildPayoutSummary(overrides: Partial<PayoutSummary> = {}): PayoutSummary {
  return {
    upcomingAmount: 85_000,
    scheduledAmount: 220_000,
    paidAmount: 450_500,
    months: [
      { month: '2027-03-01', paidAmount: 300_000, scheduledAmount: 0 },
      { month: '2027-04-01', paidAmount: 150_500, scheduledAmount: 220_000 },
    ],
    bankAccount: { iban: buildPayout().iban, holderName: 'Salim Al Abri' },
    ...overrides,
  };
}
