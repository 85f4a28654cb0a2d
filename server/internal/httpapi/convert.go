package httpapi

import (
	"cmp"

	"areesh/server/internal/database"
)

const defaultPageSize = 20

func toPageRequest(limit *int, cursor *string) database.PageRequest {
	return database.PageRequest{Limit: cmp.Or(dereference(limit), defaultPageSize), Cursor: dereference(cursor)}
}

// mapSlice never returns nil, which would be encoded as null instead of [].
func mapSlice[From, To any](items []From, convert func(From) To) []To {
	results := make([]To, len(items))
	for index, item := range items {
		results[index] = convert(item)
	}
	return results
}

// convertEnums converts between the API's and the model's type of an enumeration.
func convertEnums[To, From ~string](values []From) []To {
	return mapSlice(values, func(value From) To { return To(value) })
}

// dereference returns the value of an optional field, or the zero value if it is absent.
func dereference[Value any](pointer *Value) Value {
	if pointer == nil {
		var zero Value
		return zero
	}
	return *pointer
}

// omitZero returns an optional field that is absent if value is the zero value.
func omitZero[Value comparable](value Value) *Value {
	var zero Value
	if value == zero {
		return nil
	}
	return &value
}
