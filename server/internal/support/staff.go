package support

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"agaseke/server/internal/database"
	"agaseke/server/internal/notification"
	"agaseke/server/internal/page"
)

// ListByStatus returns a page of all customers' tickets, newest first.
func (s *Service) ListByStatus(ctx context.Context, status Status, request page.Request) (page.Page[Ticket], error) {
	return page.Find[Ticket](s.deps.DB.WithContext(ctx).Where("status = ?", status), request)
}

// GetThreadByNumber returns any customer's ticket.
func (s *Service) GetThreadByNumber(ctx context.Context, number int64) (Thread, error) {
	return findByNumber(ctx, s.deps.DB, gorm.G[Ticket](s.deps.DB), number)
}

// Answer adds support's message to the ticket number, and notifies its customer.
func (s *Service) Answer(ctx context.Context, tx *database.Tx, number int64, text string) error {
	body, err := parseBody(text)
	if err != nil {
		return err
	}
	thread, err := findByNumber(ctx, tx.DB, gorm.G[Ticket](tx.DB, database.RowLock), number)
	if err != nil {
		return err
	}
	if err := s.addMessage(ctx, tx, &thread, Message{IsFromSupport: true, Body: body}); err != nil {
		return err
	}
	if err := s.setStatus(ctx, tx, &thread, StatusAnswered); err != nil {
		return err
	}
	return s.deps.Notifications.Notify(ctx, tx, notification.Request{
		UserID:    thread.UserID,
		Category:  notification.CategorySupport,
		MessageID: "ticket.answered",
		Data:      map[string]any{"Number": thread.Number, "Subject": thread.Subject},
		Subject:   notification.Subject{Type: "ticket", ID: thread.ID},
		SMS:       notification.SMSWhenDisconnected,
	})
}

// Close closes the ticket number.
func (s *Service) Close(ctx context.Context, tx *database.Tx, number int64) error {
	thread, err := findByNumber(ctx, tx.DB, gorm.G[Ticket](tx.DB, database.RowLock), number)
	if err != nil {
		return err
	}
	if thread.Status == StatusClosed {
		return fmt.Errorf("ticket %d is already closed", number)
	}
	return s.setStatus(ctx, tx, &thread, StatusClosed)
}

func findByNumber(ctx context.Context, db *gorm.DB, tickets gorm.Interface[Ticket], number int64) (Thread, error) {
	thread, err := findThread(ctx, db, tickets.Where("number = ?", number))
	if err != nil {
		return Thread{}, fmt.Errorf("ticket %d: %w", number, err)
	}
	return thread, nil
}
