package apitest

import (
	"time"

	"github.com/stretchr/testify/require"
)

// WaitForBlockedStatements returns once expectedCount statements wait for a lock in the server's database.
func (s *Server) WaitForBlockedStatements(expectedCount int) {
	s.tb.Helper()
	require.Eventually(s.tb, func() bool {
		var blockedCount int
		err := s.DB.Raw(`SELECT count(*) FROM pg_stat_activity
			WHERE datname = current_database() AND cardinality(pg_blocking_pids(pid)) > 0`).Scan(&blockedCount).Error
		return err == nil && blockedCount >= expectedCount
	}, time.Minute, 5*time.Millisecond, "expected %d blocked statements", expectedCount)
}
