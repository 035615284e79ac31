// Package event carries change events to users' open sockets, across server instances.
//
// Each user has a Redis channel, to which an instance subscribes while it holds one of that
// user's sockets. Delivery is best effort: the app refetches whenever it reconnects.
package event

import (
	"encoding/json"

	"github.com/google/uuid"
)

// The OpenAPI tags of the operations whose responses can change.
const (
	TagLoan         = "Loan"
	TagPartner      = "Partner"
	TagNotification = "Notification"
	TagProfile      = "Profile"
	TagWallet       = "Wallet"
)

// Event is the Event schema of openapi.yaml.
type Event struct {
	ChangedTags  []string `json:"changedTags"`
	Notification any      `json:"notification,omitempty"`
}

// envelope is a message on a user's Redis channel. One of its fields is set.
type envelope struct {
	Event            json.RawMessage `json:"event,omitempty"`
	RevokedSessionID uuid.UUID       `json:"revokedSessionId,omitzero"`
}
