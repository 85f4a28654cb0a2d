import { getDefaultPayerCount, MAX_PAYER_COUNT, MIN_PAYER_COUNT, splitCost } from './cost-split';

test('an even total gives one share', () => {
  expect(splitCost(105_000, 6)).toEqual([{ payerCount: 6, amount: 17_500 }]);
});

test('the remainder adds one baisa to some payers', () => {
  expect(splitCost(100_000, 3)).toEqual([
    { payerCount: 1, amount: 33_334 },
    { payerCount: 2, amount: 33_333 },
  ]);
});

test.each([1, 33_653, 105_000, 10_499_999])(
  'the shares of %i add up for every payer count',
  (total) => {
    for (let payerCount = MIN_PAYER_COUNT; payerCount <= MAX_PAYER_COUNT; payerCount++) {
      const amounts = splitCost(total, payerCount).flatMap((share) =>
        Array<number>(share.payerCount).fill(share.amount),
      );

      expect(amounts).toHaveLength(payerCount);
      expect(amounts.reduce((sum, amount) => sum + amount)).toBe(total);
    }
  },
);

test.each([
  { guestCount: 1, expected: 2 },
  { guestCount: 6, expected: 6 },
  { guestCount: 400, expected: 2 },
])('$guestCount guests default to $expected payers', ({ guestCount, expected }) => {
  expect(getDefaultPayerCount(guestCount)).toBe(expected);
});
