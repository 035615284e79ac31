package transfer

import (
	"context"
	"errors"
	"fmt"
	"regexp"
	"strings"
	"unicode/utf8"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/database"
	"agaseke/server/internal/payment"
)

const maxInstitutionNameLength = 100

var institutionCodePatterns = map[payment.Destination]*regexp.Regexp{
	// An ISO 9362 BIC, with or without its branch.
	payment.DestinationBank:    regexp.MustCompile(`^[A-Z0-9]{4}[A-Z]{2}[A-Z0-9]{2}([A-Z0-9]{3})?$`),
	payment.DestinationEWallet: regexp.MustCompile(`^[A-Z0-9]{2,20}$`),
}

// Institution is a bank or a partner e-wallet.
type Institution struct {
	Code        string `gorm:"primaryKey"`
	Name        string
	Destination payment.Destination
	IsActive    bool
}

// ListInstitutions returns every institution, disabled ones too, in name order.
func ListInstitutions(ctx context.Context, db *gorm.DB) ([]Institution, error) {
	return gorm.G[Institution](db).Order("destination, lower(name)").Find(ctx)
}

// AddInstitution offers an institution to customers. An existing code of the same
// destination is renamed and enabled.
func AddInstitution(ctx context.Context, tx *database.Tx, destination payment.Destination, code, name string) (Institution, error) {
	institution := Institution{Code: normalizeCode(code), Name: strings.TrimSpace(name), Destination: destination, IsActive: true}
	pattern, ok := institutionCodePatterns[destination]
	switch {
	case !ok:
		return Institution{}, fmt.Errorf("kind %q is not bank or ewallet", destination)
	case !pattern.MatchString(institution.Code):
		return Institution{}, fmt.Errorf("code %q is invalid: a bank has a BIC of 8 or 11 characters, and an e-wallet 2 to 20 letters or digits", code)
	case institution.Name == "" || utf8.RuneCountInString(institution.Name) > maxInstitutionNameLength:
		return Institution{}, fmt.Errorf("name is not 1 to %d characters", maxInstitutionNameLength)
	}
	result := tx.WithContext(ctx).Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "code"}},
		DoUpdates: clause.AssignmentColumns([]string{"name", "is_active"}),
		Where:     clause.Where{Exprs: []clause.Expression{gorm.Expr("institutions.destination = excluded.destination")}},
	}).Create(&institution)
	if result.Error == nil && result.RowsAffected == 0 {
		return Institution{}, fmt.Errorf("code %s belongs to an institution that is not of kind %s", institution.Code, destination)
	}
	return institution, result.Error
}

// DisableInstitution refuses new transfers to an institution. Pending ones still settle.
func DisableInstitution(ctx context.Context, tx *database.Tx, code string) error {
	rowCount, err := gorm.G[Institution](tx.DB).Where("code = ?", normalizeCode(code)).Update(ctx, "is_active", false)
	if err == nil && rowCount == 0 {
		return fmt.Errorf("no institution has code %q", code)
	}
	return err
}

func getActiveInstitution(ctx context.Context, db *gorm.DB, destination payment.Destination, code string) (Institution, error) {
	institution, err := gorm.G[Institution](db).Where("code = ? AND destination = ? AND is_active", code, destination).Take(ctx)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Institution{}, apperror.Refused("institution_unavailable", "institutionCode is not an active institution of destination %s", destination)
	}
	return institution, err
}

func normalizeCode(code string) string {
	return strings.ToUpper(strings.TrimSpace(code))
}
