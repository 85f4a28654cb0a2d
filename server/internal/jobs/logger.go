package jobs

import (
	"fmt"
	"log/slog"
	"os"
)

// queueLogger implements asynq.Logger, so that asynq's messages are structured like the server's own.
type queueLogger struct{}

func (queueLogger) Debug(args ...any) { slog.Debug(fmt.Sprint(args...)) }

func (queueLogger) Info(args ...any) { slog.Info(fmt.Sprint(args...)) }

func (queueLogger) Warn(args ...any) { slog.Warn(fmt.Sprint(args...)) }

func (queueLogger) Error(args ...any) { slog.Error(fmt.Sprint(args...)) }

func (l queueLogger) Fatal(args ...any) {
	l.Error(args...)
	os.Exit(1)
}
