package seed

import (
	"io/fs"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"areesh/server/internal/geo"
	"areesh/server/internal/model"
)

func loadListings(t *testing.T) []sampleListing {
	t.Helper()
	data, err := loadSampleData()
	require.NoError(t, err)
	return data.Listings
}

func TestListingsCoverEveryPropertyType(t *testing.T) {
	t.Parallel()
	propertyTypes := map[model.PropertyType]bool{}
	for _, listing := range loadListings(t) {
		propertyTypes[listing.Type] = true
	}

	assert.Len(t, propertyTypes, 9)
}

func TestListingsCoverEveryGovernorate(t *testing.T) {
	t.Parallel()
	governorateCodes := map[string]bool{}
	for _, listing := range loadListings(t) {
		wilayat, exists := geo.GetWilayat(listing.Wilayat)
		require.True(t, exists, listing.Wilayat)
		governorateCodes[wilayat.Governorate.Code] = true
	}

	assert.Len(t, governorateCodes, 11)
}

func TestEveryPhotoOfAListingExists(t *testing.T) {
	t.Parallel()
	for _, listing := range loadListings(t) {
		for _, photoName := range listing.Photos {
			_, err := fs.Stat(files, "photos/"+photoName+".jpg")
			assert.NoError(t, err, listing.NameEn)
		}
	}
}

func TestAdjacentListingsHaveDifferentCovers(t *testing.T) {
	t.Parallel()
	listings := loadListings(t)
	for index, listing := range listings[1:] {
		assert.NotEqual(t, listings[index].Photos[0], listing.Photos[0], listing.NameEn)
	}
}
