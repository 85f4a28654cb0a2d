package apptest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"sync"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"areesh/server/api"
	"areesh/server/internal/model"
)

// JSON is a request body.
type JSON = map[string]any

// Client calls the API, and fails the test if a response breaks the contract.
// Paths are relative to /v1. It is safe for concurrent use.
type Client struct {
	Token  string
	Locale model.Locale
	// User is the zero value for an anonymous or staff client.
	User model.User

	app *App
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response {
	return c.Request(http.MethodGet, path, nil)
}

// Post sends a POST request. body may be nil.
func (c *Client) Post(path string, body any) *Response {
	return c.Request(http.MethodPost, path, body)
}

// Put sends a PUT request. body may be nil.
func (c *Client) Put(path string, body any) *Response {
	return c.Request(http.MethodPut, path, body)
}

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) *Response {
	return c.Request(http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response {
	return c.Request(http.MethodDelete, path, nil)
}

// GetURL sends a GET request to an absolute URL, such as a page outside /v1.
func (c *Client) GetURL(url string) *Response {
	return c.Send(c.NewRequest(http.MethodGet, url, nil))
}

// Request sends body, unless it is nil, as JSON.
func (c *Client) Request(method, path string, body any) *Response {
	var encoded bytes.Buffer
	if body != nil {
		require.NoError(c.app.tb, json.NewEncoder(&encoded).Encode(body))
	}
	return c.Send(c.NewRequest(method, c.app.URL+api.BasePath+path, &encoded))
}

// NewRequest returns a request with the client's headers, for a test to adjust and Send.
func (c *Client) NewRequest(method, url string, body io.Reader) *http.Request {
	request, err := http.NewRequestWithContext(c.app.tb.Context(), method, url, body)
	require.NoError(c.app.tb, err)
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Accept-Language", string(c.Locale))
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	return request
}

// Send sends request and reads the whole response.
func (c *Client) Send(request *http.Request) *Response {
	tb := c.app.tb
	httpResponse, err := c.app.httpClient.Do(request)
	require.NoError(tb, err)
	defer httpResponse.Body.Close()
	body, err := io.ReadAll(httpResponse.Body)
	require.NoError(tb, err)

	response := &Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: body, tb: tb}
	assert.NoError(tb, validateResponse(request, response), "response to %s %s", request.Method, request.URL.Path)
	return response
}

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	contract, err := api.LoadContract()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(contract)
})

func validateResponse(request *http.Request, response *Response) error {
	router, err := loadContractRouter()
	if err != nil {
		return err
	}
	// Pages, photos and /dev routes are outside the contract.
	route, _, _ := router.FindRoute(request)
	if route == nil {
		return nil
	}
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
	})
}
