// Package notification stores users' notifications and delivers them by event and by SMS.
package notification

import (
	"encoding/json"
	"strings"
	"time"

	"github.com/google/uuid"

	"agaseke/server/internal/message"
	"agaseke/server/internal/user"
)

// Category is the NotificationCategory schema of openapi.yaml.
type Category string

// The categories.
const (
	CategoryTransactions Category = "transactions"
	CategoryLoans        Category = "loans"
	CategoryRequests     Category = "requests"
	CategoryPromotions   Category = "promotions"
	CategoryAccount      Category = "account"
	CategorySupport      Category = "support"
)

// SMSPolicy says when a notification also goes by SMS.
type SMSPolicy string

// The SMS policies.
const (
	SMSNever            SMSPolicy = ""
	SMSWhenDisconnected SMSPolicy = "when_disconnected"
	SMSAlways           SMSPolicy = "always"
)

// SubjectTransaction is the Subject.Type of a transaction.
const SubjectTransaction = "transaction"

// Subject is the record that a tap on a notification opens. The zero value is none.
type Subject struct {
	Type string    `json:"type"`
	ID   uuid.UUID `json:"id"`
}

// Notification is the Notification schema of openapi.yaml, rendered in one language.
type Notification struct {
	ID        uuid.UUID `json:"id"`
	Category  Category  `json:"category"`
	Title     string    `json:"title"`
	Body      string    `json:"body"`
	Subject   Subject   `json:"subject,omitzero"`
	IsRead    bool      `json:"isRead"`
	CreatedAt time.Time `json:"createdAt"`
}

// record holds no rendered text, so the inbox follows a change of language.
type record struct {
	ID         uuid.UUID
	UserID     uuid.UUID
	Category   Category
	MessageID  string
	Data       string
	Subject    Subject `gorm:"embedded;embeddedPrefix:subject_"`
	PendingSMS SMSPolicy
	IsRead     bool
	CreatedAt  time.Time
}

func (record) TableName() string { return "notifications" }

// GetPageKey implements page.Keyed.
func (r record) GetPageKey() (time.Time, uuid.UUID) { return r.CreatedAt, r.ID }

func (r record) render(language user.Language) Notification {
	title, body := r.renderText(language)
	return Notification{ID: r.ID, Category: r.Category, Title: title, Body: body, Subject: r.Subject, IsRead: r.IsRead, CreatedAt: r.CreatedAt}
}

func (r record) renderText(language user.Language) (title, body string) {
	if r.Category == CategoryPromotions {
		var promotion Promotion
		// SendPromotion encoded Data from a Promotion.
		_ = json.Unmarshal([]byte(r.Data), &promotion)
		return promotion[language].Title, promotion[language].Body
	}
	data := r.decodeData()
	return message.Localize(language, r.MessageID+".title", data), message.Localize(language, r.MessageID+".body", data)
}

func (r record) renderSMS(language user.Language) string {
	if id := r.MessageID + ".sms"; message.Exists(id) {
		return message.Localize(language, id, r.decodeData())
	}
	return message.Localize(language, "notification.sms", map[string]any{"Text": r.render(language).Body})
}

func (r record) decodeData() map[string]any {
	decoder := json.NewDecoder(strings.NewReader(r.Data))
	// Amounts stay exact as json.Number.
	decoder.UseNumber()
	var data map[string]any
	// Notify encoded Data from a map.
	_ = decoder.Decode(&data)
	return data
}
