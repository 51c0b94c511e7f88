package apitest

import (
	"context"
	"encoding/json"
	"errors"
	"net/http"
	"sync/atomic"

	"kalitka/server/internal/realtime"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

// RecordNotifications returns the notifications that are committed while action runs.
func (s *Server) RecordNotifications(action func()) []realtime.Notification {
	s.tb.Helper()
	const endChannel = "apitest_end"
	ctx := s.tb.Context()
	connection, err := pgx.Connect(ctx, s.Dependencies.Config.Database.URL)
	require.NoError(s.tb, err)
	defer func() { require.NoError(s.tb, connection.Close(context.WithoutCancel(ctx))) }()
	_, err = connection.Exec(ctx, "LISTEN "+realtime.Channel+"; LISTEN "+endChannel)
	require.NoError(s.tb, err)

	action()

	// Notifications arrive in commit order, so this one follows all that action caused.
	require.NoError(s.tb, s.DB.Exec("NOTIFY "+endChannel).Error)
	var notifications []realtime.Notification
	for {
		received, err := connection.WaitForNotification(ctx)
		require.NoError(s.tb, err)
		if received.Channel == endChannel {
			return notifications
		}
		var notification realtime.Notification
		require.NoError(s.tb, json.Unmarshal([]byte(received.Payload), &notification))
		notifications = append(notifications, notification)
	}
}

// CountStatements returns the number of SQL statements that HTTP requests run during action.
func (s *Server) CountStatements(action func()) int64 {
	before := s.statementCount.Load()
	action()
	return s.statementCount.Load() - before
}

// countRequestStatements counts the statements of HTTP requests on db, and none of background work.
func countRequestStatements(db *gorm.DB, count *atomic.Int64) error {
	increment := func(tx *gorm.DB) {
		if tx.Statement.Context.Value(http.ServerContextKey) != nil {
			count.Add(1)
		}
	}
	const name = "apitest:count"
	return errors.Join(
		db.Callback().Query().Register(name, increment),
		db.Callback().Row().Register(name, increment),
		db.Callback().Raw().Register(name, increment),
	)
}
