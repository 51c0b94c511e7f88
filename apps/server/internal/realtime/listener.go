package realtime

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"kalitka/server/internal/memberapi"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"
)

const reconnectDelay = time.Second

// RecordLoader returns the record of an event, in the form that every user of its audience may read.
type RecordLoader func(ctx context.Context, recordID uuid.UUID) (any, error)

// Listener delivers every instance's notifications from PostgreSQL to this instance's Hub.
type Listener struct {
	Hub         *Hub
	DB          *gorm.DB
	DatabaseURL string
	Loaders     map[memberapi.ServerEventType]RecordLoader
	// IdleTimeout is the silence after which the listener pings PostgreSQL, and its wait for the answer.
	IdleTimeout time.Duration
	Logger      *slog.Logger
}

// Run delivers notifications until ctx ends, and then closes every socket.
func (l Listener) Run(ctx context.Context) error {
	defer l.Hub.running.Wait()
	for ctx.Err() == nil {
		if err := l.listen(ctx); ctx.Err() == nil {
			l.Logger.Warn("notification listener failed; reconnecting", "error", err)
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
func (l Listener) listen(ctx context.Context) error {
	connection, err := l.connectListener(ctx)
	if err != nil {
		return err
	}
	defer closeListener(ctx, connection)
	l.Hub.Open()
	defer l.Hub.Close()
	for {
		payload, err := l.waitForPayload(ctx, connection)
		if err != nil {
			return err
		}
		if err := l.dispatchPayload(ctx, payload); err != nil {
			return err
		}
	}
}

func (l Listener) connectListener(ctx context.Context) (*pgx.Conn, error) {
	ctx, cancel := context.WithTimeout(ctx, l.IdleTimeout)
	defer cancel()
	connection, err := pgx.Connect(ctx, l.DatabaseURL)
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
func (l Listener) waitForPayload(ctx context.Context, connection *pgx.Conn) (string, error) {
	for {
		waitContext, cancelWait := context.WithTimeout(ctx, l.IdleTimeout)
		notification, err := connection.WaitForNotification(waitContext)
		cancelWait()
		if notification != nil {
			return notification.Payload, nil
		}
		if !pgconn.Timeout(err) {
			return "", fmt.Errorf("wait for notification: %w", err)
		}
		pingContext, cancelPing := context.WithTimeout(ctx, l.IdleTimeout)
		err = connection.Ping(pingContext)
		cancelPing()
		if err != nil {
			return "", fmt.Errorf("ping listener connection: %w", err)
		}
	}
}
