package loan

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/database"
	"agaseke/server/internal/loan/schedule"
	"agaseke/server/internal/payment"
	"agaseke/server/internal/user"
)

// The bounds of a product's settings.
const (
	minProductAmount          = 1_000
	maxTermMonths             = 60
	maxMonthlyRateBasisPoints = 1_000
	maxFeeBasisPoints         = 2_000
)

// ProductName is a product's name in each language.
type ProductName struct {
	En string `json:"en"`
	Fr string `json:"fr"`
	Rw string `json:"rw"`
}

// Product is a kind of loan that users can apply for.
type Product struct {
	ID                     uuid.UUID
	Code                   string
	Name                   ProductName `gorm:"serializer:json"`
	IsBusiness             bool
	MinAmount              int64
	MaxAmount              int64
	TermsMonths            []int `gorm:"serializer:json"`
	MonthlyRateBasisPoints int64
	FeeBasisPoints         int64
	IsOffered              bool
}

// TableName implements GORM's schema.Tabler.
func (Product) TableName() string { return "loan_products" }

// Localize returns the name in language.
func (n ProductName) Localize(language user.Language) string {
	switch language {
	case user.French:
		return n.Fr
	case user.Kinyarwanda:
		return n.Rw
	default:
		return n.En
	}
}

// ListProducts returns all products, personal ones first.
func ListProducts(ctx context.Context, db *gorm.DB) ([]Product, error) {
	return gorm.G[Product](db).Order("is_business, code").Find(ctx)
}

// UpdateProduct applies change to the product with the given code.
func UpdateProduct(ctx context.Context, tx *database.Tx, code string, change func(*Product)) error {
	product, err := gorm.G[Product](tx.DB, database.RowLock).Where("code = ?", code).Take(ctx)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return apperror.NotFound("not_found", "no product has code %q", code)
	}
	if err != nil {
		return err
	}
	change(&product)
	return SaveProduct(ctx, tx, product)
}

// SaveProduct validates and stores a product. One without an ID is new.
func SaveProduct(ctx context.Context, tx *database.Tx, product Product) error {
	product.TermsMonths = slices.Compact(slices.Sorted(slices.Values(product.TermsMonths)))
	if err := product.validate(); err != nil {
		return err
	}
	if product.ID == uuid.Nil {
		product.ID = database.NewID()
	}
	err := tx.WithContext(ctx).Save(&product).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return fmt.Errorf("a product has code %q already", product.Code)
	}
	return err
}

// CalculateTerms prices a loan of an offered product and writes nothing.
func (s *Service) CalculateTerms(ctx context.Context, productID uuid.UUID, amount int64, termMonths int) (schedule.Terms, error) {
	product, err := s.getOfferedProduct(ctx, productID)
	if err != nil {
		return schedule.Terms{}, err
	}
	return product.calculateTerms(amount, termMonths)
}

// FormatTerms returns the product's terms as "3, 6, 12".
func (p Product) FormatTerms() string {
	texts := make([]string, len(p.TermsMonths))
	for index, termMonths := range p.TermsMonths {
		texts[index] = strconv.Itoa(termMonths)
	}
	return strings.Join(texts, ", ")
}

func (s *Service) getOfferedProduct(ctx context.Context, id uuid.UUID) (Product, error) {
	product, err := gorm.G[Product](s.deps.DB).Where("id = ? AND is_offered", id).Take(ctx)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Product{}, apperror.NotFound("loan_product_unavailable", "product %s is not offered", id)
	}
	return product, err
}

func (p Product) calculateTerms(amount int64, termMonths int) (schedule.Terms, error) {
	if err := payment.CheckAmount(amount, p.MinAmount, p.MaxAmount); err != nil {
		return schedule.Terms{}, err
	}
	if !slices.Contains(p.TermsMonths, termMonths) {
		return schedule.Terms{}, apperror.Invalid("loan_term_invalid", "termMonths %d is not one of %s", termMonths, p.FormatTerms()).
			With("terms", p.FormatTerms())
	}
	return schedule.Terms{
		Amount:                 amount,
		TermMonths:             termMonths,
		MonthlyRateBasisPoints: p.MonthlyRateBasisPoints,
		Fee:                    schedule.ApplyRate(amount, p.FeeBasisPoints),
	}, nil
}

// validate requires TermsMonths in ascending order.
func (p Product) validate() error {
	isBlank := func(text string) bool { return strings.TrimSpace(text) == "" }
	switch {
	case slices.ContainsFunc([]string{p.Code, p.Name.En, p.Name.Fr, p.Name.Rw}, isBlank):
		return errors.New("a product requires a code, and a name in English, French and Kinyarwanda")
	case p.MinAmount < minProductAmount || p.MinAmount > p.MaxAmount || p.MaxAmount > payment.MaxAmount:
		return fmt.Errorf("amount range %d to %d is not within %d to %d", p.MinAmount, p.MaxAmount, minProductAmount, payment.MaxAmount)
	case len(p.TermsMonths) == 0 || p.TermsMonths[0] < 1 || p.TermsMonths[len(p.TermsMonths)-1] > maxTermMonths:
		return fmt.Errorf("terms %v are not one or more of 1 to %d months", p.TermsMonths, maxTermMonths)
	case p.MonthlyRateBasisPoints < 0 || p.MonthlyRateBasisPoints > maxMonthlyRateBasisPoints:
		return fmt.Errorf("monthly rate of %d basis points is outside 0 to %d", p.MonthlyRateBasisPoints, maxMonthlyRateBasisPoints)
	case p.FeeBasisPoints < 0 || p.FeeBasisPoints > maxFeeBasisPoints:
		return fmt.Errorf("fee of %d basis points is outside 0 to %d", p.FeeBasisPoints, maxFeeBasisPoints)
	}
	return nil
}
