package jobs

import (
	"fmt"
	"log/slog"
)

// asynqLogger writes asynq's messages to the server's log.
type asynqLogger struct{ logger *slog.Logger }

func (l asynqLogger) Debug(values ...any) { l.logger.Debug("asynq", "detail", fmt.Sprint(values...)) }

func (l asynqLogger) Info(values ...any) { l.logger.Info("asynq", "detail", fmt.Sprint(values...)) }

func (l asynqLogger) Warn(values ...any) { l.logger.Warn("asynq", "detail", fmt.Sprint(values...)) }

func (l asynqLogger) Error(values ...any) { l.logger.Error("asynq", "detail", fmt.Sprint(values...)) }
func (l asynqLogger) Fatal(values ...any) { l.Error(values...) }
