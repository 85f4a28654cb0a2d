package config

// Providers holds the settings of the external services, which only the
// production entry point connects to.
type Providers struct {
	Payment  Payment
	Delivery Delivery
	Media    Media
}

// Payment holds the card processor's settings.
type Payment struct {
	ProcessorURL  string `env:"PAYMENT_PROCESSOR_URL,notEmpty"`
	APIKey        string `env:"PAYMENT_PROCESSOR_API_KEY,notEmpty"`
	WebhookSecret string `env:"PAYMENT_WEBHOOK_SECRET,notEmpty"`
}

// LoadProviders reads the external services' settings in environment.
func LoadProviders(environment map[string]string) (Providers, error) {
	return parse[Providers](environment)
}
