package geo_test

import (
	"bytes"
	"encoding/csv"
	"os"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"areesh/server/internal/geo"
)

type testPin struct {
	name            string
	lat, lng        float64
	expectedWilayat string
}

func readTestPins(t *testing.T) []testPin {
	t.Helper()
	content, err := os.ReadFile("testdata/pins.csv")
	require.NoError(t, err)
	rows, err := csv.NewReader(bytes.NewReader(content)).ReadAll()
	require.NoError(t, err)

	var pins []testPin
	for _, row := range rows[1:] {
		lat, err := strconv.ParseFloat(row[1], 64)
		require.NoError(t, err)
		lng, err := strconv.ParseFloat(row[2], 64)
		require.NoError(t, err)
		pins = append(pins, testPin{name: row[0], lat: lat, lng: lng, expectedWilayat: row[4]})
	}
	return pins
}

func TestOmanHas63WilayatsIn11Governorates(t *testing.T) {
	t.Parallel()
	assert.Len(t, geo.Wilayats, 63)
	assert.Len(t, geo.Governorates, 11)
}

func TestEveryTestPinIsOnTheCorrectSideOfTheBorder(t *testing.T) {
	t.Parallel()
	for _, pin := range readTestPins(t) {
		assert.Equal(t, pin.expectedWilayat != "", geo.IsInsideOman(pin.lat, pin.lng), pin.name)
	}
}

func TestEverySeatIsInItsOwnWilayat(t *testing.T) {
	t.Parallel()
	for _, wilayat := range geo.Wilayats {
		assert.Equal(t, wilayat.Code, geo.RankWilayats(wilayat.Seat.Lat(), wilayat.Seat.Lon())[0].Code)
	}
}

func TestTheExpectedWilayatOfEveryTestPinRanksInTheFirstFive(t *testing.T) {
	t.Parallel()
	for _, pin := range readTestPins(t) {
		if expected, isInOman := geo.GetWilayat(pin.expectedWilayat); isInOman {
			assert.Contains(t, geo.RankWilayats(pin.lat, pin.lng)[:5], expected, pin.name)
		}
	}
}
