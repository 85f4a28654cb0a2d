package calendar

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"areesh/server/internal/apperror"
	"areesh/server/internal/database"
	"areesh/server/internal/model"
	"areesh/server/internal/notification"
	"areesh/server/internal/property"
)

const maxAlertCount = 20

// Deleting an alert claims it, so concurrent jobs notify each user once.
const claimFreedAlertsQuery = `
	DELETE FROM availability_alerts AS alerts
	USING properties
	WHERE properties.id = alerts.property_id AND properties.status = 'published' AND NOT EXISTS (
		SELECT FROM blocked_days
		WHERE blocked_days.property_id = alerts.property_id
			AND blocked_days.date BETWEEN alerts.start_date AND greatest(alerts.start_date, alerts.end_date - 1)
	)
	RETURNING alerts.*`

// CreateAlert subscribes userID to a stay whose dates are taken, or returns the existing alert.
func (s *Service) CreateAlert(ctx context.Context, userID, propertyID uuid.UUID, stay model.Stay) (model.AvailabilityAlert, error) {
	var alert model.AvailabilityAlert
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := database.LockActiveUser(tx, userID); err != nil {
			return err
		}
		listing, err := property.FindPublished(tx, propertyID)
		if err != nil {
			return err
		}
		stay, err := ResolveStay(listing, stay, s.getToday())
		if err != nil {
			return err
		}
		unavailableDates, err := ListUnavailableDates(tx, userID, propertyID, stay.GetOccupiedRange())
		if err != nil {
			return err
		}
		if len(unavailableDates) == 0 {
			return ErrDatesAlreadyFree.WithDetail("dates from %s to %s are free", stay.StartDate, stay.EndDate)
		}
		alert, err = s.findOrInsertAlert(tx, userID, propertyID, stay)
		return err
	})
	return alert, err
}

// ListAlerts returns the waiting alerts of userID, earliest stay first.
func (s *Service) ListAlerts(ctx context.Context, userID uuid.UUID) ([]model.AvailabilityAlert, error) {
	return s.listAlerts(s.DB.WithContext(ctx), userID)
}

// DeleteAlert removes an alert of userID.
func (s *Service) DeleteAlert(ctx context.Context, userID, alertID uuid.UUID) error {
	result := s.DB.WithContext(ctx).Where("id = ? AND user_id = ?", alertID, userID).Delete(&model.AvailabilityAlert{})
	if result.Error != nil {
		return fmt.Errorf("delete availability alert %s: %w", alertID, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.ErrNotFound.WithDetail("user %s has no availability alert %s", userID, alertID)
	}
	return nil
}

// SendAvailabilityAlerts notifies each user whose whole stay has become free, and discards
// alerts whose start date has passed. It is a periodic job and not an effect of releasing
// dates, so that dates which are released and held again in one transaction alert nobody.
func (s *Service) SendAvailabilityAlerts(ctx context.Context) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Where("start_date < ?", s.getToday()).Delete(&model.AvailabilityAlert{}).Error; err != nil {
			return fmt.Errorf("delete past availability alerts: %w", err)
		}
		var alerts []model.AvailabilityAlert
		if err := tx.Raw(claimFreedAlertsQuery).Scan(&alerts).Error; err != nil {
			return fmt.Errorf("claim freed availability alerts: %w", err)
		}
		for _, alert := range alerts {
			if err := s.notifyDatesAvailable(tx, alert); err != nil {
				return err
			}
		}
		return nil
	})
}

func (s *Service) notifyDatesAvailable(tx *gorm.DB, alert model.AvailabilityAlert) error {
	return s.Notifications.Notify(tx, notification.Input{
		UserID:   alert.UserID,
		Template: notification.DatesAvailable,
		Target: model.NotificationTarget{
			PropertyID: &alert.PropertyID,
			StayType:   &alert.StayType,
			StartDate:  &alert.StartDate,
			EndDate:    &alert.EndDate,
		},
	})
}

func (s *Service) findOrInsertAlert(tx *gorm.DB, userID, propertyID uuid.UUID, stay model.Stay) (model.AvailabilityAlert, error) {
	alerts, err := s.listAlerts(tx, userID)
	if err != nil {
		return model.AvailabilityAlert{}, err
	}
	for _, alert := range alerts {
		if alert.PropertyID == propertyID && alert.Stay == stay {
			return alert, nil
		}
	}
	if len(alerts) >= maxAlertCount {
		return model.AvailabilityAlert{}, ErrAlertLimit.WithDetail("user %s has %d alerts", userID, len(alerts))
	}
	alert := model.AvailabilityAlert{ID: model.NewID(), UserID: userID, PropertyID: propertyID, Stay: stay}
	if err := tx.Create(&alert).Error; err != nil {
		return model.AvailabilityAlert{}, fmt.Errorf("insert availability alert: %w", err)
	}
	return alert, nil
}

func (s *Service) listAlerts(db *gorm.DB, userID uuid.UUID) ([]model.AvailabilityAlert, error) {
	var alerts []model.AvailabilityAlert
	err := db.Where("user_id = ? AND start_date >= ?", userID, s.getToday()).Order("start_date, id").Find(&alerts).Error
	if err != nil {
		return nil, fmt.Errorf("select availability alerts of user %s: %w", userID, err)
	}
	return alerts, nil
}
