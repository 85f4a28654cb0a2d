package seed

import (
	"embed"
	"errors"
	"fmt"
	"time"

	"go.yaml.in/yaml/v3"

	"areesh/server/internal/model"
	"areesh/server/internal/review"
)

//go:embed *.yaml photos
var files embed.FS

// sampleData is the content of the YAML files.
type sampleData struct {
	Users struct {
		Owners []sampleUser
		Guests []sampleUser
	}
	Listings []sampleListing
	Reviews  struct {
		ByType  map[model.PropertyType][]review.Input `yaml:"byType"`
		General []review.Input
	}
	Activity struct {
		Bookings      []sampleBooking
		Favourites    []string
		Conversations []sampleConversation
	}
}

type sampleUser struct {
	DisplayName string `yaml:"displayName"`
	Phone       string
	Locale      model.Locale
}

type sampleListing struct {
	NameEn             string `yaml:"nameEn"`
	NameAr             string `yaml:"nameAr"`
	Type               model.PropertyType
	OwnerIndex         int `yaml:"ownerIndex"`
	Description        string
	DescriptionEn      string `yaml:"descriptionEn"`
	Wilayat            string
	Lat                float64
	Lng                float64
	Capacity           int
	BedroomCount       *int               `yaml:"bedroomCount"`
	BathroomCount      *int               `yaml:"bathroomCount"`
	PriceWeekday       *int64             `yaml:"priceWeekday"`
	PriceWeekend       *int64             `yaml:"priceWeekend"`
	DayUsePriceWeekday *int64             `yaml:"dayUsePriceWeekday"`
	DayUsePriceWeekend *int64             `yaml:"dayUsePriceWeekend"`
	ThursdayIsWeekend  bool               `yaml:"thursdayIsWeekend"`
	FamiliesOnly       bool               `yaml:"familiesOnly"`
	PartiesAllowed     bool               `yaml:"partiesAllowed"`
	HouseRules         string             `yaml:"houseRules"`
	SecurityDeposit    int64              `yaml:"securityDeposit"`
	LicenceNumber      string             `yaml:"licenceNumber"`
	BookingMode        model.BookingMode  `yaml:"bookingMode"`
	CancelPolicy       model.CancelPolicy `yaml:"cancelPolicy"`
	Amenities          []string
	Photos             []string
}

type sampleBooking struct {
	// Status is the status that the booking has when the replay ends.
	Status     model.BookingStatus
	Listing    string
	GuestIndex int `yaml:"guestIndex"`
	Age        time.Duration
	StartDay   int `yaml:"startDay"`
	NightCount int `yaml:"nightCount"`
	GuestCount int `yaml:"guestCount"`
	Note       string
	Review     *review.Input
}

type sampleConversation struct {
	Listing    string
	GuestIndex int `yaml:"guestIndex"`
	Age        time.Duration
	Messages   []string
}

func loadSampleData() (sampleData, error) {
	var data sampleData
	err := errors.Join(
		decodeFile("users.yaml", &data.Users),
		decodeFile("listings.yaml", &data.Listings),
		decodeFile("reviews.yaml", &data.Reviews),
		decodeFile("activity.yaml", &data.Activity),
	)
	return data, err
}

func decodeFile(fileName string, target any) error {
	content, err := files.ReadFile(fileName)
	if err != nil {
		return err
	}
	if err := yaml.Unmarshal(content, target); err != nil {
		return fmt.Errorf("decode %s: %w", fileName, err)
	}
	return nil
}
