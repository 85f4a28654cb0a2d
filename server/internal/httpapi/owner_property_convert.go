package httpapi

import (
	"context"

	"areesh/server/api"
	"areesh/server/internal/apperror"
	"areesh/server/internal/i18n"
	"areesh/server/internal/model"
	"areesh/server/internal/property"
)

func toPropertyInput(ctx context.Context, body *api.PropertyInput) property.Input {
	input := property.Input{
		Type:               (*model.PropertyType)(body.Type),
		NameAr:             body.NameAr,
		NameEn:             body.NameEn,
		Description:        body.Description,
		DescriptionEn:      body.DescriptionEn,
		Lat:                body.Lat,
		Lng:                body.Lng,
		Governorate:        (*string)(body.Governorate),
		Wilayat:            body.Wilayat,
		Address:            body.Address,
		AddressLocale:      getLocale(ctx),
		Capacity:           body.Capacity,
		BedroomCount:       body.BedroomCount,
		BathroomCount:      body.BathroomCount,
		PriceWeekday:       body.PriceWeekday,
		PriceWeekend:       body.PriceWeekend,
		ThursdayIsWeekend:  body.ThursdayIsWeekend,
		DayUsePriceWeekday: body.DayUsePriceWeekday,
		DayUsePriceWeekend: body.DayUsePriceWeekend,
		SecurityDeposit:    body.SecurityDeposit,
		CheckInTime:        body.CheckInTime,
		CheckOutTime:       body.CheckOutTime,
		DayUseEndTime:      body.DayUseEndTime,
		BookingMode:        (*model.BookingMode)(body.BookingMode),
		CancelPolicy:       (*model.CancelPolicy)(body.CancelPolicy),
		FamiliesOnly:       body.FamiliesOnly,
		PartiesAllowed:     body.PartiesAllowed,
		HouseRules:         body.HouseRules,
		LicenceNumber:      body.LicenceNumber,
		MediaIDs:           body.MediaIds,
	}
	if body.Amenities != nil {
		input.Amenities = new(convertEnums[string](*body.Amenities))
	}
	return input
}

func (s *Server) toOwnerProperty(ctx context.Context, view property.OwnerView) api.OwnerProperty {
	return api.OwnerProperty{
		ID:                 view.ID,
		Status:             api.PropertyStatus(view.Status),
		Type:               omitZero(api.PropertyType(view.Type)),
		NameAr:             view.NameAr,
		NameEn:             view.NameEn,
		Description:        view.Description,
		DescriptionEn:      view.DescriptionEn,
		Governorate:        omitZero(api.Governorate(view.Governorate)),
		Wilayat:            omitZero(view.Wilayat),
		Lat:                view.Lat,
		Lng:                view.Lng,
		Address:            view.Address,
		Capacity:           omitZero(view.Capacity),
		BedroomCount:       view.BedroomCount,
		BathroomCount:      view.BathroomCount,
		Amenities:          convertEnums[api.Amenity](view.Amenities),
		PricingUnit:        api.PricingUnit(view.PricingUnit),
		PriceWeekday:       omitZero(view.PriceWeekday),
		PriceWeekend:       view.PriceWeekend,
		ThursdayIsWeekend:  view.ThursdayIsWeekend,
		DayUsePriceWeekday: view.DayUsePriceWeekday,
		DayUsePriceWeekend: view.DayUsePriceWeekend,
		DayUseEndTime:      omitZero(view.DayUseEndTime),
		CheckInTime:        omitZero(view.CheckInTime),
		CheckOutTime:       omitZero(view.CheckOutTime),
		BookingMode:        api.BookingMode(view.BookingMode),
		CancelPolicy:       api.CancelPolicy(view.CancelPolicy),
		FamiliesOnly:       view.FamiliesOnly,
		PartiesAllowed:     view.PartiesAllowed,
		HouseRules:         view.HouseRules,
		SecurityDeposit:    view.SecurityDeposit,
		LicenceNumber:      view.LicenceNumber,
		IsLicenceVerified:  view.IsLicenceVerified(),
		RatingAvg:          view.RatingAvg,
		RatingCount:        view.RatingCount,
		Photos:             mapSlice(view.Images, s.toPhoto),
		PublishErrors:      toFieldErrors(getLocale(ctx), property.ListPublishErrors(view.Listing)),
		IsDeletable:        view.IsDeletable,
		CreatedAt:          view.CreatedAt,
	}
}

func toFieldErrors(locale model.Locale, fields apperror.Fields) []api.FieldError {
	body := i18n.TranslateError(locale, apperror.ErrInvalidInput.WithFields(fields))
	return mapSlice(body.Fields, func(field i18n.FieldErrorBody) api.FieldError {
		return api.FieldError{Field: field.Field, Code: field.Code, Message: field.Message}
	})
}
