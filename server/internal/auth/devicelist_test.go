package auth_test

import (
	"context"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
)

func listDevices(t *testing.T, account *apitest.User) []httpapi.TrustedDevice {
	t.Helper()
	return apitest.Decode[httpapi.TrustedDeviceList](t, account.Get(t, "/v1/devices")).Items
}

func renameDevice(t *testing.T, account *apitest.User, id uuid.UUID, name string) apitest.Response {
	t.Helper()
	return account.Send(t, http.MethodPatch, "/v1/devices/"+id.String(), httpapi.DeviceUpdate{Name: name})
}

func removeDevice(t *testing.T, account *apitest.User, id uuid.UUID) apitest.Response {
	t.Helper()
	return account.Send(t, http.MethodDelete, "/v1/devices/"+id.String(), nil)
}

func TestListDevicesPutsTheCallersDeviceFirst(t *testing.T) {
	server := newServer(t)
	account := server.CreateUser(t)
	createBiometricKey(t, server.signInOnSecondDevice(t, account))

	devices := listDevices(t, account)

	require.Len(t, devices, 2)
	assert.Equal(t, []bool{true, false}, []bool{devices[0].IsCurrent, devices[1].IsCurrent})
	assert.Equal(t, []bool{false, true}, []bool{devices[0].IsBiometricEnabled, devices[1].IsBiometricEnabled})
}

func TestLastSeenIsWrittenAtMostEveryFifteenMinutes(t *testing.T) {
	server := newServer(t)
	account := server.CreateUser(t)
	signedInAt := listDevices(t, account)[0].LastSeenAt

	server.Clock.Advance(10 * time.Minute)
	assert.Equal(t, signedInAt, listDevices(t, account)[0].LastSeenAt)
	server.Clock.Advance(5 * time.Minute)
	assert.GreaterOrEqual(t, listDevices(t, account)[0].LastSeenAt.Sub(signedInAt), 15*time.Minute)
}

func TestRenameDeviceStoresTheNormalizedName(t *testing.T) {
	server := newServer(t)
	account := server.CreateUser(t)

	require.Empty(t, renameDevice(t, account, listDevices(t, account)[0].ID, "  N'Gabo's   phone ").ErrorCode)

	assert.Equal(t, "N'Gabo's phone", listDevices(t, account)[0].Name)
}

func TestRenameDeviceRefusesAnEmptyOrLongName(t *testing.T) {
	server := newServer(t)
	account := server.CreateUser(t)

	for _, name := range []string{" ", strings.Repeat("é", 101)} {
		assert.Equal(t, "device_name_invalid", renameDevice(t, account, listDevices(t, account)[0].ID, name).ErrorCode)
	}
}

func TestAnotherUsersDeviceIsNotFound(t *testing.T) {
	server := newServer(t)
	account, otherUser := server.CreateUser(t), server.CreateUser(t)
	id := listDevices(t, account)[0].ID

	assert.Equal(t, "not_found", renameDevice(t, otherUser, id, "Mine").ErrorCode)
	assert.Equal(t, "not_found", removeDevice(t, otherUser, id).ErrorCode)
	assert.Len(t, listDevices(t, account), 1)
}

func TestRemoveDeviceRevokesItsSessionTokenAndKey(t *testing.T) {
	server := newServer(t)
	account := server.CreateUser(t)
	second := server.signInOnSecondDevice(t, account)
	key := createBiometricKey(t, second)

	require.Empty(t, removeDevice(t, account, listDevices(t, second)[0].ID).ErrorCode)

	assert.Equal(t, "session_expired", second.Get(t, "/v1/home").ErrorCode)
	assert.Equal(t, "device_not_trusted", server.signInWithDevice(t, second.Phone, second.PIN, second.DeviceToken).ErrorCode)
	assert.Equal(t, "device_not_trusted", server.signInWithKey(t, second, key).ErrorCode)
}

func TestRemoveDeviceClosesItsWebSocket(t *testing.T) {
	server := newServer(t)
	account := server.CreateUser(t)
	second := server.signInOnSecondDevice(t, account)
	ctx, cancel := context.WithTimeout(t.Context(), 20*time.Second)
	defer cancel()
	options := &websocket.DialOptions{Subprotocols: []string{"agaseke.v1", "bearer." + second.SessionToken}}
	socket, _, err := websocket.Dial(ctx, server.URL+"/v1/events", options) //nolint:bodyclose // Dial closes the body.
	require.NoError(t, err)

	require.Empty(t, removeDevice(t, account, listDevices(t, second)[0].ID).ErrorCode)

	for err == nil {
		_, _, err = socket.Read(ctx)
	}
	assert.Equal(t, websocket.StatusPolicyViolation, websocket.CloseStatus(err))
}
