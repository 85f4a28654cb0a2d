// Package config reads the server's settings from environment variables.
// server/.env.example describes each variable.
package config

import (
	"cmp"
	"encoding/hex"
	"errors"
	"fmt"
	"log/slog"
	"net/url"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
)

// Config holds the settings that apply to every entry point.
type Config struct {
	Database Database

	RedisURL string `env:"REDIS_URL,notEmpty"`
	// RedisPrefix starts every Redis key, channel and queue name.
	RedisPrefix string `env:"REDIS_PREFIX" envDefault:"areesh"`

	HTTPAddress string `env:"HTTP_ADDRESS" envDefault:"127.0.0.1:8080"`
	// PublicURL is the origin in photo, payment and share links, without a trailing slash.
	PublicURL      string   `env:"PUBLIC_URL,notEmpty"`
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
	// PasskeyDomain is the WebAuthn relying party id. It defaults to the host of PublicURL.
	PasskeyDomain string `env:"PASSKEY_DOMAIN"`

	// SigningKey signs session tokens and hashes sign-in codes.
	SigningKey Key `env:"SIGNING_KEY,notEmpty"`
	// EncryptionKey encrypts bank details.
	EncryptionKey Key `env:"ENCRYPTION_KEY,notEmpty"`

	SupportEmail string     `env:"SUPPORT_EMAIL,notEmpty"`
	LogLevel     slog.Level `env:"LOG_LEVEL" envDefault:"info"`

	HoldDuration         time.Duration `env:"HOLD_DURATION" envDefault:"15m"`
	ApprovalHoldDuration time.Duration `env:"APPROVAL_HOLD_DURATION" envDefault:"15m"`

	Apps       Apps
	RateLimits RateLimits `envPrefix:"RATE_LIMIT_"`
}

// Database holds the PostgreSQL settings.
type Database struct {
	URL      string `env:"DATABASE_URL,notEmpty"`
	PoolSize int    `env:"DATABASE_POOL_SIZE" envDefault:"16"`
}

// Apps identifies the phone apps, for app links and passkeys.
type Apps struct {
	URLScheme string `env:"APP_URL_SCHEME" envDefault:"areesh"`
	// Each of IOSAppIDs is a team id and a bundle identifier, joined by a dot.
	IOSAppIDs               []string      `env:"IOS_APP_IDS"`
	AndroidPackage          string        `env:"ANDROID_PACKAGE" envDefault:"om.areesh.app"`
	AndroidCertFingerprints []Fingerprint `env:"ANDROID_CERT_FINGERPRINTS"`
	AppStoreURL             string        `env:"APP_STORE_URL"`
	PlayStoreURL            string        `env:"PLAY_STORE_URL"`
}

// RateLimits holds the request limits. Zero turns a limit off.
type RateLimits struct {
	// A mobile carrier puts many phones behind one address, so address limits are high.
	AddressRequestsPerMinute int `env:"ADDRESS_REQUESTS_PER_MINUTE" envDefault:"3000"`
	AddressCodesPerHour      int `env:"ADDRESS_CODES_PER_HOUR" envDefault:"60"`
	UserReadsPerMinute       int `env:"USER_READS_PER_MINUTE" envDefault:"600"`
	UserWritesPerMinute      int `env:"USER_WRITES_PER_MINUTE" envDefault:"120"`
	UserUploadsPerHour       int `env:"USER_UPLOADS_PER_HOUR" envDefault:"200"`
	UserTicketsPerHour       int `env:"USER_TICKETS_PER_HOUR" envDefault:"10"`
	UserMessagesPerMinute    int `env:"USER_MESSAGES_PER_MINUTE" envDefault:"120"`
}

// Load reads and validates the settings in environment.
func Load(environment map[string]string) (Config, error) {
	config, err := parse[Config](environment)
	if err != nil {
		return Config{}, err
	}
	config.PublicURL = strings.TrimRight(config.PublicURL, "/")
	origin, err := url.Parse(config.PublicURL)
	if err != nil || origin.Host == "" || origin.Path != "" || (origin.Scheme != "http" && origin.Scheme != "https") {
		return Config{}, fmt.Errorf("PUBLIC_URL %q is not an http or https origin", config.PublicURL)
	}
	config.PasskeyDomain = cmp.Or(config.PasskeyDomain, origin.Hostname())
	if config.HoldDuration <= 0 || config.ApprovalHoldDuration <= 0 {
		return Config{}, errors.New("HOLD_DURATION and APPROVAL_HOLD_DURATION must be positive")
	}
	if config.Database.PoolSize < 1 {
		return Config{}, fmt.Errorf("DATABASE_POOL_SIZE %d is less than 1", config.Database.PoolSize)
	}
	return config, nil
}

// LoadDatabase reads only the PostgreSQL settings, for commands that need no others.
func LoadDatabase(environment map[string]string) (Database, error) {
	return parse[Database](environment)
}

func parse[Settings any](environment map[string]string) (Settings, error) {
	return env.ParseAsWithOptions[Settings](env.Options{Environment: environment})
}

// Key is a 256-bit secret, written as 64 hexadecimal digits.
type Key []byte

// UnmarshalText implements encoding.TextUnmarshaler.
func (k *Key) UnmarshalText(text []byte) (err error) {
	*k, err = decode256Bits(string(text))
	return err
}

// Fingerprint is the SHA-256 hash of a certificate, written as keytool prints it ("AB:CD:…").
type Fingerprint []byte

// UnmarshalText implements encoding.TextUnmarshaler.
func (f *Fingerprint) UnmarshalText(text []byte) (err error) {
	*f, err = decode256Bits(strings.ReplaceAll(string(text), ":", ""))
	return err
}

func (f Fingerprint) String() string {
	return strings.ReplaceAll(fmt.Sprintf("% X", []byte(f)), " ", ":")
}

func decode256Bits(text string) ([]byte, error) {
	decoded, err := hex.DecodeString(strings.TrimSpace(text))
	if err != nil || len(decoded) != 32 {
		return nil, errors.New("expected 64 hexadecimal digits")
	}
	return decoded, nil
}
