package calendar

import (
	"cmp"

	"areesh/server/internal/model"
)

const maxRangeDateCount = model.BookingHorizonDays + 1

// ResolveStay gives a stay without a type the listing's default type. It fails
// unless the listing offers that type and the dates are valid for it.
func ResolveStay(listing model.Property, stay model.Stay, today model.Date) (model.Stay, error) {
	defaultType := listing.PricingUnit.NewStay(stay.StartDate, 1).StayType
	stay.StayType = cmp.Or(stay.StayType, defaultType)
	isOffered := stay.StayType == defaultType || (stay.StayType == model.StayTypeDayUse && listing.OffersDayUse())
	isOvernight := stay.StayType == model.StayTypeOvernight

	switch {
	case !isOffered:
		return stay, ErrStayTypeNotOffered.
			WithDetail("property %s does not offer stay type %s", listing.ID, stay.StayType).WithField("stayType")
	case isOvernight && !stay.EndDate.After(stay.StartDate):
		return stay, ErrNightRequired.
			WithDetail("endDate %s is not after startDate %s", stay.EndDate, stay.StartDate).WithField("endDate")
	case !isOvernight && stay.EndDate != stay.StartDate:
		return stay, ErrSingleDateRequired.
			WithDetail("endDate %s differs from startDate %s", stay.EndDate, stay.StartDate).WithField("endDate")
	}
	return stay, cmp.Or(checkNotPast("startDate", stay.StartDate, today), checkHorizon("endDate", stay.EndDate, today))
}

// checkEditableRange fails unless an owner may change every date of dateRange.
func checkEditableRange(dateRange model.DateRange, today model.Date) error {
	return cmp.Or(
		checkNotPast("fromDate", dateRange.FromDate, today),
		checkHorizon("toDate", dateRange.ToDate, today),
		checkRangeLength(dateRange),
	)
}

func checkRangeLength(dateRange model.DateRange) error {
	switch dateCount := dateRange.CountDates(); {
	case dateCount < 1:
		return ErrDateRangeReversed.
			WithDetail("toDate %s is before fromDate %s", dateRange.ToDate, dateRange.FromDate).WithField("toDate")
	case dateCount > maxRangeDateCount:
		return ErrDateRangeTooLong.WithDetail("date count %d exceeds %d", dateCount, maxRangeDateCount).WithField("toDate")
	}
	return nil
}

func checkNotPast(field string, date, today model.Date) error {
	if date.Before(today) {
		return ErrDateInPast.WithDetail("%s %s is before %s", field, date, today).WithField(field)
	}
	return nil
}

func checkHorizon(field string, date, today model.Date) error {
	if lastDate := today.AddDays(model.BookingHorizonDays); date.After(lastDate) {
		return ErrDateBeyondHorizon.WithDetail("%s %s is after %s", field, date, lastDate).WithField(field)
	}
	return nil
}
