package logging_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"agaseke/server/internal/logging"
)

func TestRecordCarriesRequestIDOfItsContext(t *testing.T) {
	var output strings.Builder

	logging.New(&output).InfoContext(logging.WithRequestID(t.Context(), "REQUEST-1"), "request")

	assert.Contains(t, output.String(), `"requestId":"REQUEST-1"`)
}
