package httpapi_test

import (
	"context"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/event"
	"agaseke/server/internal/httpapi"
)

// openSocket connects as the app does, with the token in a subprotocol.
func openSocket(t *testing.T, server *apitest.Server, holder *apitest.User) *websocket.Conn {
	t.Helper()
	options := &websocket.DialOptions{Subprotocols: []string{"agaseke.v1", "bearer." + holder.SessionToken}}
	socket, _, err := websocket.Dial(t.Context(), server.URL+"/v1/events", options) //nolint:bodyclose // Dial closes the body.
	require.NoError(t, err)
	t.Cleanup(func() { _ = socket.CloseNow() })
	return socket
}

func readEvent(t *testing.T, socket *websocket.Conn) (received httpapi.Event, err error) {
	t.Helper()
	ctx, cancel := context.WithTimeout(t.Context(), 10*time.Second)
	defer cancel()
	err = wsjson.Read(ctx, socket, &received)
	return received, err
}

func readCloseStatus(t *testing.T, socket *websocket.Conn) websocket.StatusCode {
	t.Helper()
	_, err := readEvent(t, socket)
	return websocket.CloseStatus(err)
}

func waitUntilDisconnected(t *testing.T, server *apitest.Server, holder *apitest.User) {
	t.Helper()
	apitest.WaitUntil(t, func() bool {
		isConnected, err := server.Events.FindConnected(t.Context(), holder.ID)
		return err == nil && !isConnected[holder.ID]
	})
}

func TestStreamEventsReportsAPaymentAndItsNotification(t *testing.T) {
	server := apitest.NewServer(t)
	payer := server.CreateUser(t, apitest.WithBalance(5000))
	socket := openSocket(t, server, payer)

	payer.WaitForSettlement(t, payer.BuyAirtime(t, 1000))

	var received httpapi.Event
	for received.Notification.Title == "" {
		var err error
		received, err = readEvent(t, socket)
		require.NoError(t, err)
		assert.Contains(t, received.ChangedTags, event.TagWallet)
	}
	assert.Equal(t, listNotifications(t, payer, "").Items[0], received.Notification)
}

func TestStreamEventsDoesNotEchoTheToken(t *testing.T) {
	server := apitest.NewServer(t)

	socket := openSocket(t, server, server.CreateUser(t))

	assert.Equal(t, "agaseke.v1", socket.Subprotocol())
}

func TestStreamEventsRefusesAnInvalidTokenBeforeTheUpgrade(t *testing.T) {
	server := apitest.NewServer(t)
	options := &websocket.DialOptions{Subprotocols: []string{"agaseke.v1", "bearer.invalid"}}

	_, response, err := websocket.Dial(t.Context(), server.URL+"/v1/events", options) //nolint:bodyclose // Dial closes the body.

	require.Error(t, err)
	assert.Equal(t, http.StatusUnauthorized, response.StatusCode)
}

func TestStreamEventsRefusesAPlainRequestAndReleasesItsSubscription(t *testing.T) {
	server := apitest.NewServer(t)
	holder := server.CreateUser(t)

	response := holder.Get(t, "/v1/events")

	assert.Equal(t, "invalid_request", response.ErrorCode)
	waitUntilDisconnected(t, server, holder)
}

func TestClosingTheSocketDisconnectsTheUser(t *testing.T) {
	server := apitest.NewServer(t)
	holder := server.CreateUser(t)

	require.NoError(t, openSocket(t, server, holder).CloseNow())

	waitUntilDisconnected(t, server, holder)
}

func TestSocketClosesOnSignOut(t *testing.T) {
	server := apitest.NewServer(t)
	holder := server.CreateUser(t)
	socket := openSocket(t, server, holder)

	holder.Send(t, http.MethodDelete, "/v1/session", nil)

	assert.Equal(t, websocket.StatusPolicyViolation, readCloseStatus(t, socket))
}

func TestSocketOfAnExpiredSessionClosesInsteadOfDelivering(t *testing.T) {
	server := apitest.NewServer(t)
	holder := server.CreateUser(t)
	socket := openSocket(t, server, holder)

	server.Clock.Advance(31 * 24 * time.Hour)
	server.Events.Publish(holder.ID, event.Event{})

	assert.Equal(t, websocket.StatusPolicyViolation, readCloseStatus(t, socket))
}

func TestSocketClosesOnShutdown(t *testing.T) {
	server := apitest.NewServer(t)
	socket := openSocket(t, server, server.CreateUser(t))

	server.App.Close()

	assert.Equal(t, websocket.StatusGoingAway, readCloseStatus(t, socket))
}

func TestSocketClosesOnAnOversizedMessage(t *testing.T) {
	server := apitest.NewServer(t)
	socket := openSocket(t, server, server.CreateUser(t))

	require.NoError(t, socket.Write(t.Context(), websocket.MessageText, []byte(strings.Repeat("a", 200))))

	assert.Equal(t, websocket.StatusMessageTooBig, readCloseStatus(t, socket))
}
