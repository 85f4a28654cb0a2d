package booking_test

import (
	"fmt"
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"areesh/server/api"
	"areesh/server/dev/fake"
	"areesh/server/internal/model"
	"areesh/server/internal/payout"
	"areesh/server/test/apptest"
	"areesh/server/test/bookingtest"
	"areesh/server/test/fixture"
)

const (
	simulationSeedCount = 6
	simulationStepCount = 150
)

// simulation applies random steps to a marketplace of three listings.
type simulation struct {
	*bookingtest.Scenario

	t        *testing.T
	random   *rand.Rand
	staff    *apptest.Client
	guests   []*apptest.Client
	listings []*oracleListing
	bookings []*oracleBooking
}

func TestRandomSequencesSellNoDateTwiceAndAccountForEveryBaisa(t *testing.T) {
	t.Parallel()

	for seed := range uint64(simulationSeedCount) {
		t.Run(fmt.Sprintf("seed %d", seed), func(t *testing.T) {
			t.Parallel()
			s := startSimulation(t, seed)

			for stepIndex := range simulationStepCount {
				stepName := fmt.Sprintf("step %d (%s)", stepIndex, s.runRandomStep())
				s.refreshStatuses()
				s.requireNoDateSoldTwice(stepName)
				s.requireBalancedLedger(stepName)
			}

			assert.Positive(t, fixture.CountRows[model.Refund](t, s.DB), "the sequence has no refund")
			assert.Positive(t, fixture.CountRows[model.Payout](t, s.DB), "the sequence has no payout")
		})
	}
}

func startSimulation(t *testing.T, seed uint64) *simulation {
	t.Helper()
	scenario := bookingtest.StartWithSettings(t, apptest.Settings{
		"RATE_LIMIT_USER_READS_PER_MINUTE":  "0",
		"RATE_LIMIT_USER_WRITES_PER_MINUTE": "0",
	})
	s := &simulation{Scenario: scenario, t: t, random: rand.New(rand.NewPCG(seed, 0)), staff: scenario.SignInAsStaff()}
	policies := []model.CancelPolicy{model.CancelPolicyFlexible, model.CancelPolicyModerate, model.CancelPolicyStrict}
	for _, listingType := range []func(*model.Property){fixture.WithDayUse, fixture.WithRequestMode, fixture.AsWeddingHall} {
		owner := scenario.SignInAsNewUser()
		saveBankAccount(owner)
		property := fixture.CreateProperty(t, s.DB, owner.User, listingType, func(property *model.Property) {
			property.PriceWeekday, property.PriceWeekend = s.drawPrice(), new(s.drawPrice())
			property.ThursdayIsWeekend, property.CancelPolicy = s.drawBoolean(), drawItem(s, policies)
		})
		s.listings = append(s.listings, &oracleListing{Property: property, owner: owner})
		s.guests = append(s.guests, scenario.SignInAsNewUser())
	}
	return s
}

// runRandomStep runs a step and the jobs, sometimes under a processor fault from which
// they then recover, and returns the step's name.
func (s *simulation) runRandomStep() string {
	step := drawItem(s, simulationSteps)
	if s.random.IntN(5) == 0 {
		s.Processor.SetFault(drawItem(s, []fake.ProcessorFault{fake.FaultLostWebhooks, fake.FaultOutage, fake.FaultLostResponses}))
		defer s.recoverFromFault()
	}
	step.run(s)
	s.RunJobs()
	return step.name
}

func (s *simulation) recoverFromFault() {
	s.Processor.SetFault(fake.NoFault)
	s.AdvanceClock(time.Minute)
}

func (s *simulation) refreshStatuses() {
	var statuses []api.BookingStatus
	require.NoError(s.t, s.DB.Model(&model.Booking{}).Order("id").Pluck("status", &statuses).Error)
	require.Len(s.t, statuses, len(s.bookings))
	for index, booking := range s.bookings {
		booking.Status = statuses[index]
		booking.wasConfirmed = booking.wasConfirmed || booking.Status == api.BookingStatusConfirmed
	}
}

func (s *simulation) requireNoDateSoldTwice(stepName string) {
	var soldDates []string
	for _, booking := range s.filterBookings("awaiting_payment", "confirmed", "completed") {
		for _, date := range booking.dates {
			soldDate := fmt.Sprintf("%s at property %s", date, booking.PropertyID)
			require.NotContains(s.t, soldDates, soldDate, stepName)
			soldDates = append(soldDates, soldDate)
		}
	}
	require.Len(s.t, soldDates, fixture.CountRows[model.BlockedDay](s.t, s.DB), stepName)
}

func (s *simulation) requireBalancedLedger(stepName string) {
	var netCharges, ownerFunds, expectedEarnings, expectedFees int64
	for _, charge := range s.Processor.ListCharges() {
		netCharges += charge.Amount - charge.RefundAmount
	}
	for _, listing := range s.listings {
		balance, err := payout.FindBalance(s.DB, listing.OwnerID)
		require.NoError(s.t, err)
		ownerFunds += balance.UpcomingAmount + balance.ScheduledAmount + balance.PaidAmount
	}
	for _, booking := range s.bookings {
		earning, fee := booking.getExpectedShares()
		expectedEarnings, expectedFees = expectedEarnings+earning, expectedFees+fee
	}
	require.Equal(s.t, expectedEarnings, ownerFunds, "payouts and balances after %s", stepName)
	require.Equal(s.t, ownerFunds+expectedFees, netCharges, "net charges after %s", stepName)
}

func (s *simulation) filterBookings(statuses ...api.BookingStatus) []*oracleBooking {
	return slices.DeleteFunc(slices.Clone(s.bookings), func(booking *oracleBooking) bool {
		return !slices.Contains(statuses, booking.Status)
	})
}

// drawPrice returns a price whose fee and half refund usually need rounding.
func (s *simulation) drawPrice() int64 {
	return 10_000 + s.random.Int64N(90_000)
}

// drawDate returns one of the next ten dates, so that stays often overlap.
func (s *simulation) drawDate() model.Date {
	return model.GetMuscatDate(s.Clock.Now()).AddDays(s.random.IntN(10))
}

func (s *simulation) drawBoolean() bool {
	return s.random.IntN(2) == 0
}

func drawItem[Item any](s *simulation, items []Item) Item {
	return items[s.random.IntN(len(items))]
}
