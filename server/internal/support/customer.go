package support

import (
	"context"
	"fmt"
	"mime/multipart"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/database"
	"agaseke/server/internal/mail"
	"agaseke/server/internal/ratelimit"
	"agaseke/server/internal/user"
)

const maxMessageCount = 100

var (
	ticketRule  = ratelimit.Rule{Name: "ticket", MaxCount: 5, Window: time.Hour}
	messageRule = ratelimit.Rule{Name: "ticket-message", MaxCount: 30, Window: time.Hour}
)

// Draft is what a customer submits to open a ticket.
type Draft struct {
	Subject string
	Body    string
	// TransactionID is nil, or one of the customer's transactions.
	TransactionID *uuid.UUID
	Files         []*multipart.FileHeader
}

// Create opens one ticket for each key. A customer whose response was lost may edit the draft
// and submit it again, so a repeated key adds whatever the ticket does not hold yet.
func (s *Service) Create(ctx context.Context, customer user.User, key uuid.UUID, draft Draft) (thread Thread, err error) {
	subject, err := parseSubject(draft.Subject)
	if err != nil {
		return Thread{}, err
	}
	body, err := parseBody(draft.Body)
	if err != nil {
		return Thread{}, err
	}
	uploads, err := inspectFiles(draft.Files)
	if err != nil {
		return Thread{}, err
	}
	err = database.Transact(ctx, s.deps.DB, func(tx *database.Tx) error {
		// The lock keeps an erasure from missing this ticket and its files.
		_, err := gorm.G[user.User](tx.DB, clause.Locking{Strength: "SHARE"}).Where("id = ? AND closed_at IS NULL", customer.ID).Take(ctx)
		if err != nil {
			return err
		}
		var ticket Ticket
		err = tx.WithContext(ctx).Raw(`
			INSERT INTO tickets (id, user_id, idempotency_key, subject, status, transaction_id, created_at)
			VALUES (?, ?, ?, ?, ?, ?, ?)
			ON CONFLICT (user_id, idempotency_key) DO UPDATE SET subject = excluded.subject
			RETURNING *`,
			database.NewID(), customer.ID, key, subject, StatusOpen, draft.TransactionID, s.deps.Clock.Now()).Scan(&ticket).Error
		if err != nil {
			return err
		}
		if thread, err = loadThread(ctx, tx.DB, ticket); err != nil {
			return err
		}
		return s.submit(ctx, tx, customer, &thread, Message{IdempotencyKey: key, Body: body}, uploads)
	})
	return thread, err
}

// Reply adds the customer's message to their ticket id, which becomes open, even if it was closed.
func (s *Service) Reply(ctx context.Context, customer user.User, id, key uuid.UUID, text string) (thread Thread, err error) {
	body, err := parseBody(text)
	if err != nil {
		return Thread{}, err
	}
	err = database.Transact(ctx, s.deps.DB, func(tx *database.Tx) error {
		thread, err = findThread(ctx, tx.DB, gorm.G[Ticket](tx.DB, database.RowLock).Where("id = ? AND user_id = ?", id, customer.ID))
		if err != nil {
			return err
		}
		return s.submit(ctx, tx, customer, &thread, Message{IdempotencyKey: key, Body: body}, nil)
	})
	return thread, err
}

// submit adds the message and the uploads that a locked thread lacks, and mails support if there were any.
func (s *Service) submit(ctx context.Context, tx *database.Tx, customer user.User, thread *Thread, message Message, uploads []upload) error {
	isNewMessage := !slices.ContainsFunc(thread.Messages, func(stored Message) bool {
		return stored.IdempotencyKey == message.IdempotencyKey && stored.Body == message.Body
	})
	uploads = slices.DeleteFunc(uploads, func(file upload) bool {
		return slices.ContainsFunc(thread.Attachments, func(stored Attachment) bool { return stored.SHA256 == file.sha256 })
	})
	if !isNewMessage && len(uploads) == 0 {
		return nil
	}
	if err := s.checkLimits(ctx, *thread); err != nil {
		return err
	}
	if isNewMessage {
		if err := s.addMessage(ctx, tx, thread, message); err != nil {
			return err
		}
	}
	if err := s.setStatus(ctx, tx, thread, StatusOpen); err != nil {
		return err
	}
	if err := s.addAttachments(ctx, tx, thread, uploads); err != nil {
		return err
	}
	return s.deps.MailOutbox.AddMessages(ctx, tx, composeMail(customer, *thread, message.Body))
}

func (s *Service) checkLimits(ctx context.Context, thread Thread) error {
	if len(thread.Messages) >= maxMessageCount {
		return apperror.Refused("ticket_message_limit", "ticket has %d messages", maxMessageCount).With("maxCount", maxMessageCount)
	}
	rule := messageRule
	if len(thread.Messages) == 0 {
		rule = ticketRule
	}
	return s.deps.Limiter.Consume(ctx, rule, thread.UserID.String())
}

// composeMail quotes the customer's lines, so that they cannot pass for the server's.
// Attachments stay on the server, where an erasure reaches them.
func composeMail(customer user.User, thread Thread, body string) mail.Message {
	var text strings.Builder
	fmt.Fprintf(&text, "Customer: %s, %s\nLanguage: %s\n", customer.FullName, customer.Phone, customer.Language)
	if thread.TransactionReference != "" {
		fmt.Fprintf(&text, "Transaction: %s\n", thread.TransactionReference)
	}
	for _, attachment := range thread.Attachments {
		fmt.Fprintf(&text, "Attachment: %s\n", attachment.Name)
	}
	fmt.Fprintf(&text, "\n> %s\n\n", strings.ReplaceAll(body, "\n", "\n> "))
	fmt.Fprintf(&text, "Read the ticket with `admin ticket show %d`. A reply to this mail does not reach the customer.\n", thread.Number)
	return mail.Message{UserID: customer.ID, Subject: fmt.Sprintf("[Ticket %d] %s", thread.Number, thread.Subject), Text: text.String()}
}
