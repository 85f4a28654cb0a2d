package contract_test

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"areesh/server/test/apptest"
)

var withoutRateLimits = apptest.Settings{
	"RATE_LIMIT_USER_READS_PER_MINUTE":  "0",
	"RATE_LIMIT_USER_WRITES_PER_MINUTE": "0",
	"RATE_LIMIT_USER_TICKETS_PER_HOUR":  "0",
}

// listMalformedValues returns values that every operation must refuse.
func listMalformedValues(schema *openapi3.Schema) []any {
	switch {
	case schema.Format == "date":
		return []any{"2027-02-30", "0000-01-01", "9999-12-31", "2027-05-10\x00"}
	case schema.Format == "uuid", len(schema.Enum) > 0, schema.Pattern != "", schema.Type.Is(openapi3.TypeBoolean):
		return []any{"\x00", "unknown"}
	case schema.Type.Is(openapi3.TypeInteger):
		return []any{json.Number("9223372036854775808"), -1, 1.5, "one"}
	case schema.Type.Is(openapi3.TypeNumber):
		return []any{json.Number("1e400"), -1000, "NaN"}
	default:
		return nil
	}
}

// listExtremeValues returns values that an operation may accept or refuse.
func listExtremeValues(schema *openapi3.Schema) []any {
	switch {
	case schema.Format == "date":
		return []any{"2000-01-01", "2999-12-31"}
	case schema.Format == "uuid":
		return []any{uuid.Nil, uuid.Max}
	case schema.Max != nil:
		return []any{0, int64(*schema.Max), nil}
	case schema.Type.Is(openapi3.TypeInteger):
		return []any{0, json.Number("9223372036854775807")}
	case schema.Type.Is(openapi3.TypeString) && len(schema.Enum) == 0:
		return []any{
			"", "text with \x00 inside", `%_\'"<b> & | ! :* @name ?`, strings.Repeat("ع", 2500),
			base64.RawURLEncoding.EncodeToString([]byte("{}")),
		}
	default:
		return []any{nil}
	}
}

// sendWithEachValue calls every operation with one parameter or field at a time replaced.
func sendWithEachValue(t *testing.T, listValues func(*openapi3.Schema) []any, checkStatus func(status int, description string)) {
	t.Helper()
	app := apptest.Start(t, withoutRateLimits)
	market := app.CreateMarketplace()
	for _, called := range listOperations(t) {
		client := signInAsPermittedCaller(app, market, called)
		for _, input := range called.listInputs() {
			for _, value := range listValues(input.schema) {
				call := called.buildValidRequest(market)
				input.setValue(&call, value)

				response := sendRequest(t, app, client, call)

				checkStatus(response.Status, fmt.Sprintf("%s with %s = %.40q", called.OperationID, input.name, fmt.Sprint(value)))
			}
		}
	}
}

// input is a parameter or body field. For an array, schema describes one item.
type input struct {
	name     string
	location string
	schema   *openapi3.Schema
	isArray  bool
}

func newInput(name, location string, schema *openapi3.Schema) input {
	if schema.Items != nil {
		return input{name: name, location: location, schema: schema.Items.Value, isArray: true}
	}
	return input{name: name, location: location, schema: schema}
}

func (o operation) listInputs() []input {
	var inputs []input
	for _, parameter := range o.Parameters {
		inputs = append(inputs, newInput(parameter.Value.Name, parameter.Value.In, parameter.Value.Schema.Value))
	}
	for name, field := range o.getBodySchema().Properties {
		inputs = append(inputs, newInput(name, "body", field.Value))
	}
	return inputs
}

func (i input) setValue(call *request, value any) {
	switch {
	case i.location == openapi3.ParameterInPath:
		call.id = fmt.Sprint(value)
	case i.location == openapi3.ParameterInQuery:
		call.query.Set(i.name, fmt.Sprint(value))
	case i.isArray:
		call.body[i.name] = []any{value, value}
	default:
		call.body[i.name] = value
	}
}

func TestEachOperationRefusesMalformedValues(t *testing.T) {
	t.Parallel()

	sendWithEachValue(t, listMalformedValues, func(status int, description string) {
		assert.Equal(t, http.StatusUnprocessableEntity, status, description)
	})
}

func TestNoExtremeValueCausesServerError(t *testing.T) {
	t.Parallel()

	sendWithEachValue(t, listExtremeValues, func(status int, description string) {
		assert.Less(t, status, http.StatusInternalServerError, description)
	})
}

func TestEachOperationRefusesMalformedBody(t *testing.T) {
	t.Parallel()
	app := apptest.Start(t, withoutRateLimits)
	market := app.CreateMarketplace()
	for _, called := range listOperations(t) {
		if called.RequestBody == nil {
			continue
		}
		client, call := signInAsPermittedCaller(app, market, called), called.buildValidRequest(market)
		for _, body := range []string{"", "{", "null", "[]", "\x00\xff", strings.Repeat("[", 20_000)} {
			call.rawBody = []byte(body)

			response := sendRequest(t, app, client, call)

			assert.Equal(t, http.StatusUnprocessableEntity, response.Status, "%s with body %.20q", called.OperationID, body)
		}
	}
}
