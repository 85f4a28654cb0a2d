package model

import (
	"time"

	"cloud.google.com/go/civil"
)

// Date is a calendar date without a time zone. Its JSON form is "2027-04-16".
type Date = civil.Date

// Muscat is the zone of every stay date and deadline. Oman has no daylight
// saving time, so a fixed offset is exact and needs no zone database.
var Muscat = time.FixedZone("Asia/Muscat", 4*60*60)

// GetMuscatDate returns the date in Oman at instant.
func GetMuscatDate(instant time.Time) Date {
	return civil.DateOf(instant.In(Muscat))
}
