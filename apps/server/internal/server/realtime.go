package server

import (
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/realtime"
)

func buildListener(dependencies Dependencies, services services) realtime.Listener {
	return realtime.Listener{
		Hub: realtime.NewHub(dependencies.Clock, realtime.HubOptions{
			Authenticate: services.auth.Authenticate, GetSessionExpiry: services.auth.GetSessionExpiry,
			HandshakeTimeout: realtime.DefaultTimeout, Logger: dependencies.Logger,
		}),
		DB:          dependencies.DB,
		DatabaseURL: dependencies.Config.Database.URL,
		Loaders: map[memberapi.ServerEventType]realtime.RecordLoader{
			memberapi.ServerEventTypeAccrualCreated:     services.billing.LoadEventRecord,
			memberapi.ServerEventTypeApplicationChanged: services.applications.LoadEventRecord,
			memberapi.ServerEventTypeMessageCreated:     services.messages.LoadEventRecord,
			memberapi.ServerEventTypeVoteChanged:        services.votes.LoadEventRecord,
		},
		IdleTimeout: realtime.DefaultTimeout,
		Logger:      dependencies.Logger,
	}
}
