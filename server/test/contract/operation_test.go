// Package contract_test checks the rules that hold for every operation in openapi.yaml.
package contract_test

import (
	"bytes"
	"encoding/json"
	"fmt"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"areesh/server/api"
	"areesh/server/test/apptest"
)

type operation struct {
	*openapi3.Operation

	method string
	path   string
}

// request is a call of an operation that a test can modify before it sends it.
type request struct {
	operation operation
	id        string
	query     url.Values
	body      apptest.JSON
	// rawBody, if it is set, replaces body.
	rawBody []byte
}

func listOperations(t *testing.T) []operation {
	t.Helper()
	contract, err := api.LoadContract()
	require.NoError(t, err)
	var operations []operation
	for path, pathItem := range contract.Paths.Map() {
		for method, declared := range pathItem.Operations() {
			operations = append(operations, operation{Operation: declared, method: method, path: path})
		}
	}
	slices.SortFunc(operations, func(a, b operation) int { return strings.Compare(a.OperationID, b.OperationID) })
	return operations
}

func (o operation) isForStaff() bool {
	return strings.HasPrefix(o.path, "/staff/")
}

// getBodySchema returns an empty schema if the operation takes no JSON body.
func (o operation) getBodySchema() *openapi3.Schema {
	if o.RequestBody == nil || o.RequestBody.Value.Content.Get("application/json") == nil {
		return openapi3.NewSchema()
	}
	return o.RequestBody.Value.Content.Get("application/json").Schema.Value
}

// getResourceID returns the id in market that fits the operation's path.
func (o operation) getResourceID(market apptest.Marketplace) uuid.UUID {
	collectionPath, _, _ := strings.Cut(o.path, "/{id}")
	return map[string]uuid.UUID{
		"availability-alerts": market.AlertID,
		"bookings":            market.Booking.ID,
		"conversations":       market.ConversationID,
		"external-bookings":   market.ExternalBookingID,
		"favourites":          market.Property.ID,
		"notifications":       market.NotificationID,
		"passkeys":            market.PasskeyID,
		"payouts":             market.PayoutID,
		"properties":          market.Property.ID,
		"reviews":             market.ReviewID,
		"seasonal-rates":      market.SeasonalRateID,
		"tickets":             market.TicketID,
	}[collectionPath[strings.LastIndex(collectionPath, "/")+1:]]
}

// buildValidRequest fills in the required parameters and fields.
func (o operation) buildValidRequest(market apptest.Marketplace) request {
	result := request{operation: o, id: o.getResourceID(market).String(), query: url.Values{}, body: apptest.JSON{}}
	for _, reference := range o.Parameters {
		if parameter := reference.Value; parameter.In == openapi3.ParameterInQuery && parameter.Required {
			result.query.Set(parameter.Name, fmt.Sprint(getValidValue(market, parameter.Name, parameter.Schema.Value)))
		}
	}
	schema := o.getBodySchema()
	for _, name := range schema.Required {
		result.body[name] = getValidValue(market, name, schema.Properties[name].Value)
	}
	return result
}

func getValidValue(market apptest.Marketplace, name string, schema *openapi3.Schema) any {
	valuesByName := apptest.JSON{
		"propertyId": market.Property.ID, "ids": market.Property.ID,
		"startDate": "2027-05-10", "endDate": "2027-05-11", "fromDate": "2027-06-10", "toDate": "2027-06-11",
		"expectedTotal": 42_000, "lat": 23.68, "lng": 57.89, "phone": "92123456", "iban": apptest.IBAN,
	}
	switch value, isNamed := valuesByName[name]; {
	case isNamed:
		return value
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Format == "uuid":
		return uuid.New()
	case schema.Type.Is(openapi3.TypeString):
		return "Valid sample text"
	case schema.Type.Is(openapi3.TypeBoolean):
		return true
	case schema.Type.Is(openapi3.TypeObject):
		return apptest.JSON{}
	default:
		return 1
	}
}

func sendRequest(t *testing.T, app *apptest.App, client *apptest.Client, call request) *apptest.Response {
	t.Helper()
	body := call.rawBody
	if body == nil && call.operation.RequestBody != nil {
		var err error
		body, err = json.Marshal(call.body)
		require.NoError(t, err)
	}
	path := strings.Replace(call.operation.path, "{id}", url.PathEscape(call.id), 1)
	target := app.URL + api.BasePath + path + "?" + call.query.Encode()
	return client.Send(client.NewRequest(call.operation.method, target, bytes.NewReader(body)))
}

// signInAsPermittedCaller returns a new session, because some operations end theirs.
func signInAsPermittedCaller(app *apptest.App, market apptest.Marketplace, called operation) *apptest.Client {
	switch {
	case called.isForStaff():
		return app.SignInAsStaff()
	case strings.HasPrefix(called.path, "/owner/"), called.OperationID == "approveBooking", called.OperationID == "declineBooking":
		return app.SignIn(market.Owner.User)
	case called.OperationID == "deleteMe":
		return app.SignInAsNewUser()
	default:
		return app.SignIn(market.Guest.User)
	}
}
