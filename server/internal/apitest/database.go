package apitest

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

// WaitForBlockedQuery waits until a query of the server waits for a lock.
func (s *Server) WaitForBlockedQuery(t testing.TB) {
	t.Helper()
	WaitUntil(t, func() bool {
		var blockedCount int64
		err := s.DB.Table("pg_stat_activity").Where("datname = current_database() AND wait_event_type = 'Lock'").Count(&blockedCount).Error
		require.NoError(t, err)
		return blockedCount > 0
	})
}

// RejectWrites fails every later insert or update of a row of table whose column holds id.
func (s *Server) RejectWrites(t testing.TB, table, column string, id uuid.UUID) {
	t.Helper()
	require.NoError(t, s.DB.Exec(fmt.Sprintf("ALTER TABLE %s ADD CHECK (%s <> '%s') NOT VALID", table, column, id)).Error)
}
