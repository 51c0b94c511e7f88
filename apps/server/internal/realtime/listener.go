package realtime

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const reconnectDelay = time.Second

// Run delivers notifications until ctx ends, and then closes every socket.
func (h *Hub) Run(ctx context.Context) error {
	defer h.registry.running.Wait()
	for ctx.Err() == nil {
		if err := h.listen(ctx); ctx.Err() == nil {
			h.options.Logger.Warn("notification listener failed; reconnecting", "error", err)
		}
		select {
		case <-ctx.Done():
		case <-time.After(reconnectDelay):
		}
	}
	return nil
}

// listen runs on one connection until an error. PostgreSQL drops notifications while nobody listens,
// so the sockets then close, and their apps reconnect and refetch.
func (h *Hub) listen(ctx context.Context) error {
	connection, err := h.connectListener(ctx)
	if err != nil {
		return err
	}
	defer closeListener(ctx, connection)
	h.registry.open()
	defer h.registry.close()
	for {
		payload, err := h.waitForPayload(ctx, connection)
		if err != nil {
			return err
		}
		if err := h.dispatchPayload(ctx, payload); err != nil {
			return err
		}
	}
}

func (h *Hub) connectListener(ctx context.Context) (*pgx.Conn, error) {
	ctx, cancel := context.WithTimeout(ctx, h.options.Timeouts.ListenerIdle)
	defer cancel()
	connection, err := pgx.Connect(ctx, h.options.DatabaseURL)
	if err != nil {
		return nil, fmt.Errorf("connect listener: %w", err)
	}
	if _, err := connection.Exec(ctx, "LISTEN "+Channel); err != nil {
		closeListener(ctx, connection)
		return nil, fmt.Errorf("listen on channel %s: %w", Channel, err)
	}
	return connection, nil
}

func closeListener(ctx context.Context, connection *pgx.Conn) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), closeTimeout)
	defer cancel()
	// Close releases the connection even when it fails.
	_ = connection.Close(ctx)
}

// waitForPayload pings after each idle period, because a connection that a network drops without a
// reset is as silent as an idle one.
func (h *Hub) waitForPayload(ctx context.Context, connection *pgx.Conn) (string, error) {
	for {
		waitContext, cancelWait := context.WithTimeout(ctx, h.options.Timeouts.ListenerIdle)
		notification, err := connection.WaitForNotification(waitContext)
		cancelWait()
		if notification != nil {
			return notification.Payload, nil
		}
		if !pgconn.Timeout(err) {
			return "", fmt.Errorf("wait for notification: %w", err)
		}
		pingContext, cancelPing := context.WithTimeout(ctx, h.options.Timeouts.ListenerIdle)
		err = connection.Ping(pingContext)
		cancelPing()
		if err != nil {
			return "", fmt.Errorf("ping listener connection: %w", err)
		}
	}
}
