// Package page implements keyset pagination over (created_at, id), newest first.
package page

import (
	"cmp"
	"fmt"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/apperror"
)

const defaultLimit = 30

// Request selects a page. The zero value is the first page at the default limit.
type Request struct {
	Cursor string
	Limit  int
}

func (r Request) getLimit() int {
	return cmp.Or(r.Limit, defaultLimit)
}

// Page is a slice of a list. NextCursor is empty on the last page.
type Page[Row any] struct {
	Items      []Row
	NextCursor string
}

// Keyed is a row of a table with created_at and id columns.
type Keyed interface {
	GetPageKey() (createdAt time.Time, id uuid.UUID)
}

// Apply orders query and restricts it to the requested page, plus one row that reveals a next page.
func Apply(query *gorm.DB, request Request) (*gorm.DB, error) {
	if request.Cursor != "" {
		createdAt, id, err := parseCursor(request.Cursor)
		if err != nil {
			return nil, err
		}
		query = query.Where("(created_at, id) < (?, ?)", createdAt, id)
	}
	return query.Order("created_at DESC, id DESC").Limit(request.getLimit() + 1), nil
}

// Find returns the requested page of query's rows.
func Find[Row Keyed](query *gorm.DB, request Request) (Page[Row], error) {
	query, err := Apply(query, request)
	if err != nil {
		return Page[Row]{}, err
	}
	var rows []Row
	if err := query.Find(&rows).Error; err != nil {
		return Page[Row]{}, err
	}
	limit := request.getLimit()
	if len(rows) <= limit {
		return Page[Row]{Items: rows}, nil
	}
	createdAt, id := rows[limit-1].GetPageKey()
	return Page[Row]{Items: rows[:limit], NextCursor: fmt.Sprintf("%d_%s", createdAt.UnixMicro(), id)}, nil
}

func parseCursor(cursor string) (time.Time, uuid.UUID, error) {
	timeText, idText, _ := strings.Cut(cursor, "_")
	// 56 bits keep the time inside PostgreSQL's range.
	microseconds, timeErr := strconv.ParseInt(timeText, 10, 56)
	id, idErr := uuid.Parse(idText)
	if timeErr != nil || idErr != nil {
		return time.Time{}, uuid.Nil, apperror.Invalid("invalid_request", "cursor is not a nextCursor value")
	}
	return time.UnixMicro(microseconds), id, nil
}
