// Package jobs runs background work with asynq.
//
// PostgreSQL says what is due and Redis only distributes it, so an outage of Redis or the loss of
// its data delays work and loses none. Every instance schedules every job: each must be idempotent.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	// Each queue has its own workers, so that a slow mail server cannot delay a periodic job.
	periodicQueue = "periodic"
	recordQueue   = "records"
	concurrency   = 4

	pollInterval    = 250 * time.Millisecond
	sweepInterval   = time.Second
	taskTimeout     = 90 * time.Second
	shutdownTimeout = 20 * time.Second
	// uniqueTTL is the longest that the task of a crashed instance blocks an identical one.
	uniqueTTL = 10 * time.Second
)

// PeriodicJob runs at an interval of at least a second. The next run is its retry.
type PeriodicJob struct {
	Name     string
	Interval time.Duration
	Run      func(ctx context.Context) error
}

// RecordJob runs once for each ID that ListDueIDs returns, which a sweep calls every second.
type RecordJob struct {
	Name       string
	ListDueIDs func(ctx context.Context) ([]uuid.UUID, error)
	Run        func(ctx context.Context, id uuid.UUID) error
}

// Worker schedules and runs jobs.
type Worker struct {
	Redis        *redis.Options
	Logger       *slog.Logger
	PeriodicJobs []PeriodicJob
	RecordJobs   []RecordJob
}

// Run works until ctx ends, and then lets the running tasks finish. It waits out an outage of Redis.
func (w Worker) Run(ctx context.Context) (err error) {
	connection := asynq.RedisClientOpt{
		Network: w.Redis.Network, Addr: w.Redis.Addr, DB: w.Redis.DB,
		Username: w.Redis.Username, Password: w.Redis.Password, TLSConfig: w.Redis.TLSConfig,
	}
	logger := asynqLogger{w.Logger}
	client := asynq.NewClient(connection)
	defer func() { err = errors.Join(err, client.Close()) }()
	scheduler := asynq.NewScheduler(connection, &asynq.SchedulerOpts{Logger: logger, LogLevel: asynq.WarnLevel})
	handler, err := w.registerJobs(scheduler, client)
	if err != nil {
		return err
	}

	var shutdowns []func()
	defer func() { runConcurrently(shutdowns) }()
	for _, queue := range []string{periodicQueue, recordQueue} {
		server := asynq.NewServer(connection, asynq.Config{
			Queues: map[string]int{queue: 1}, Concurrency: concurrency, TaskCheckInterval: pollInterval,
			ShutdownTimeout: shutdownTimeout, Logger: logger, LogLevel: asynq.WarnLevel,
		})
		if err := server.Start(handler); err != nil {
			return fmt.Errorf("start workers of queue %s: %w", queue, err)
		}
		shutdowns = append(shutdowns, server.Shutdown)
	}
	if err := scheduler.Start(); err != nil {
		return fmt.Errorf("start scheduler: %w", err)
	}
	shutdowns = append(shutdowns, scheduler.Shutdown)
	<-ctx.Done()
	return nil
}

func (w Worker) registerJobs(scheduler *asynq.Scheduler, client *asynq.Client) (asynq.Handler, error) {
	mux := asynq.NewServeMux()
	mux.Use(w.logFailures)
	periodicJobs := append([]PeriodicJob{}, w.PeriodicJobs...)
	for _, job := range w.RecordJobs {
		mux.HandleFunc(job.Name, job.processTask)
		periodicJobs = append(periodicJobs, PeriodicJob{
			Name: "sweep:" + job.Name, Interval: sweepInterval,
			Run: func(ctx context.Context) error { return job.enqueueDueIDs(ctx, client) },
		})
	}
	for _, job := range periodicJobs {
		mux.HandleFunc(job.Name, func(ctx context.Context, _ *asynq.Task) error { return job.Run(ctx) })
		if _, err := scheduler.Register("@every "+job.Interval.String(), buildTask(periodicQueue, job.Name, nil)); err != nil {
			return nil, fmt.Errorf("schedule job %s every %s: %w", job.Name, job.Interval, err)
		}
	}
	return mux, nil
}

// logFailures reports a failed task as done, because asynq would archive it and keep its uniqueness lock.
func (w Worker) logFailures(next asynq.Handler) asynq.Handler {
	return asynq.HandlerFunc(func(ctx context.Context, task *asynq.Task) error {
		if err := next.ProcessTask(ctx, task); err != nil {
			w.Logger.ErrorContext(ctx, "job failed", "job", task.Type(), "error", err)
		}
		return nil
	})
}

func (j RecordJob) enqueueDueIDs(ctx context.Context, client *asynq.Client) error {
	ids, err := j.ListDueIDs(ctx)
	if err != nil {
		return err
	}
	for _, id := range ids {
		_, err := client.EnqueueContext(ctx, buildTask(recordQueue, j.Name, []byte(id.String())))
		if err != nil && !errors.Is(err, asynq.ErrDuplicateTask) {
			return fmt.Errorf("enqueue %s for record %s: %w", j.Name, id, err)
		}
	}
	return nil
}

func (j RecordJob) processTask(ctx context.Context, task *asynq.Task) error {
	id, err := uuid.ParseBytes(task.Payload())
	if err != nil {
		return fmt.Errorf("parse payload %q: %w", task.Payload(), err)
	}
	return j.Run(ctx, id)
}

func buildTask(queue, name string, payload []byte) *asynq.Task {
	return asynq.NewTask(name, payload, asynq.Queue(queue), asynq.Unique(uniqueTTL), asynq.MaxRetry(0), asynq.Timeout(taskTimeout))
}

func runConcurrently(functions []func()) {
	var group sync.WaitGroup
	for _, function := range functions {
		group.Go(function)
	}
	group.Wait()
}
