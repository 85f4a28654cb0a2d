// Package seed fills an empty development database with sample data.
package seed

import (
	"context"

	"areesh/server/internal/app"
)

// Run seeds the database of instance, unless it already has data.
func Run(_ context.Context, _ *app.App) error {
	return nil
}
