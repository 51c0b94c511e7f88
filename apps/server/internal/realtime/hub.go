package realtime

import (
	"context"

	"github.com/labstack/echo/v5"
)

// Hub holds this instance's sockets.
type Hub struct{}

// Run delivers notifications until ctx ends.
func (h *Hub) Run(ctx context.Context) error {
	<-ctx.Done()
	return nil
}

// ServeSocket handles GET /ws.
func (h *Hub) ServeSocket(*echo.Context) error {
	return echo.ErrNotFound
}
