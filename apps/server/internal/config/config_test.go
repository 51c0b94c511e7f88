package config_test

import (
	"maps"
	"net"
	"testing"

	"kalitka/server/internal/config"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var requiredSettings = map[string]string{
	"DATABASE_URL": "postgres:///kalitka",
	"REDIS_URL":    "redis://localhost",
	"JWT_SECRET":   "test-secret-of-at-least-32-bytes!",
	"PUBLIC_URL":   "https://kalitka.example/",
	"STORAGE_URL":  "file:///var/lib/kalitka",
	"SMTP_HOST":    "smtp.example",
	"MAIL_FROM":    "Калитка <noreply@kalitka.example>",
}

func parseWith(name, value string) (config.Config, error) {
	environment := maps.Clone(requiredSettings)
	environment[name] = value
	return config.Parse(environment)
}

func TestParse_AppliesSafeDefaults(t *testing.T) {
	settings, err := config.Parse(requiredSettings)

	require.NoError(t, err)
	assert.Equal(t, config.SMTP{Host: "smtp.example", Port: 587, TLS: config.TLSStart, From: requiredSettings["MAIL_FROM"]}, settings.SMTP)
	assert.Equal(t, ":8080", settings.HTTPAddress)
	assert.Equal(t, "https://kalitka.example", settings.PublicURL)
	assert.Empty(t, settings.TrustedProxies)
	assert.Empty(t, settings.CORSOrigins)
}

func TestParse_NamesMissingSetting(t *testing.T) {
	for name := range requiredSettings {
		_, err := parseWith(name, "")

		assert.ErrorContains(t, err, name)
	}
}

func TestParse_NamesInvalidSetting(t *testing.T) {
	for name, value := range map[string]string{
		"JWT_SECRET":      "short",
		"PUBLIC_URL":      "kalitka.example",
		"REDIS_URL":       "localhost:6379",
		"SMTP_TLS":        "yes",
		"MAIL_FROM":       "Kalitka",
		"TRUSTED_PROXIES": "proxy.example",
	} {
		_, err := parseWith(name, value)

		assert.ErrorContains(t, err, name)
	}
}

func TestParse_KeepsRedisPasswordOutOfError(t *testing.T) {
	_, err := parseWith("REDIS_URL", "redis://:hunter2@localhost:port")

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "hunter2")
}

func TestParse_AcceptsProxyAddressesAndRanges(t *testing.T) {
	settings, err := parseWith("TRUSTED_PROXIES", "192.0.2.1, 10.0.0.0/8,::1")

	require.NoError(t, err)
	var ranges []string
	for _, proxy := range settings.TrustedProxies {
		ranges = append(ranges, new(net.IPNet(proxy)).String())
	}
	assert.Equal(t, []string{"192.0.2.1/32", "10.0.0.0/8", "::1/128"}, ranges)
}

func TestParse_TrimsCORSOrigins(t *testing.T) {
	settings, err := parseWith("CORS_ORIGINS", "https://a.example/, https://b.example")

	require.NoError(t, err)
	assert.Equal(t, []string{"https://a.example", "https://b.example"}, settings.CORSOrigins)
}
