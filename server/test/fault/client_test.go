package fault_test

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"time"

	"areesh/server/api"
	"areesh/server/internal/model"
	"areesh/server/internal/pricing"
)

type jsonObject = map[string]any

// apiClient returns errors and does not fail the test, because requests are expected to fail during a fault.
type apiClient struct {
	origin string
	token  string
}

// responseError is an HTTP response with an error status.
type responseError struct {
	status int
	code   string
}

func (e responseError) Error() string {
	return fmt.Sprintf("response has status %d and code %q", e.status, e.code)
}

// callAPI sends body, unless it is nil, as JSON. It decodes the response into result, unless that is nil.
func (c apiClient) callAPI(ctx context.Context, method, path string, body jsonObject, result any) error {
	var encoded bytes.Buffer
	if body != nil {
		if err := json.NewEncoder(&encoded).Encode(body); err != nil {
			return err
		}
	}
	request, err := http.NewRequestWithContext(ctx, method, c.origin+api.BasePath+path, &encoded)
	if err != nil {
		return err
	}
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Authorization", "Bearer "+c.token)
	return sendRequest(request, result)
}

func (c apiClient) postWithRetries(ctx context.Context, path string, body jsonObject, result any) error {
	return retryOperation(ctx, func() error { return c.callAPI(ctx, http.MethodPost, path, body, result) })
}

func sendRequest(request *http.Request, result any) error {
	// Closing any httptest.Server closes the default transport's idle connections, so none is reused.
	request.Close = true
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	if response.StatusCode >= http.StatusBadRequest {
		var body api.ErrorBody
		_ = json.NewDecoder(response.Body).Decode(&body) // Only the API's errors have a code.
		return fmt.Errorf("%s %s: %w", request.Method, request.URL.Path, responseError{response.StatusCode, body.Code})
	}
	if result == nil {
		return nil
	}
	return json.NewDecoder(response.Body).Decode(result)
}

// retryOperation repeats operation until it succeeds or is refused with a 4xx status.
func retryOperation(ctx context.Context, operation func() error) error {
	timeout := time.After(waitTimeout)
	for {
		err := operation()
		response, hasResponse := errors.AsType[responseError](err)
		if err == nil || (hasResponse && response.status < http.StatusInternalServerError) {
			return err
		}
		select {
		case <-ctx.Done():
			return ctx.Err()
		case <-timeout:
			return fmt.Errorf("operation still fails after %s: %w", waitTimeout, err)
		case <-time.After(pollInterval):
		}
	}
}

// newStay returns two nights that start late enough for a refund under every policy.
// Stays with consecutive indexes overlap.
func newStay(index int) model.Stay {
	return model.PricingUnitNight.NewStay(model.GetMuscatDate(time.Now()).AddDays(10+index), 2)
}

func newBookingInput(property model.Property, stay model.Stay) jsonObject {
	return jsonObject{
		"propertyId":    property.ID,
		"startDate":     stay.StartDate,
		"endDate":       stay.EndDate,
		"guests":        2,
		"expectedTotal": pricing.NewPriceList(property, nil).PriceStay(stay).Total,
	}
}
