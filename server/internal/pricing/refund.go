package pricing

import (
	"time"

	"areesh/server/internal/model"
	"areesh/server/internal/money"
)

// refundRule refunds percent of the subtotal to a guest who cancels at least minNotice before check-in.
type refundRule struct {
	minNotice time.Duration
	percent   int
}

var refundRulesByPolicy = map[model.CancelPolicy][]refundRule{
	model.CancelPolicyFlexible: {{minNotice: 24 * time.Hour, percent: 100}, {percent: 0}},
	model.CancelPolicyModerate: {{minNotice: 120 * time.Hour, percent: 100}, {percent: 50}},
	model.CancelPolicyStrict:   {{minNotice: 168 * time.Hour, percent: 50}, {percent: 0}},
}

// RefundTier is the refund for a guest's cancellation at or before Until.
type RefundTier struct {
	Until        time.Time
	RefundAmount int64
}

// ListRefundTiers returns the tiers that have not passed at now, earliest first.
// The last one ends at checkInAt.
func ListRefundTiers(policy model.CancelPolicy, subtotal int64, checkInAt, now time.Time) []RefundTier {
	var tiers []RefundTier
	for _, rule := range refundRulesByPolicy[policy] {
		if until := checkInAt.Add(-rule.minNotice); !now.After(until) {
			tiers = append(tiers, RefundTier{Until: until, RefundAmount: money.CalculatePercent(subtotal, rule.percent)})
		}
	}
	return tiers
}

// CalculateRefund returns the refund for a guest's cancellation at now. It never includes the service fee.
func CalculateRefund(policy model.CancelPolicy, subtotal int64, checkInAt, now time.Time) int64 {
	tiers := ListRefundTiers(policy, subtotal, checkInAt, now)
	if len(tiers) == 0 {
		return 0
	}
	return tiers[0].RefundAmount
}
