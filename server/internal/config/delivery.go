package config

// Delivery holds the settings of the SMS, push and mail providers. Each field
// converts to the configuration type of its client, which documents it.
type Delivery struct {
	SMS  SMS
	APNs APNs
	FCM  FCM
	SMTP SMTP
}

// SMS describes the HTTP request that sends a text message.
type SMS struct {
	URL            string `env:"SMS_URL,notEmpty"`
	Authorization  string `env:"SMS_AUTHORIZATION"`
	ContentType    string `env:"SMS_CONTENT_TYPE" envDefault:"application/json"`
	BodyTemplate   string `env:"SMS_BODY_TEMPLATE,notEmpty"`
	SuccessPattern string `env:"SMS_SUCCESS_PATTERN"`
}

// APNs holds Apple's push credentials. Push to iOS is off without PrivateKey.
type APNs struct {
	PrivateKey string `env:"APNS_KEY_FILE,file"`
	KeyID      string `env:"APNS_KEY_ID"`
	TeamID     string `env:"APNS_TEAM_ID"`
	Topic      string `env:"APNS_TOPIC" envDefault:"om.areesh.app"`
	URL        string `env:"APNS_URL" envDefault:"https://api.push.apple.com"`
}

// FCM holds Google's push credentials. Push to Android is off without ServiceAccount.
type FCM struct {
	ServiceAccount string `env:"FCM_SERVICE_ACCOUNT_FILE,file"`
	URL            string `env:"FCM_URL" envDefault:"https://fcm.googleapis.com"`
}

// SMTP holds the mail server's settings.
type SMTP struct {
	Host       string `env:"SMTP_HOST,notEmpty"`
	Port       int    `env:"SMTP_PORT" envDefault:"587"`
	Encryption string `env:"SMTP_ENCRYPTION" envDefault:"starttls"`
	Username   string `env:"SMTP_USERNAME"`
	Password   string `env:"SMTP_PASSWORD"`
	From       string `env:"SMTP_FROM,notEmpty"`
}
