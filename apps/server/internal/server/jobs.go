package server

import (
	"maps"
	"time"

	"kalitka/server/internal/jobs"
	"kalitka/server/internal/mail"

	"github.com/redis/go-redis/v9"
)

const (
	voteInterval    = 2 * time.Second
	cleanupInterval = 10 * time.Minute
)

func buildWorker(dependencies Dependencies, services services, redisOptions *redis.Options) jobs.Worker {
	composers := services.auth.GetComposers()
	maps.Copy(composers, services.notifications.GetComposers())
	outbox := mail.NewOutbox(dependencies.DB, dependencies.Clock, dependencies.Mailer, composers)
	return jobs.Worker{
		Redis:  redisOptions,
		Logger: dependencies.Logger,
		PeriodicJobs: []jobs.PeriodicJob{
			{Name: "auth:delete_expired", Interval: cleanupInterval, Run: services.auth.DeleteExpiredRows},
			{Name: "files:delete_unattached", Interval: cleanupInterval, Run: services.files.DeleteUnattachedUploads},
			{Name: "votes:close", Interval: voteInterval, Run: services.votes.CloseDueVotes},
			{Name: "votes:announce", Interval: voteInterval, Run: services.notifications.AnnounceOpenedVotes},
		},
		RecordJobs: []jobs.RecordJob{{Name: "mail:deliver", ListDueIDs: outbox.ListDueIDs, Run: outbox.Deliver}},
	}
}
