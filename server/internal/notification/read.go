package notification

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// HasUnread reports whether the user has an unread notification.
func (s *Service) HasUnread(ctx context.Context, userID uuid.UUID) (hasUnread bool, err error) {
	err = s.db.WithContext(ctx).Raw("SELECT EXISTS (SELECT FROM notifications WHERE user_id = ? AND NOT is_read)", userID).Scan(&hasUnread).Error
	return hasUnread, err
}

// MarkRead marks the user's notification newestID and all older ones as read.
// One that arrived after the user loaded the inbox stays unread.
func (s *Service) MarkRead(ctx context.Context, userID, newestID uuid.UUID) error {
	newest, err := gorm.G[record](s.db).Where("id = ? AND user_id = ?", newestID, userID).Take(ctx)
	if err != nil {
		return err
	}
	_, err = gorm.G[record](s.db).Where("user_id = ? AND NOT is_read AND (created_at, id) <= (?, ?)", userID, newest.CreatedAt, newest.ID).
		Update(ctx, "is_read", true)
	return err
}
