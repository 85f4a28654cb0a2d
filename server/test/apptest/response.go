package apptest

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"areesh/server/api"
)

// Response is an HTTP response with its whole body.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	tb testing.TB
}

// Decode requires status 200 and returns the JSON body.
func Decode[Body any](response *Response) Body {
	response.tb.Helper()
	return decodeWithStatus[Body](response, http.StatusOK)
}

// RequireStatus fails the test unless the response has expectedStatus.
func (r *Response) RequireStatus(expectedStatus int) {
	r.tb.Helper()
	require.Equal(r.tb, expectedStatus, r.Status, "response body: %s", r.Body)
}

// RequireError fails the test unless the response is the expected error.
func (r *Response) RequireError(expectedStatus int, expectedCode string) api.ErrorBody {
	r.tb.Helper()
	body := decodeWithStatus[api.ErrorBody](r, expectedStatus)
	require.Equal(r.tb, expectedCode, body.Code, "response body: %s", r.Body)
	return body
}

// RequireFieldError fails the test unless the response is a 422 with expectedCode at field.
func (r *Response) RequireFieldError(field, expectedCode string) api.FieldError {
	r.tb.Helper()
	body := decodeWithStatus[api.ErrorBody](r, http.StatusUnprocessableEntity)
	require.NotNil(r.tb, body.Fields, "response body: %s", r.Body)
	for _, fieldError := range *body.Fields {
		if fieldError.Field == field && fieldError.Code == expectedCode {
			return fieldError
		}
	}
	r.tb.Fatalf("expected error %q at field %q; response body: %s", expectedCode, field, r.Body)
	return api.FieldError{}
}

func decodeWithStatus[Body any](response *Response, expectedStatus int) Body {
	response.tb.Helper()
	response.RequireStatus(expectedStatus)
	var body Body
	require.NoError(response.tb, json.Unmarshal(response.Body, &body))
	return body
}
