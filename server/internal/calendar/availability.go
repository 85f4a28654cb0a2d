package calendar

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/model"
	"areesh/server/internal/pricing"
	"areesh/server/internal/property"
)

const maxAlternativeCount = 3

// priceColumns selects the id of a property and the fields that pricing.PriceList reads.
const priceColumns = `id, pricing_unit, price_weekday, price_weekend, thursday_is_weekend,
	day_use_price_weekday, day_use_price_weekend`

// Availability is what a guest's calendar shows for a date range.
type Availability struct {
	UnavailableDates []model.Date
	PriceList        *pricing.PriceList
}

// isFree reports whether every date that stay occupies is available.
func (a Availability) isFree(stay model.Stay) bool {
	return !slices.ContainsFunc(a.UnavailableDates, stay.GetOccupiedRange().Contains)
}

// loadAvailability reads the availability of listing in dateRange, as viewerID sees it.
func loadAvailability(db *gorm.DB, viewerID uuid.UUID, listing model.Property, dateRange model.DateRange) (Availability, error) {
	unavailableDates, err := ListUnavailableDates(db, viewerID, listing.ID, dateRange)
	if err != nil {
		return Availability{}, err
	}
	rates, err := listSeasonalRates(db, listing.ID, dateRange)
	return Availability{UnavailableDates: unavailableDates, PriceList: pricing.NewPriceList(listing, rates)}, err
}

// GetAvailability returns the availability of a published property, or of one that its owner previews.
func (s *Service) GetAvailability(ctx context.Context, viewerID, propertyID uuid.UUID, dateRange model.DateRange) (Availability, error) {
	db := s.DB.WithContext(ctx)
	listing, err := property.FindVisible(db.Select(priceColumns), viewerID, propertyID)
	if err != nil {
		return Availability{}, err
	}
	if err := checkRangeLength(dateRange); err != nil {
		return Availability{}, err
	}
	return loadAvailability(db, viewerID, listing, dateRange)
}

// ListAlternativeStays returns the bookable stays of the same type and length that start
// nearest to stay, nearest first. Of two that are equally near, the later comes first.
func (s *Service) ListAlternativeStays(ctx context.Context, viewerID, propertyID uuid.UUID, stay model.Stay) ([]model.Stay, error) {
	db := s.DB.WithContext(ctx)
	listing, stay, err := s.resolvePublishedStay(db, propertyID, stay)
	if err != nil {
		return nil, err
	}
	availability, err := loadAvailability(db, viewerID, listing, s.getBookableRange())
	if err != nil {
		return nil, err
	}

	var alternatives []model.Stay
	for distance := 1; distance <= model.BookingHorizonDays; distance++ {
		for _, dayOffset := range []int{distance, -distance} {
			if candidate := shiftStay(stay, dayOffset); s.isBookable(listing, availability, candidate) {
				alternatives = append(alternatives, candidate)
			}
			if len(alternatives) == maxAlternativeCount {
				return alternatives, nil
			}
		}
	}
	return alternatives, nil
}

func (s *Service) isBookable(listing model.Property, availability Availability, stay model.Stay) bool {
	if _, err := ResolveStay(listing, stay, s.getToday()); err != nil || !availability.isFree(stay) {
		return false
	}
	_, err := calculateQuote(listing, availability.PriceList, stay, s.Clock.Now())
	return err == nil
}

func shiftStay(stay model.Stay, dayOffset int) model.Stay {
	stay.StartDate, stay.EndDate = stay.StartDate.AddDays(dayOffset), stay.EndDate.AddDays(dayOffset)
	return stay
}

// resolvePublishedStay returns a published property and the result of ResolveStay for it.
func (s *Service) resolvePublishedStay(db *gorm.DB, propertyID uuid.UUID, stay model.Stay) (model.Property, model.Stay, error) {
	listing, err := property.FindPublished(db, propertyID)
	if err != nil {
		return listing, stay, err
	}
	stay, err = ResolveStay(listing, stay, s.getToday())
	return listing, stay, err
}
