// Package sms sends text messages, at once through a Gateway or reliably through the Outbox.
package sms

import "context"

// Gateway hands one message to the mobile networks.
type Gateway interface {
	// Send sends text to the number to, a result of phone.Parse. Its error holds neither.
	Send(ctx context.Context, to, text string) error
}
