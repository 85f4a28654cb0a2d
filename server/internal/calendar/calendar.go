// Package calendar owns the dates of a property: which are held, booked or
// blocked, their seasonal rates, and the alerts of guests who wait for them.
//
// Every write to a property's dates runs under that property's row lock.
package calendar

import (
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"areesh/server/internal/apperror"
	"areesh/server/internal/model"
	"areesh/server/internal/notification"
)

// Conflicts with the current state of a calendar.
var (
	// ErrDatesUnavailable refuses a stay that includes an unavailable date.
	ErrDatesUnavailable = apperror.New(apperror.Conflict, "dates_unavailable")
	// ErrDatesBooked refuses an owner's change to a date that a booking occupies.
	ErrDatesBooked       = apperror.New(apperror.Conflict, "dates_booked")
	ErrDatesAlreadyFree  = apperror.New(apperror.Conflict, "dates_already_free")
	ErrAlertLimit        = apperror.New(apperror.Conflict, "alert_limit")
	ErrSeasonalRateLimit = apperror.New(apperror.Conflict, "seasonal_rate_limit")
)

// Errors of a single field.
var (
	ErrDateInPast           = apperror.New(apperror.Invalid, "date_in_past")
	ErrDateBeyondHorizon    = apperror.New(apperror.Invalid, "date_beyond_horizon")
	ErrDateRangeReversed    = apperror.New(apperror.Invalid, "date_range_reversed")
	ErrDateRangeTooLong     = apperror.New(apperror.Invalid, "date_range_too_long")
	ErrNightRequired        = apperror.New(apperror.Invalid, "night_required")
	ErrSingleDateRequired   = apperror.New(apperror.Invalid, "single_date_required")
	ErrStayTypeNotOffered   = apperror.New(apperror.Invalid, "stay_type_not_offered")
	ErrZeroSeasonalPrice    = apperror.New(apperror.Invalid, "zero_seasonal_price")
	ErrDayUseNotEnabled     = apperror.New(apperror.Invalid, "day_use_not_enabled")
	ErrMinimumStayForEvent  = apperror.New(apperror.Invalid, "minimum_stay_for_event")
	ErrInvalidContactNumber = apperror.New(apperror.Invalid, "invalid_contact_number")
)

// Service reads and changes calendars.
type Service struct {
	DB            *gorm.DB
	Clock         clockwork.Clock
	Notifications *notification.Service
}

func (s *Service) getToday() model.Date {
	return model.GetMuscatDate(s.Clock.Now())
}

// getBookableRange returns the dates from today to the booking horizon.
func (s *Service) getBookableRange() model.DateRange {
	today := s.getToday()
	return model.DateRange{FromDate: today, ToDate: today.AddDays(model.BookingHorizonDays)}
}
