// Package support stores customers' tickets with their messages and attachments,
// and mails what a customer writes to the support address.
package support

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/clock"
	"agaseke/server/internal/event"
	"agaseke/server/internal/mail"
	"agaseke/server/internal/notification"
	"agaseke/server/internal/page"
	"agaseke/server/internal/ratelimit"
)

// Status is the TicketStatus schema of openapi.yaml.
type Status string

// The statuses.
const (
	StatusOpen     Status = "open"
	StatusAnswered Status = "answered"
	StatusClosed   Status = "closed"
)

// Ticket is one conversation between a customer and support.
type Ticket struct {
	ID            uuid.UUID
	Number        int64
	UserID        uuid.UUID
	Subject       string
	Status        Status
	TransactionID *uuid.UUID
	CreatedAt     time.Time
}

// GetPageKey implements page.Keyed.
func (t Ticket) GetPageKey() (time.Time, uuid.UUID) { return t.CreatedAt, t.ID }

// Message is one entry of a ticket.
type Message struct {
	ID             uuid.UUID
	TicketID       uuid.UUID
	Position       int
	IdempotencyKey uuid.UUID
	IsFromSupport  bool
	Body           string
	CreatedAt      time.Time
}

// TableName implements GORM's Tabler.
func (Message) TableName() string { return "ticket_messages" }

// Thread is a ticket with all that it holds, oldest first.
type Thread struct {
	Ticket
	TransactionReference string
	Messages             []Message
	Attachments          []Attachment
}

// Dependencies are the services that support calls.
type Dependencies struct {
	DB            *gorm.DB
	Clock         clock.Clock
	Events        *event.Bus
	Limiter       *ratelimit.Limiter
	MailOutbox    *mail.Outbox
	Notifications *notification.Service
	// AttachmentDirectory is shared by every instance.
	AttachmentDirectory string
}

// Service opens, answers and lists tickets.
type Service struct {
	deps Dependencies
}

// NewService returns the support service.
func NewService(deps Dependencies) *Service {
	return &Service{deps: deps}
}

// List returns a page of the user's tickets, newest first.
func (s *Service) List(ctx context.Context, userID uuid.UUID, request page.Request) (page.Page[Ticket], error) {
	return page.Find[Ticket](s.deps.DB.WithContext(ctx).Where("user_id = ?", userID), request)
}

// GetThread returns the user's ticket id.
func (s *Service) GetThread(ctx context.Context, userID, id uuid.UUID) (Thread, error) {
	return findThread(ctx, s.deps.DB, gorm.G[Ticket](s.deps.DB).Where("id = ? AND user_id = ?", id, userID))
}

// findThread loads the one ticket that query selects.
func findThread(ctx context.Context, db *gorm.DB, query gorm.ChainInterface[Ticket]) (Thread, error) {
	ticket, err := query.Take(ctx)
	if err != nil {
		return Thread{}, err
	}
	return loadThread(ctx, db, ticket)
}

func loadThread(ctx context.Context, db *gorm.DB, ticket Ticket) (thread Thread, err error) {
	thread.Ticket = ticket
	if thread.Messages, err = gorm.G[Message](db).Where("ticket_id = ?", ticket.ID).Order("position").Find(ctx); err != nil {
		return Thread{}, err
	}
	if thread.Attachments, err = gorm.G[Attachment](db).Where("ticket_id = ?", ticket.ID).Order("name").Find(ctx); err != nil {
		return Thread{}, err
	}
	if ticket.TransactionID != nil {
		err = db.WithContext(ctx).Raw("SELECT reference FROM transactions WHERE id = ?", ticket.TransactionID).Scan(&thread.TransactionReference).Error
	}
	return thread, err
}
