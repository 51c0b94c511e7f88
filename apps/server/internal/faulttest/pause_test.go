//go:build linux

package faulttest_test

import (
	"kalitka/server/internal/apitest"

	"github.com/stretchr/testify/require"
)

// pausePoint is the timing clause of the trigger that pauses a write.
type pausePoint string

const (
	// A crash at beforeCommit rolls the write back.
	beforeCommit pausePoint = "NOT DEFERRABLE"
	// A crash at duringCommit stores the write, and loses its response.
	duringCommit pausePoint = "INITIALLY DEFERRED"
)

// pauseWrite calls send, and returns once its transaction has inserted into table and waits at point.
func (d *deployment) pauseWrite(table string, point pausePoint, send func() apitest.Response) (response <-chan apitest.Response, resume func()) {
	d.t.Helper()
	runStatement := func(statement string) { require.NoError(d.t, d.setup.DB.Exec(statement).Error) }
	// The trigger polls a table, because a shutdown could release a lock before it ends the waiting transaction.
	runStatement("CREATE TABLE resumptions ()")
	runStatement(`CREATE FUNCTION wait_for_resumption() RETURNS trigger LANGUAGE plpgsql AS
		'BEGIN WHILE NOT EXISTS (SELECT FROM resumptions) LOOP PERFORM pg_sleep(0.02); END LOOP; RETURN NULL; END'`)
	runStatement("CREATE CONSTRAINT TRIGGER pause AFTER INSERT ON " + table + " " + string(point) + " FOR EACH ROW EXECUTE FUNCTION wait_for_resumption()")

	responses := make(chan apitest.Response, 1)
	go func() { responses <- send() }()
	waitUntil(d.t, "the write pauses", func() bool {
		return d.countRows("pg_stat_activity WHERE datname = current_database() AND wait_event = 'PgSleep'") > 0
	})
	return responses, func() {
		runStatement("INSERT INTO resumptions DEFAULT VALUES")
		// This locks table, and so waits until the paused transaction has ended.
		runStatement("DROP TRIGGER pause ON " + table)
		runStatement("DROP FUNCTION wait_for_resumption")
		runStatement("DROP TABLE resumptions")
	}
}
