// Package audit keeps the append-only record of the changes that operations make.
package audit

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/database"
	"agaseke/server/internal/page"
)

// Record says who changed what, and why.
type Record struct {
	ID       uuid.UUID
	Operator string
	Reason   string
	// Action is the command, such as "wallet freeze".
	Action    string
	Arguments []string `gorm:"serializer:json"`
	CreatedAt time.Time
}

// TableName implements GORM's schema.Tabler.
func (Record) TableName() string {
	return "audit_records"
}

// GetPageKey implements page.Keyed.
func (r Record) GetPageKey() (time.Time, uuid.UUID) {
	return r.CreatedAt, r.ID
}

// Write stores the record in the transaction of the change that it describes.
func Write(ctx context.Context, tx *database.Tx, record Record) error {
	record.ID = database.NewID()
	return gorm.G[Record](tx.DB).Create(ctx, &record)
}

// List returns a page of records, newest first.
func List(ctx context.Context, db *gorm.DB, request page.Request) (page.Page[Record], error) {
	return page.Find[Record](db.WithContext(ctx), request)
}
