package httpapi

import (
	"cmp"
	"context"

	"areesh/server/api"
	"areesh/server/internal/model"
)

func (s *Server) GetProperty(ctx context.Context, request api.GetPropertyRequestObject) (api.GetPropertyResponseObject, error) {
	view, err := s.Properties.GetGuestView(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetProperty200JSONResponse{
		ID:                view.ID,
		OwnerID:           view.OwnerID,
		OwnerName:         view.OwnerName,
		Status:            api.PropertyStatus(view.Status),
		Type:              api.PropertyType(view.Type),
		NameAr:            view.GetName(model.LocaleArabic),
		NameEn:            view.GetName(model.LocaleEnglish),
		Description:       cmp.Or(view.Description, view.DescriptionEn),
		DescriptionEn:     view.DescriptionEn,
		Governorate:       api.Governorate(view.Governorate),
		Wilayat:           view.Wilayat,
		Lat:               dereference(view.Lat),
		Lng:               dereference(view.Lng),
		Address:           view.Address,
		Capacity:          view.Capacity,
		BedroomCount:      view.BedroomCount,
		BathroomCount:     view.BathroomCount,
		Amenities:         convertEnums[api.Amenity](view.Amenities),
		PricingUnit:       api.PricingUnit(view.PricingUnit),
		FromPrice:         view.FromPrice,
		PriceWeekday:      view.PriceWeekday,
		PriceWeekend:      *cmp.Or(view.PriceWeekend, &view.PriceWeekday),
		ThursdayIsWeekend: view.ThursdayIsWeekend,
		DayUse:            toDayUse(view.Property),
		CheckInTime:       view.CheckInTime,
		CheckOutTime:      view.CheckOutTime,
		BookingMode:       api.BookingMode(view.BookingMode),
		CancelPolicy:      api.CancelPolicy(view.CancelPolicy),
		Rules: api.HouseRules{
			FamiliesOnly:    view.FamiliesOnly,
			PartiesAllowed:  view.PartiesAllowed,
			Text:            view.HouseRules,
			SecurityDeposit: view.SecurityDeposit,
		},
		LicenceNumber:     omitZero(view.LicenceNumber),
		IsLicenceVerified: view.IsLicenceVerified(),
		RatingAvg:         view.RatingAvg,
		RatingCount:       view.RatingCount,
		Photos:            mapSlice(view.Images, s.toPhoto),
		ShareURL:          s.getShareURL(view.ID),
		CreatedAt:         view.CreatedAt,
	}, nil
}

func toDayUse(property model.Property) *api.DayUse {
	if !property.OffersDayUse() {
		return nil
	}
	return &api.DayUse{
		PriceWeekday: *property.DayUsePriceWeekday,
		PriceWeekend: *cmp.Or(property.DayUsePriceWeekend, property.DayUsePriceWeekday),
		EndTime:      property.DayUseEndTime,
	}
}

func (s *Server) toPropertySummary(property model.Property) api.PropertySummary {
	summary := api.PropertySummary{
		ID:          property.ID,
		Type:        api.PropertyType(property.Type),
		NameAr:      property.GetName(model.LocaleArabic),
		NameEn:      property.GetName(model.LocaleEnglish),
		Governorate: api.Governorate(property.Governorate),
		Wilayat:     property.Wilayat,
		Lat:         dereference(property.Lat),
		Lng:         dereference(property.Lng),
		IsPublished: property.Status == model.PropertyStatusPublished,
	}
	if len(property.CardImages) > 0 {
		summary.CoverPhoto = new(s.toCardPhoto(property.CardImages[0]))
	}
	return summary
}
