package i18n

import (
	"errors"

	"areesh/server/internal/apperror"
	"areesh/server/internal/model"
)

// ErrorBody is the error format of the HTTP API and of socket acknowledgements.
type ErrorBody struct {
	Code    string           `json:"code"`
	Message string           `json:"message"`
	Fields  []FieldErrorBody `json:"fields,omitempty"`
}

// FieldErrorBody is the error of one form field in an ErrorBody.
type FieldErrorBody struct {
	Field   string `json:"field"`
	Code    string `json:"code"`
	Message string `json:"message"`
}

// TranslateError returns the client's view of err in locale.
func TranslateError(locale model.Locale, err *apperror.Error) ErrorBody {
	body := ErrorBody{Code: err.Code, Message: translateErrorMessage(locale, err)}
	for _, field := range err.Fields {
		body.Fields = append(body.Fields, FieldErrorBody{
			Field:   field.Field,
			Code:    field.Cause.Code,
			Message: translateErrorMessage(locale, field.Cause),
		})
	}
	// A client that shows only the top-level message should still name the cause.
	if errors.Is(err, apperror.ErrInvalidInput) && len(body.Fields) == 1 {
		body.Message = body.Fields[0].Message
	}
	return body
}

func translateErrorMessage(locale model.Locale, err *apperror.Error) string {
	return Translate(locale, "error."+err.Code, err.Params)
}
