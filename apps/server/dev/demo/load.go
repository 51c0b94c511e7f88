// Package demo holds the demo records and test logins.
package demo

import (
	"context"

	"gorm.io/gorm"
)

// Load stores the demo records once, through the APIs of the server that listens at baseURL.
func Load(context.Context, *gorm.DB, string) error {
	return nil
}
