payout.bank_account_changed: Your payouts now go to the bank account ending in {{.Suffix}}. If you didn't do this, contact support straight away.
error.invalid_iban: Check the IBAN digit by digit. An Omani IBAN starts with OM and has 23 characters.
error.no_payouts_to_batch: No payouts are waiting for a batch.
error.payout_not_in_batch: Put this payout in a batch first.
error.payout_status_final: This payout is already marked as paid or failed.
