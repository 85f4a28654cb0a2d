legal.privacy: Privacy policy
legal.terms: Booking terms
legal.account_deletion: Delete your account
error.deletion_blocked: "You have confirmed bookings that aren't over yet: {{.Refs}}. You can delete your account once they end or are cancelled."
error.bank_account_required: We still owe you money. Add your bank details first, so that we can pay you.
