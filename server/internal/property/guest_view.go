package property

import (
	"context"

	"github.com/google/uuid"

	"areesh/server/internal/database"
	"areesh/server/internal/model"
)

// GuestView is a listing as guests see it. Only the fields of bindGuestColumns are set.
type GuestView struct {
	Listing

	OwnerName string
}

// GetGuestView returns a published listing, or ErrNotFound. An owner can also
// preview an unpublished listing that meets the publishing rules. viewerID is
// uuid.Nil for a viewer who is not signed in.
func (s *Service) GetGuestView(ctx context.Context, viewerID, propertyID uuid.UUID) (GuestView, error) {
	view, err := ScanProperty(FilterVisible(s.DB.WithContext(ctx), viewerID), propertyID, bindGuestColumns)
	if err != nil || view.Status == model.PropertyStatusPublished {
		return view, err
	}
	return view, CheckPublishable(view.Listing)
}

func bindGuestColumns(view *GuestView) database.Columns {
	return BindQuoteColumns(&view.Property).Merge(database.Columns{
		{"owner_id", &view.OwnerID},
		{"status", &view.Status},
		{"type", &view.Type},
		{"name_ar", &view.NameAr},
		{"name_en", &view.NameEn},
		{"description", &view.Description},
		{"description_en", &view.DescriptionEn},
		{"governorate", &view.Governorate},
		{"wilayat", &view.Wilayat},
		{"address", &view.Address},
		{"lat", &view.Lat},
		{"lng", &view.Lng},
		{"bedroom_count", &view.BedroomCount},
		{"bathroom_count", &view.BathroomCount},
		{"amenities", &view.Amenities},
		{"from_price", &view.FromPrice},
		{"security_deposit", &view.SecurityDeposit},
		{"booking_mode", &view.BookingMode},
		{"families_only", &view.FamiliesOnly},
		{"parties_allowed", &view.PartiesAllowed},
		{"house_rules", &view.HouseRules},
		{"licence_number", &view.LicenceNumber},
		{"licence_verified_at", &view.LicenceVerifiedAt},
		{"rating_avg", &view.RatingAvg},
		{"rating_count", &view.RatingCount},
		{"created_at", &view.CreatedAt},
		{imagesColumn, &view.Images},
		{"(SELECT display_name FROM users WHERE users.id = owner_id)", &view.OwnerName},
	})
}
