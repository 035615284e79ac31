package notification

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// Preferences says which categories alert a user. A notification of a category that is off
// only goes to the inbox, unless its policy is SMSAlways. A promotion is not sent at all.
type Preferences map[Category]bool

type preference struct {
	UserID    uuid.UUID `gorm:"primaryKey"`
	Category  Category  `gorm:"primaryKey"`
	IsEnabled bool
}

func (preference) TableName() string { return "notification_preferences" }

// GetPreferences returns the user's choice, or the default, for each category that can be turned off.
func (s *Service) GetPreferences(ctx context.Context, userID uuid.UUID) (Preferences, error) {
	rows, err := gorm.G[preference](s.db).Where("user_id = ?", userID).Find(ctx)
	preferences := Preferences{CategoryTransactions: true, CategoryLoans: true, CategoryRequests: true, CategoryPromotions: false}
	for _, row := range rows {
		preferences[row.Category] = row.IsEnabled
	}
	return preferences, err
}

// SetPreferences stores the user's choice for each category that can be turned off.
func (s *Service) SetPreferences(ctx context.Context, userID uuid.UUID, preferences Preferences) error {
	var rows []preference
	// A fixed order keeps two concurrent calls from deadlocking.
	for _, category := range []Category{CategoryTransactions, CategoryLoans, CategoryRequests, CategoryPromotions} {
		rows = append(rows, preference{UserID: userID, Category: category, IsEnabled: preferences[category]})
	}
	return s.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&rows).Error
}
