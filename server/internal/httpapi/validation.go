package httpapi

import (
	"errors"
	"fmt"
	"net/http"
	"slices"
	"strconv"
	"strings"
	"unicode/utf8"

	"cloud.google.com/go/civil"
	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"areesh/server/api"
	"areesh/server/internal/apperror"
	"areesh/server/internal/money"
)

// Date arithmetic near year 0 or 9999 gives dates that PostgreSQL or JSON refuse.
const (
	minYear = 2000
	maxYear = 2999
)

var validationOptions = &openapi3filter.Options{
	MultiError: true,
	// Handlers bind the validated value. A second decoding would ignore the case of field names.
	KeepValidatedValue: true,
	SchemaValidationOptions: []openapi3.SchemaValidationOption{
		openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
			"date": openapi3.NewCallbackValidator(validateDate),
			"uuid": openapi3.NewCallbackValidator(uuid.Validate),
		}),
	},
}

// validateRequest checks parameters and body against the contract. It does not
// call openapi3filter.ValidateRequest, which buffers every body, uploads included.
func validateRequest(c *gin.Context, operation operation) error {
	ctx := c.Request.Context()
	input := &openapi3filter.RequestValidationInput{
		Request:     c.Request,
		PathParams:  map[string]string{},
		QueryParams: api.GetQuery(c),
		Options:     validationOptions,
	}
	for _, parameter := range c.Params {
		input.PathParams[parameter.Key] = parameter.Value
	}

	var fields apperror.Fields
	for _, parameter := range operation.Parameters {
		name := parameter.Value.Name
		if parameter.Value.In == openapi3.ParameterInQuery && !parameter.Value.Required && !input.QueryParams.Has(name) {
			continue
		}
		if slices.ContainsFunc(input.QueryParams[name], isMalformedText) {
			fields.Add(name, apperror.ErrInvalidValue)
		} else if err := openapi3filter.ValidateParameter(ctx, input, parameter.Value); err != nil {
			fields.Add(name, classifyViolation(err))
		}
	}
	if len(fields) > 0 || operation.RequestBody == nil || operation.isUpload {
		return fields.Err()
	}
	if err := openapi3filter.ValidateRequestBody(ctx, input, operation.RequestBody.Value); err != nil {
		return convertBodyError(err)
	}
	return nil
}

// convertBodyError drops the validator's text, which quotes values such as phone numbers.
func convertBodyError(err error) error {
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return sizeError
	}
	var fields apperror.Fields
	violations, _ := errors.AsType[openapi3.MultiError](err)
	for _, violation := range violations {
		schemaError, ok := errors.AsType[*openapi3.SchemaError](violation)
		if !ok || len(schemaError.JSONPointer()) == 0 {
			continue
		}
		// Each invalid item of an array is a violation, but the field is reported once.
		if field := schemaError.JSONPointer()[0]; !fields.Contains(field) {
			fields.Add(field, classifyViolation(schemaError))
		}
	}
	if len(fields) == 0 {
		return apperror.ErrInvalidInput.WithDetail("body is not a JSON object")
	}
	return fields.Err()
}

func classifyViolation(err error) *apperror.Error {
	if errors.Is(err, openapi3filter.ErrInvalidRequired) {
		return apperror.ErrRequired
	}
	schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return apperror.ErrInvalidValue
	}
	switch schema := schemaError.Schema; schemaError.SchemaField {
	case "required":
		return apperror.ErrRequired
	case "maxLength":
		return apperror.ErrTooLong.WithParams(apperror.Params{"Count": strconv.FormatUint(*schema.MaxLength, 10)})
	case "minimum":
		return apperror.ErrBelowMinimum.WithParams(apperror.Params{"Limit": formatLimit(schema, *schema.Min)})
	case "maximum":
		return apperror.ErrAboveMaximum.WithParams(apperror.Params{"Limit": formatLimit(schema, *schema.Max)})
	default:
		return apperror.ErrInvalidValue
	}
}

// formatLimit shows an amount in rials, as users type it. Only amounts are int64 in the contract.
func formatLimit(schema *openapi3.Schema, limit float64) string {
	if schema.Format == "int64" {
		return money.Format(int64(limit))
	}
	return strconv.FormatFloat(limit, 'f', -1, 64)
}

// isMalformedText reports whether PostgreSQL would refuse text.
func isMalformedText(text string) bool {
	return !utf8.ValidString(text) || strings.ContainsRune(text, 0)
}

func validateDate(text string) error {
	date, err := civil.ParseDate(text)
	if err != nil {
		return err
	}
	if date.Year < minYear || date.Year > maxYear {
		return fmt.Errorf("year %d is outside %d to %d", date.Year, minYear, maxYear)
	}
	return nil
}
