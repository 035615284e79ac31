package partner

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/database"
	"agaseke/server/internal/user"
)

const maxShareBasisPoints = 10_000

// Program holds the terms on which a partner sponsors loans. They are copied onto each loan.
type Program struct {
	Code                     string `gorm:"primaryKey"`
	PartnerID                uuid.UUID
	InterestShareBasisPoints int64
	PaysLoanFee              bool
	// IsOpen is false once the program sponsors no new loans.
	IsOpen bool
}

// TableName implements GORM's schema.Tabler.
func (Program) TableName() string { return "partner_programs" }

// ListPrograms returns all programs by code.
func ListPrograms(ctx context.Context, db *gorm.DB) ([]Program, error) {
	return gorm.G[Program](db).Order("code").Find(ctx)
}

// GetProgram returns the program with the given code.
func GetProgram(ctx context.Context, db *gorm.DB, code string, clauses ...clause.Expression) (Program, error) {
	program, err := gorm.G[Program](db, clauses...).Where("code = ?", code).Take(ctx)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Program{}, apperror.NotFound("not_found", "no program has code %q", code)
	}
	return program, err
}

// CreateProgram stores a new program.
func CreateProgram(ctx context.Context, tx *database.Tx, program Program) error {
	if err := validateProgram(ctx, tx, program); err != nil {
		return err
	}
	err := gorm.G[Program](tx.DB).Create(ctx, &program)
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return fmt.Errorf("a program has code %q already", program.Code)
	}
	return err
}

// UpdateProgram applies change to the program with the given code.
func UpdateProgram(ctx context.Context, tx *database.Tx, code string, change func(*Program)) error {
	program, err := GetProgram(ctx, tx.DB, code, database.RowLock)
	if err != nil {
		return err
	}
	change(&program)
	if err := validateProgram(ctx, tx, program); err != nil {
		return err
	}
	return tx.WithContext(ctx).Save(&program).Error
}

func validateProgram(ctx context.Context, tx *database.Tx, program Program) error {
	if strings.TrimSpace(program.Code) == "" {
		return errors.New("a program requires a code")
	}
	if share := program.InterestShareBasisPoints; share < 0 || share > maxShareBasisPoints {
		return fmt.Errorf("interest share of %d basis points is outside 0 to %d", share, maxShareBasisPoints)
	}
	account, err := user.Get(ctx, tx.DB, program.PartnerID)
	if err != nil {
		return err
	}
	return CheckPartner(account)
}
