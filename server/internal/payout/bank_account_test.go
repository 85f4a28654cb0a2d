package payout_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"areesh/server/internal/model"
	"areesh/server/test/fixture"
)

func (h harness) deleteOwner() {
	require.NoError(h.t, h.DB.Model(&h.owner).Update("deleted_at", h.Clock.Now()).Error)
	require.NoError(h.t, h.Payouts.ErasePersonalData(h.DB, h.owner.ID))
}

func (h harness) countRowsWithBankDetails() int {
	return fixture.CountRows[model.BankAccount](h.t, h.DB) +
		fixture.CountRows[model.Payout](h.t, h.DB.Where("holder_name <> '' OR masked_iban <> '' OR encrypted_iban <> ''"))
}

func TestIBANIsEncryptedAtRest(t *testing.T) {
	t.Parallel()
	h := newHarness(t)

	assert.NotContains(t, string(h.getSummary().BankAccount.BankDetails.EncryptedIBAN), firstIBAN)
}

func TestAccountChangeSendsAnSMSWhateverTheSwitches(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	h.RunJobs()
	require.NoError(t, h.Notifications.SaveSettings(t.Context(), model.NotificationSettings{UserID: h.owner.ID}))

	h.saveBankAccount(secondIBAN, holderName)
	h.RunJobs()

	assert.Contains(t, h.SMS.ListMessages(h.owner.Phone)[0].Text, "ending in 7890")
}

func TestDeletionErasesBankDetailsWhenNothingIsOwed(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	h.markPaid(h.createBatchedPayout(100_000))

	h.deleteOwner()

	assert.Zero(t, h.countRowsWithBankDetails())
}

func TestDeletedOwnerIsStillPaid(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	h.createPayableBooking(100_000)

	h.deleteOwner()
	h.schedulePayouts()

	assert.Equal(t, firstIBAN, h.exportRecords(h.createBatch())[0][ibanColumn])
}

func TestLastPayoutErasesADeletedOwnersBankDetails(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	last := h.createPayout(100_000)
	batch := h.createBatch()
	h.deleteOwner()

	h.markPaid(last)

	assert.Zero(t, h.countRowsWithBankDetails())
	assert.Empty(t, h.exportRecords(batch)[0][ibanColumn])
}

func TestFailedPayoutOfADeletedOwnerIsScheduledAgain(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	last := h.createBatchedPayout(100_000)
	h.deleteOwner()

	h.markFailed(last)

	assert.Len(t, h.schedulePayouts(), 2)
}

func TestJobErasesADeletedOwnersAccountAfterAFullRefund(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	booking := h.createPayableBooking(100_000)
	h.deleteOwner()
	require.NoError(t, h.DB.Model(&booking).Update("refund_amount", booking.Total).Error)

	h.schedulePayouts()

	assert.Zero(t, h.countRowsWithBankDetails())
}
