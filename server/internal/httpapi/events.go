package httpapi

import (
	"context"
	"errors"
	"sync"
	"time"

	"github.com/gofiber/contrib/v3/websocket"
	"github.com/gofiber/fiber/v3"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/event"
)

const (
	eventSubprotocol = "agaseke.v1"
	// The app sends no messages.
	maxSocketMessageBytes = 128
	// Pings keep a carrier's NAT mapping alive. A socket with no pong for pongTimeout is closed.
	pingInterval       = 25 * time.Second
	pongTimeout        = 60 * time.Second
	socketWriteTimeout = 10 * time.Second
	// The bus reports a revocation at once. This check covers expiry and a lost report.
	sessionCheckInterval = time.Minute
)

// socketBufferPool lets an idle socket hold no write buffer.
var socketBufferPool sync.Pool

// eventStream is one WebSocket. As a response object, it performs the upgrade.
type eventStream struct {
	*handlers
	subscription     *event.Subscription
	sessionToken     string
	sessionCheckedAt time.Time
}

// StreamEvents subscribes before the upgrade, so the app misses no event after its socket opens.
func (h *handlers) StreamEvents(ctx context.Context, _ StreamEventsRequestObject) (StreamEventsResponseObject, error) {
	principal := getPrincipal(ctx)
	subscription, err := h.Events.Subscribe(ctx, principal.User.ID, principal.SessionID)
	if err != nil {
		return nil, err
	}
	return &eventStream{handlers: h, subscription: subscription, sessionCheckedAt: h.Clock.Now()}, nil
}

func (s *eventStream) VisitStreamEventsResponse(c fiber.Ctx) error {
	s.sessionToken = getBearerToken(c)
	unsubscribe := func() { s.Events.Unsubscribe(s.subscription) }
	// The socket handler is never called if the client disconnects during the handshake.
	handshakeTimer := time.AfterFunc(writeTimeout, unsubscribe)
	err := websocket.New(func(socket *websocket.Conn) {
		defer socket.Close()
		defer unsubscribe()
		if handshakeTimer.Stop() {
			s.serveSocket(socket)
		}
	}, websocket.Config{Subprotocols: []string{eventSubprotocol}, WriteBufferPool: &socketBufferPool})(c)
	if err != nil {
		handshakeTimer.Reset(0)
	}
	return err
}

func (s *eventStream) serveSocket(socket *websocket.Conn) {
	disconnected := make(chan struct{})
	go func() {
		defer close(disconnected)
		readUntilDisconnected(socket)
	}()
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()

	for {
		var err error
		select {
		case <-disconnected:
			return
		case <-pingTicker.C:
			err = s.writeMessage(socket, websocket.PingMessage, nil)
		case payload, isOpen := <-s.subscription.Events:
			if isOpen {
				err = s.writeMessage(socket, websocket.TextMessage, payload)
			} else {
				err = s.subscription.Err()
			}
		}
		if err != nil {
			// The connection closes next, whether or not the frame is sent.
			_ = socket.WriteControl(websocket.CloseMessage, formatCloseMessage(err), time.Now().Add(socketWriteTimeout))
			return
		}
	}
}

func (s *eventStream) writeMessage(socket *websocket.Conn, messageType int, payload []byte) error {
	if s.hasSessionEnded() {
		return event.ErrSessionRevoked
	}
	if err := socket.SetWriteDeadline(time.Now().Add(socketWriteTimeout)); err != nil {
		return err
	}
	return socket.WriteMessage(messageType, payload)
}

// hasSessionEnded is false while PostgreSQL is unreachable, so an outage does not make every app reconnect.
func (s *eventStream) hasSessionEnded() bool {
	now := s.Clock.Now()
	if now.Sub(s.sessionCheckedAt) < sessionCheckInterval {
		return false
	}
	s.sessionCheckedAt = now
	ctx, cancel := context.WithTimeout(context.Background(), socketWriteTimeout)
	defer cancel()
	_, err := s.Auth.Authenticate(ctx, s.sessionToken)
	return apperror.GetCode(err) != ""
}

// readUntilDisconnected processes pongs and the close frame, and discards messages.
func readUntilDisconnected(socket *websocket.Conn) {
	extendDeadline := func(string) error { return socket.SetReadDeadline(time.Now().Add(pongTimeout)) }
	socket.SetReadLimit(maxSocketMessageBytes)
	socket.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = socket.ReadMessage()
	}
}

func formatCloseMessage(cause error) []byte {
	switch {
	case errors.Is(cause, event.ErrSessionRevoked):
		return websocket.FormatCloseMessage(websocket.ClosePolicyViolation, string(ErrorCodeSessionExpired))
	case errors.Is(cause, event.ErrClosed):
		return websocket.FormatCloseMessage(websocket.CloseGoingAway, "")
	default:
		return websocket.FormatCloseMessage(websocket.CloseTryAgainLater, "")
	}
}
