package payout_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"areesh/server/internal/model"
	"areesh/server/internal/payout"
)

const (
	holderNameColumn = 1
	ibanColumn       = 2
)

func TestBatchTakesOnlyPayoutsThatAreInNoBatch(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	h.createBatchedPayout(100_000)
	h.createPayout(20_000)
	h.createPayout(3_000)

	batch := h.createBatch()

	assert.Equal(t, 2, batch.Number)
	assert.Equal(t, 2, batch.PayoutCount)
	assert.Equal(t, int64(23_000), batch.Amount)
	assert.Len(t, h.exportRecords(batch), 2)
}

func TestEmptyBatchIsRefused(t *testing.T) {
	t.Parallel()
	h := newHarness(t)

	_, err := h.Payouts.CreateBatch(h.DB)

	assert.ErrorIs(t, err, payout.ErrNoPayoutsToBatch)
}

func TestSuspensionKeepsAScheduledPayoutOutOfBatches(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	h.createPayout(100_000)
	h.setPropertyStatus(model.PropertyStatusSuspended)

	_, err := h.Payouts.CreateBatch(h.DB)

	assert.ErrorIs(t, err, payout.ErrNoPayoutsToBatch)
}

func TestCSVHasTheTransferDetails(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	scheduled := h.createPayout(100_500)

	expected := [][]string{{scheduled.ID.String(), holderName, firstIBAN, "100.500", "OMR", "scheduled"}}
	assert.Equal(t, expected, h.exportRecords(h.createBatch()))
}

func TestHolderNameStaysTextInASpreadsheet(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	expectedCells := map[string]string{
		"=1+1": "'=1+1", "\t+1": "'+1", "-1": "'-1", "@SUM(A1)": "'@SUM(A1)", `Al-Said, "LLC"`: `Al-Said, "LLC"`,
	}
	for name, expected := range expectedCells {
		h.saveBankAccount(firstIBAN, name)
		h.createPayout(1_000)

		assert.Equal(t, expected, h.exportRecords(h.createBatch())[0][holderNameColumn])
	}
}

func TestAccountChangeBeforeTheBatchRedirectsThePayout(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	h.createPayout(100_000)

	h.saveBankAccount(secondIBAN, holderName)

	assert.Equal(t, secondIBAN, h.exportRecords(h.createBatch())[0][ibanColumn])
}

func TestBatchFreezesTheBankDetails(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	h.createPayout(100_000)
	batch := h.createBatch()

	h.saveBankAccount(secondIBAN, holderName)

	assert.Equal(t, firstIBAN, h.exportRecords(batch)[0][ibanColumn])
}
