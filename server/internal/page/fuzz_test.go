package page

import (
	"testing"

	"github.com/stretchr/testify/require"

	"agaseke/server/internal/apperror"
)

func FuzzParseCursor(f *testing.F) {
	const id = "_5f0c1b52-7d0e-4a43-9a55-0c6a1d1e0001"
	for _, cursor := range []string{"1799564400000000" + id, "-36028797018963968" + id, "9223372036854775807" + id, id, "1_", ""} {
		f.Add(cursor)
	}
	f.Fuzz(func(t *testing.T, cursor string) {
		createdAt, _, err := parseCursor(cursor)
		if err != nil {
			require.Equal(t, "invalid_request", apperror.GetCode(err))
			return
		}
		require.InDelta(t, 1970, createdAt.Year(), 4000, "year outside PostgreSQL's range")
	})
}
