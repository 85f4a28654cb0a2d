package calendar

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/apperror"
	"areesh/server/internal/database"
	"areesh/server/internal/model"
	"areesh/server/internal/normalize"
	"areesh/server/internal/property"
)

const (
	maxRateLabelLength = 40
	// Search reads a property's rates for every searched date.
	maxUpcomingRateCount = 100
)

// CreateSeasonalRate stores rate as the newest rate of its property. It replaces
// a rate with the same dates, so repeating a request leaves one rate.
func (s *Service) CreateSeasonalRate(ctx context.Context, ownerID uuid.UUID, rate model.SeasonalRate) (model.SeasonalRate, error) {
	rate.ID, rate.Label, rate.MinNights = model.NewID(), normalize.Line(rate.Label), max(rate.MinNights, 1)
	err := s.editDates(ctx, ownerID, rate.PropertyID, rate.DateRange, func(tx *gorm.DB, listing model.Property) error {
		if err := validateSeasonalRate(listing, rate); err != nil {
			return err
		}
		sameDates := tx.Where("property_id = ? AND from_date = ? AND to_date = ?", listing.ID, rate.FromDate, rate.ToDate)
		if err := sameDates.Delete(&model.SeasonalRate{}).Error; err != nil {
			return fmt.Errorf("delete seasonal rate with the same dates: %w", err)
		}
		if err := s.checkSeasonalRateLimit(tx, listing.ID); err != nil {
			return err
		}
		return tx.Create(&rate).Error
	})
	return rate, err
}

// DeleteSeasonalRate removes a rate of one of ownerID's properties.
func (s *Service) DeleteSeasonalRate(ctx context.Context, ownerID, rateID uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		rate, err := database.FindByID[model.SeasonalRate](tx, rateID)
		if err != nil {
			return err
		}
		if _, err := property.LockOwned(tx, ownerID, rate.PropertyID); err != nil {
			return err
		}
		return tx.Delete(&rate).Error
	})
}

func validateSeasonalRate(listing model.Property, rate model.SeasonalRate) error {
	var fields apperror.Fields
	fields.CheckLength("label", rate.Label, 1, maxRateLabelLength)
	if rate.Price < 1 {
		fields.Add("price", ErrZeroSeasonalPrice)
	}
	if rate.DayUsePrice != nil && !listing.OffersDayUse() {
		fields.Add("dayUsePrice", ErrDayUseNotEnabled)
	} else if rate.DayUsePrice != nil && *rate.DayUsePrice < 1 {
		fields.Add("dayUsePrice", ErrZeroSeasonalPrice)
	}
	if rate.MinNights > 1 && listing.PricingUnit == model.PricingUnitEvent {
		fields.Add("minimumNights", ErrMinimumStayForEvent)
	}
	return fields.Err()
}

func (s *Service) checkSeasonalRateLimit(tx *gorm.DB, propertyID uuid.UUID) error {
	var rateCount int64
	if err := filterOverlapping(tx.Model(&model.SeasonalRate{}), propertyID, s.getBookableRange()).Count(&rateCount).Error; err != nil {
		return fmt.Errorf("count seasonal rates of property %s: %w", propertyID, err)
	}
	if rateCount >= maxUpcomingRateCount {
		return ErrSeasonalRateLimit.WithDetail("property %s has %d upcoming rates", propertyID, rateCount)
	}
	return nil
}
