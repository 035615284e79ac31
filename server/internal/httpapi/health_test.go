package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/apitest"
)

func TestReadinessSucceedsWithDatabase(t *testing.T) {
	response := apitest.NewServer(t).NewClient().Get(t, "/v1/readiness")

	assert.Equal(t, http.StatusNoContent, response.Status)
}

func TestReadinessFailsWithoutDatabaseConnection(t *testing.T) {
	server := apitest.NewServer(t)
	pool, err := server.DB.DB()
	require.NoError(t, err)
	pool.SetMaxOpenConns(1)
	onlyConnection, err := pool.Conn(t.Context())
	require.NoError(t, err)
	defer onlyConnection.Close()

	response := server.NewClient().Get(t, "/v1/readiness")

	assert.Equal(t, http.StatusInternalServerError, response.Status)
}

func TestErrorResponseCarriesRequestID(t *testing.T) {
	response := apitest.NewServer(t).NewClient().Get(t, "/v1/home")

	assert.NotEmpty(t, response.Header.Get("X-Request-ID"))
}
