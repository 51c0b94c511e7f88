// Package config reads the server's settings from the environment.
package config

import (
	"errors"
	"fmt"
	"net/mail"
	"net/url"
	"slices"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/redis/go-redis/v9"
)

const minSecretBytes = 32

// The values of SMTP_TLS.
const (
	TLSStart    = "starttls"
	TLSImplicit = "implicit"
	TLSNone     = "none"
)

// Database holds the only setting that the administrative commands need.
type Database struct {
	URL string `env:"DATABASE_URL,notEmpty"`
}

// Storage locates uploaded files.
type Storage struct {
	URL       string `env:"STORAGE_URL,notEmpty"`
	Region    string `env:"S3_REGION"`
	AccessKey string `env:"S3_ACCESS_KEY"`
	SecretKey string `env:"S3_SECRET_KEY"`
}

// SMTP describes the outgoing mail server.
type SMTP struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	TLS      string `env:"SMTP_TLS" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"MAIL_FROM,notEmpty"`
}

// Config holds every setting of `kalitka serve`.
type Config struct {
	Database       Database
	Storage        Storage
	SMTP           SMTP
	RedisURL       string    `env:"REDIS_URL,notEmpty"`
	JWTSecret      string    `env:"JWT_SECRET,notEmpty"`
	PublicURL      string    `env:"PUBLIC_URL,notEmpty"`
	HTTPAddress    string    `env:"HTTP_ADDRESS" envDefault:":8080"`
	TrustedProxies []IPRange `env:"TRUSTED_PROXIES"`
	CORSOrigins    []string  `env:"CORS_ORIGINS"`
}

// Parse reads and checks the settings in environment.
func Parse(environment map[string]string) (Config, error) {
	settings, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, fmt.Errorf("read settings: %w", err)
	}
	if len(settings.JWTSecret) < minSecretBytes {
		return Config{}, fmt.Errorf("JWT_SECRET has %d bytes, expected at least %d", len(settings.JWTSecret), minSecretBytes)
	}
	if !slices.Contains([]string{TLSStart, TLSImplicit, TLSNone}, settings.SMTP.TLS) {
		return Config{}, fmt.Errorf("SMTP_TLS is %q, expected starttls, implicit or none", settings.SMTP.TLS)
	}
	if _, err := mail.ParseAddress(settings.SMTP.From); err != nil {
		return Config{}, fmt.Errorf("MAIL_FROM is %q, expected an address such as Kalitka <noreply@example.com>", settings.SMTP.From)
	}
	// The parser's error can quote the URL, and so its password.
	if _, err := redis.ParseURL(settings.RedisURL); err != nil {
		return Config{}, errors.New("REDIS_URL is malformed, expected a URL such as redis://:password@host:6379/0")
	}
	for index, origin := range settings.CORSOrigins {
		settings.CORSOrigins[index] = strings.TrimRight(strings.TrimSpace(origin), "/")
	}
	publicURL, err := url.Parse(settings.PublicURL)
	if err != nil || publicURL.Host == "" || (publicURL.Scheme != "http" && publicURL.Scheme != "https") {
		return Config{}, fmt.Errorf("PUBLIC_URL is %q, expected an http or https URL", settings.PublicURL)
	}
	settings.PublicURL = strings.TrimRight(settings.PublicURL, "/")
	return settings, nil
}
