package notification

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"unicode/utf8"

	"github.com/google/uuid"

	"agaseke/server/internal/database"
	"agaseke/server/internal/event"
	"agaseke/server/internal/input"
	"agaseke/server/internal/user"
)

const (
	maxPromotionTitleLength = 60
	maxPromotionBodyLength  = 240
)

// PromotionText is a promotion in one language.
type PromotionText struct {
	Title string `json:"title"`
	Body  string `json:"body"`
}

// Promotion is a text in each language.
type Promotion map[user.Language]PromotionText

func (p Promotion) normalize() (Promotion, error) {
	normalized := Promotion{}
	for _, language := range []user.Language{user.English, user.French, user.Kinyarwanda} {
		title, body := input.NormalizeText(p[language].Title), input.NormalizeText(p[language].Body)
		if title == "" || utf8.RuneCountInString(title) > maxPromotionTitleLength {
			return nil, fmt.Errorf("the title in %s must have 1 to %d characters", language, maxPromotionTitleLength)
		}
		if body == "" || utf8.RuneCountInString(body) > maxPromotionBodyLength {
			return nil, fmt.Errorf("the body in %s must have 1 to %d characters", language, maxPromotionBodyLength)
		}
		normalized[language] = PromotionText{Title: title, Body: body}
	}
	return normalized, nil
}

// SendPromotion notifies every user who opted in, in constant memory, and returns their count.
func (s *Service) SendPromotion(ctx context.Context, tx *database.Tx, promotion Promotion) (int64, error) {
	promotion, err := promotion.normalize()
	if err != nil {
		return 0, err
	}
	// A map of strings always encodes.
	data, _ := json.Marshal(promotion)
	// A promotion has no message in the catalogs, so MessageID identifies this sending.
	template := record{Category: CategoryPromotions, MessageID: uuid.NewString(), Data: string(data), CreatedAt: s.clock.Now()}
	insertion := tx.WithContext(ctx).Exec(`
		INSERT INTO notifications (id, user_id, category, message_id, data, subject_type, subject_id, pending_sms, created_at)
		SELECT gen_random_uuid(), user_id, category, ?, ?, '', ?, '', ?
		FROM notification_preferences WHERE category = 'promotions' AND is_enabled`,
		template.MessageID, template.Data, uuid.Nil, template.CreatedAt)
	tx.AfterCommit(func() {
		if err := s.publishPromotion(ctx, template); err != nil {
			slog.WarnContext(ctx, "publish promotion", "error", err)
		}
	})
	return insertion.RowsAffected, insertion.Error
}

// publishPromotion streams the recipients, no faster than the event bus takes their events.
func (s *Service) publishPromotion(ctx context.Context, row record) error {
	recipients, err := s.db.WithContext(ctx).Raw(`
		SELECT n.id, n.user_id, users.language
		FROM notification_preferences p
		JOIN notifications n ON n.user_id = p.user_id AND n.created_at = ? AND n.message_id = ?
		JOIN users ON users.id = p.user_id
		WHERE p.category = 'promotions' AND p.is_enabled`, row.CreatedAt, row.MessageID).Rows()
	if err != nil {
		return err
	}
	defer recipients.Close()
	for recipients.Next() {
		var language user.Language
		if err := recipients.Scan(&row.ID, &row.UserID, &language); err != nil {
			return err
		}
		if err := s.events.WaitForCapacity(ctx); err != nil {
			return err
		}
		s.events.Publish(row.UserID, event.Event{ChangedTags: []string{event.TagNotification}, Notification: row.render(language)})
	}
	return recipients.Err()
}
