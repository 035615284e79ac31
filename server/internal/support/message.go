package support

import (
	"context"
	"strings"
	"unicode/utf8"

	"gorm.io/gorm"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/database"
	"agaseke/server/internal/input"
)

const (
	maxSubjectLength = 100
	maxBodyLength    = 4000
	tagTicket        = "Ticket"
)

func parseSubject(text string) (string, error) {
	return checkLength("subject", input.NormalizeText(text), maxSubjectLength)
}

// parseBody normalizes each line, and keeps the line breaks between them.
func parseBody(text string) (string, error) {
	var lines []string
	for line := range strings.Lines(text) {
		lines = append(lines, input.NormalizeText(line))
	}
	return checkLength("body", strings.TrimSpace(strings.Join(lines, "\n")), maxBodyLength)
}

func checkLength(field, text string, maxLength int) (string, error) {
	if text == "" || utf8.RuneCountInString(text) > maxLength {
		return "", apperror.Invalid("ticket_"+field+"_invalid", "%s must have 1 to %d characters", field, maxLength).With("maxLength", maxLength)
	}
	return text, nil
}

// addMessage appends message to a locked thread.
func (s *Service) addMessage(ctx context.Context, tx *database.Tx, thread *Thread, message Message) error {
	message.ID = database.NewID()
	message.TicketID = thread.ID
	message.Position = len(thread.Messages)
	message.CreatedAt = s.deps.Clock.Now()
	thread.Messages = append(thread.Messages, message)
	return gorm.G[Message](tx.DB).Create(ctx, &message)
}

func (s *Service) setStatus(ctx context.Context, tx *database.Tx, thread *Thread, status Status) error {
	thread.Status = status
	s.deps.Events.PublishChange(tx, thread.UserID, tagTicket)
	_, err := gorm.G[Ticket](tx.DB).Where("id = ?", thread.ID).Update(ctx, "status", status)
	return err
}
