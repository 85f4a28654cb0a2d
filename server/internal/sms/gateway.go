package sms

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"html"
	"io"
	"mime"
	"net/http"
	"net/url"
	"regexp"
	"strings"
	"text/template"
	"time"
)

const (
	requestTimeout   = 10 * time.Second
	maxResponseBytes = 64 << 10
)

var escapersByMediaType = map[string]func(string) string{
	"application/json":                  escapeJSON,
	"application/x-www-form-urlencoded": url.QueryEscape,
	"application/xml":                   html.EscapeString,
	"text/xml":                          html.EscapeString,
}

// GatewayConfig describes the HTTP API of an SMS provider.
type GatewayConfig struct {
	URL string
	// Authorization is the value of the Authorization header, if the provider needs one.
	Authorization string
	ContentType   string
	// BodyTemplate is a text/template with the fields Phone (+96892123456), PhoneDigits
	// (96892123456) and Text. The values are already escaped for ContentType.
	BodyTemplate string
	// SuccessPattern is a regular expression that the response body must match, because many
	// providers report a refusal with status 200.
	SuccessPattern string
}

// Gateway is a Sender that posts each message to an HTTP API.
type Gateway struct {
	config         GatewayConfig
	escape         func(string) string
	bodyTemplate   *template.Template
	successPattern *regexp.Regexp
	client         *http.Client
}

type templateFields struct {
	Phone       string
	PhoneDigits string
	Text        string
}

// NewGateway validates config and returns its Gateway.
func NewGateway(config GatewayConfig) (*Gateway, error) {
	mediaType, _, err := mime.ParseMediaType(config.ContentType)
	escape, isSupported := escapersByMediaType[mediaType]
	if err != nil || !isSupported {
		return nil, fmt.Errorf("SMS content type %q is not JSON, XML or a URL-encoded form", config.ContentType)
	}
	bodyTemplate, err := template.New("body").Parse(config.BodyTemplate)
	if err != nil {
		return nil, fmt.Errorf("parse SMS body template: %w", err)
	}
	// Parse accepts unknown field names; only Execute reports them.
	if err := bodyTemplate.Execute(io.Discard, templateFields{}); err != nil {
		return nil, fmt.Errorf("validate SMS body template: %w", err)
	}
	successPattern, err := regexp.Compile(config.SuccessPattern)
	if err != nil {
		return nil, fmt.Errorf("compile SMS success pattern: %w", err)
	}
	return &Gateway{
		config:         config,
		escape:         escape,
		bodyTemplate:   bodyTemplate,
		successPattern: successPattern,
		client:         &http.Client{Timeout: requestTimeout},
	}, nil
}

// Send posts message to the provider. Its errors omit the URL and the response body, which can
// contain an API key, the phone number or a sign-in code.
func (g *Gateway) Send(ctx context.Context, message Message) error {
	request, err := g.buildRequest(ctx, message)
	if err != nil {
		return err
	}
	response, err := g.client.Do(request)
	if err != nil {
		return fmt.Errorf("post to SMS gateway: %w", removeURL(err))
	}
	defer response.Body.Close()

	if response.StatusCode >= http.StatusMultipleChoices {
		return fmt.Errorf("SMS gateway returned status %d", response.StatusCode)
	}
	body, err := io.ReadAll(io.LimitReader(response.Body, maxResponseBytes))
	if err != nil {
		return fmt.Errorf("read SMS gateway response: %w", err)
	}
	if !g.successPattern.Match(body) {
		return fmt.Errorf("SMS gateway response does not match success pattern %q", g.successPattern)
	}
	return nil
}

func (g *Gateway) buildRequest(ctx context.Context, message Message) (*http.Request, error) {
	var body bytes.Buffer
	err := g.bodyTemplate.Execute(&body, templateFields{
		Phone:       g.escape(message.Phone),
		PhoneDigits: g.escape(strings.TrimPrefix(message.Phone, "+")),
		Text:        g.escape(message.Text),
	})
	if err != nil {
		return nil, fmt.Errorf("execute SMS body template: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, g.config.URL, &body)
	if err != nil {
		return nil, fmt.Errorf("build SMS gateway request: %w", removeURL(err))
	}
	request.Header.Set("Content-Type", g.config.ContentType)
	if g.config.Authorization != "" {
		request.Header.Set("Authorization", g.config.Authorization)
	}
	return request, nil
}

// escapeJSON returns value as the content of a JSON string, without the enclosing quotes.
func escapeJSON(value string) string {
	quoted, _ := json.Marshal(value) // Encoding a string cannot fail.
	return string(quoted[1 : len(quoted)-1])
}

func removeURL(err error) error {
	if urlErr, isURLError := errors.AsType[*url.Error](err); isURLError {
		return urlErr.Err
	}
	return err
}
