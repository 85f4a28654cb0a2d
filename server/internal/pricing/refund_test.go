package pricing_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"areesh/server/internal/model"
	"areesh/server/internal/pricing"
)

var checkInAt = time.Date(2027, time.April, 15, 15, 0, 0, 0, model.Muscat)

func TestRefundOnBothSidesOfEachThreshold(t *testing.T) {
	t.Parallel()

	for _, testCase := range []struct {
		policy         model.CancelPolicy
		notice         time.Duration
		expectedRefund int64
	}{
		{model.CancelPolicyFlexible, 24 * time.Hour, 100_000},
		{model.CancelPolicyFlexible, 24*time.Hour - time.Second, 0},
		{model.CancelPolicyModerate, 120 * time.Hour, 100_000},
		{model.CancelPolicyModerate, 120*time.Hour - time.Second, 50_000},
		{model.CancelPolicyModerate, time.Second, 50_000},
		{model.CancelPolicyModerate, -time.Second, 0},
		{model.CancelPolicyStrict, 168 * time.Hour, 50_000},
		{model.CancelPolicyStrict, 168*time.Hour - time.Second, 0},
	} {
		t.Run(fmt.Sprintf("%s with notice %s", testCase.policy, testCase.notice), func(t *testing.T) {
			t.Parallel()

			actual := pricing.CalculateRefund(testCase.policy, 100_000, checkInAt, checkInAt.Add(-testCase.notice))

			assert.Equal(t, testCase.expectedRefund, actual)
		})
	}
}

func TestHalfRefundRoundsHalfUp(t *testing.T) {
	t.Parallel()

	assert.EqualValues(t, 16_026, pricing.CalculateRefund(model.CancelPolicyModerate, 32_051, checkInAt, checkInAt.Add(-time.Hour)))
}

func TestRefundTiersEndAtCheckIn(t *testing.T) {
	t.Parallel()

	actual := pricing.ListRefundTiers(model.CancelPolicyStrict, 100_000, checkInAt, checkInAt.AddDate(0, -1, 0))

	assert.Equal(t, []pricing.RefundTier{
		{Until: checkInAt.AddDate(0, 0, -7), RefundAmount: 50_000},
		{Until: checkInAt, RefundAmount: 0},
	}, actual)
}
