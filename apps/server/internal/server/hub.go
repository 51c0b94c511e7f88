package server

import (
	"kalitka/server/internal/memberapi"
	"kalitka/server/internal/realtime"
)

func buildHub(dependencies Dependencies, services services) *realtime.Hub {
	return realtime.NewHub(dependencies.DB, dependencies.Clock, realtime.Options{
		DatabaseURL:  dependencies.Config.Database.URL,
		Authenticate: services.auth.Authenticate,
		Loaders: map[memberapi.ServerEventType]realtime.RecordLoader{
			memberapi.ServerEventTypeAccrualCreated:     services.billing.LoadEventRecord,
			memberapi.ServerEventTypeApplicationChanged: services.applications.LoadEventRecord,
			memberapi.ServerEventTypeMessageCreated:     services.messages.LoadEventRecord,
			memberapi.ServerEventTypeVoteChanged:        services.votes.LoadEventRecord,
		},
		Timeouts: realtime.DefaultTimeouts,
		Logger:   dependencies.Logger,
	})
}
