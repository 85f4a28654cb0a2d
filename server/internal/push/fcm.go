package push

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"

	"golang.org/x/oauth2"
	"golang.org/x/oauth2/jwt"
)

const (
	fcmScope = "https://www.googleapis.com/auth/firebase.messaging"
	// androidChannelID is the notification channel that the app creates.
	androidChannelID = "default"
)

// FCMConfig holds the credentials of a Firebase project.
type FCMConfig struct {
	// ServiceAccount is the content of the JSON key file.
	ServiceAccount string
	// URL is the origin of the FCM API.
	URL string
}

// FCMSender is the Sender for Android devices. It uses the FCM HTTP v1 API.
type FCMSender struct {
	client   *http.Client
	endpoint string
}

type serviceAccount struct {
	ProjectID    string `json:"project_id"`
	ClientEmail  string `json:"client_email"`
	PrivateKeyID string `json:"private_key_id"`
	PrivateKey   string `json:"private_key"`
	TokenURI     string `json:"token_uri"`
}

type fcmRequest struct {
	Message fcmMessage `json:"message"`
}

type fcmMessage struct {
	Token   string            `json:"token"`
	Data    map[string]string `json:"data"`
	Android map[string]string `json:"android"`
}

// NewFCMSender validates config and returns its FCMSender. It does not connect.
func NewFCMSender(config FCMConfig) (*FCMSender, error) {
	var account serviceAccount
	if err := json.Unmarshal([]byte(config.ServiceAccount), &account); err != nil {
		return nil, fmt.Errorf("parse FCM service account: %w", err)
	}
	if account.ProjectID == "" || account.ClientEmail == "" || account.PrivateKey == "" || account.TokenURI == "" {
		return nil, errors.New("FCM service account needs project_id, client_email, private_key and token_uri")
	}
	credentials := jwt.Config{
		Email:        account.ClientEmail,
		PrivateKeyID: account.PrivateKeyID,
		PrivateKey:   []byte(account.PrivateKey),
		TokenURL:     account.TokenURI,
		Scopes:       []string{fcmScope},
	}
	// oauth2 takes the HTTP client for access token requests from this context.
	clientContext := context.WithValue(context.Background(), oauth2.HTTPClient, &http.Client{Timeout: requestTimeout})
	return &FCMSender{
		client:   credentials.Client(clientContext),
		endpoint: fmt.Sprintf("%s/v1/projects/%s/messages:send", config.URL, account.ProjectID),
	}, nil
}

// Send implements Sender.
func (s *FCMSender) Send(ctx context.Context, message Message) error {
	body, err := encodeFCMRequest(message)
	if err != nil {
		return fmt.Errorf("encode FCM request: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, s.endpoint, bytes.NewReader(body))
	if err != nil {
		return fmt.Errorf("build FCM request: %w", err)
	}
	request.Header.Set("Content-Type", "application/json")
	response, err := s.client.Do(request)
	if err != nil {
		return fmt.Errorf("post to FCM: %w", err)
	}
	defer response.Body.Close()
	return checkFCMStatus(response.StatusCode)
}

// encodeFCMRequest builds a data-only message. expo-notifications displays it, and passes the
// "body" key to the app as the notification's data.
func encodeFCMRequest(message Message) ([]byte, error) {
	data, err := json.Marshal(message.Data)
	if err != nil {
		return nil, err
	}
	return json.Marshal(fcmRequest{Message: fcmMessage{
		Token: message.Token,
		Data: map[string]string{
			"channelId": androidChannelID,
			"title":     message.Title,
			"message":   message.Body,
			"body":      string(data),
			"tag":       message.CollapseKey,
		},
		// Android delays a data-only message of normal priority while the device is in Doze mode.
		Android: map[string]string{"priority": "HIGH"},
	}})
}

func checkFCMStatus(status int) error {
	if status == http.StatusOK {
		return nil
	}
	err := fmt.Errorf("FCM returned status %d", status)
	switch status {
	case http.StatusNotFound:
		return fmt.Errorf("%w: %w", ErrTokenUnregistered, err)
	case http.StatusBadRequest:
		return fmt.Errorf("%w: %w", ErrRejected, err)
	default:
		return err
	}
}
