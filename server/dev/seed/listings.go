package seed

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"

	"areesh/server/internal/model"
	"areesh/server/internal/property"
)

func (s *seeder) createListings(ctx context.Context) error {
	if err := s.createIncompleteDraft(ctx); err != nil {
		return err
	}
	uploader := photoUploader{service: s.app.Media, imageByName: map[string]model.Image{}}
	for _, sample := range slices.Backward(s.data.Listings) {
		s.app.Clock.Advance(time.Minute)
		ownerID := s.owners[sample.OwnerIndex].ID
		mediaIDs, err := uploader.uploadPhotos(ctx, ownerID, sample.Photos)
		if err != nil {
			return err
		}
		if s.propertyByName[sample.NameEn], err = s.publishListing(ctx, ownerID, buildInput(sample, mediaIDs)); err != nil {
			return fmt.Errorf("publish %q: %w", sample.NameEn, err)
		}
	}
	return nil
}

func (s *seeder) createIncompleteDraft(ctx context.Context) error {
	_, err := s.app.Properties.CreateDraft(ctx, s.owners[0].ID, property.Input{
		Type:   new(model.PropertyTypeRestHouse),
		NameAr: new("استراحة تنوف"),
		NameEn: new("Tanuf Rest House"),
	})
	return err
}

func (s *seeder) publishListing(ctx context.Context, ownerID uuid.UUID, input property.Input) (model.Property, error) {
	draft, err := s.app.Properties.CreateDraft(ctx, ownerID, input)
	if err != nil {
		return model.Property{}, err
	}
	if draft.LicenceNumber != "" {
		if err := property.VerifyLicence(s.app.DB.WithContext(ctx), draft.ID, draft.LicenceNumber, s.app.Clock.Now()); err != nil {
			return model.Property{}, err
		}
	}
	published, err := s.app.Publishing.Publish(ctx, ownerID, draft.ID)
	return published.Property, err
}

func buildInput(sample sampleListing, mediaIDs []uuid.UUID) property.Input {
	input := property.Input{
		Type:               &sample.Type,
		NameAr:             &sample.NameAr,
		NameEn:             &sample.NameEn,
		Description:        &sample.Description,
		DescriptionEn:      &sample.DescriptionEn,
		Lat:                &sample.Lat,
		Lng:                &sample.Lng,
		Wilayat:            &sample.Wilayat,
		AddressLocale:      model.LocaleArabic,
		Capacity:           nullable.NewNullableWithValue(sample.Capacity),
		BedroomCount:       toNullable(sample.BedroomCount),
		BathroomCount:      toNullable(sample.BathroomCount),
		Amenities:          &sample.Amenities,
		PriceWeekday:       toNullable(sample.PriceWeekday),
		PriceWeekend:       toNullable(sample.PriceWeekend),
		ThursdayIsWeekend:  &sample.ThursdayIsWeekend,
		DayUsePriceWeekday: toNullable(sample.DayUsePriceWeekday),
		DayUsePriceWeekend: toNullable(sample.DayUsePriceWeekend),
		SecurityDeposit:    &sample.SecurityDeposit,
		CheckInTime:        new("15:00"),
		CheckOutTime:       new("11:00"),
		BookingMode:        &sample.BookingMode,
		CancelPolicy:       &sample.CancelPolicy,
		FamiliesOnly:       &sample.FamiliesOnly,
		PartiesAllowed:     &sample.PartiesAllowed,
		HouseRules:         &sample.HouseRules,
		LicenceNumber:      &sample.LicenceNumber,
		MediaIDs:           &mediaIDs,
	}
	if sample.Type == model.PropertyTypeWeddingHall {
		input.CheckInTime, input.CheckOutTime = new("17:00"), new("01:00")
	}
	if sample.DayUsePriceWeekday != nil {
		input.DayUseEndTime = nullable.NewNullableWithValue("23:00")
	}
	return input
}

func toNullable[Value any](value *Value) nullable.Nullable[Value] {
	if value == nil {
		return nullable.NewNullNullable[Value]()
	}
	return nullable.NewNullableWithValue(*value)
}
