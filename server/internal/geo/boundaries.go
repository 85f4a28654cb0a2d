package geo

import (
	"cmp"
	_ "embed"
	"slices"

	"github.com/paulmach/orb"
	orbgeo "github.com/paulmach/orb/geo"
	"github.com/paulmach/orb/geojson"
	"github.com/paulmach/orb/planar"
)

var (
	//go:embed data/outline.geojson
	outlineGeoJSON []byte
	//go:embed data/wilayats.geojson
	wilayatsGeoJSON []byte

	outline           = must(geojson.UnmarshalFeatureCollection(outlineGeoJSON))
	wilayatBoundaries = must(geojson.UnmarshalFeatureCollection(wilayatsGeoJSON))
)

// IsInsideOman reports whether a position is on Omani land or territorial waters.
func IsInsideOman(lat, lng float64) bool {
	return findBoundaryCode(outline, orb.Point{lng, lat}) != ""
}

// RankWilayats returns every wilayat: first the one whose boundary contains the
// position, then the others by the distance to their seat.
func RankWilayats(lat, lng float64) []Wilayat {
	point := orb.Point{lng, lat}
	containingCode := findBoundaryCode(wilayatBoundaries, point)
	getDistance := func(wilayat Wilayat) float64 {
		if wilayat.Code == containingCode {
			return -1
		}
		return orbgeo.Distance(point, wilayat.Seat)
	}
	return slices.SortedFunc(slices.Values(Wilayats), func(first, second Wilayat) int {
		return cmp.Compare(getDistance(first), getDistance(second))
	})
}

// findBoundaryCode returns the "code" property of the feature that contains
// point, or "" if none does.
func findBoundaryCode(boundaries *geojson.FeatureCollection, point orb.Point) string {
	for _, feature := range boundaries.Features {
		if containsPoint(feature.Geometry, point) {
			return feature.Properties.MustString("code")
		}
	}
	return ""
}

func containsPoint(geometry orb.Geometry, point orb.Point) bool {
	switch shape := geometry.(type) {
	case orb.Polygon:
		return planar.PolygonContains(shape, point)
	case orb.MultiPolygon:
		return planar.MultiPolygonContains(shape, point)
	default:
		return false
	}
}
