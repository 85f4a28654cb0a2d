package api

import "cloud.google.com/go/civil"

// QueryDate is a date in a query string. Without a Bind method, the generated
// code would read each field of civil.Date from its own parameter.
type QueryDate struct {
	civil.Date
}

// Bind implements runtime.Binder.
func (d *QueryDate) Bind(value string) error {
	return d.UnmarshalText([]byte(value))
}
