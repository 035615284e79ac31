package loan

import (
	"context"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"

	"agaseke/server/internal/loan/schedule"
	"agaseke/server/internal/page"
)

// SponsoredLoan is all that a sponsor may know of a loan.
type SponsoredLoan struct {
	ID                uuid.UUID
	Reference         string
	BorrowerInitials  string
	ProductName       ProductName `gorm:"serializer:json"`
	Status            Status
	IsLate            bool
	Amount            int64
	OutstandingAmount int64
	CreatedAt         time.Time
	DisbursedAt       time.Time
}

// SponsoredTotals sums a sponsor's loans.
type SponsoredTotals struct {
	LoanCount         int
	ActiveLoanCount   int
	LateLoanCount     int
	DisbursedAmount   int64
	OutstandingAmount int64
}

type sponsoredLoanRow struct {
	SponsoredLoan
	BorrowerName string
}

// GetPageKey implements page.Keyed.
func (r sponsoredLoanRow) GetPageKey() (time.Time, uuid.UUID) { return r.CreatedAt, r.ID }

// sponsoredLoansTable takes today's date and the sponsor's ID.
const sponsoredLoansTable = `(
	SELECT loans.*, balance.*, (SELECT full_name FROM users WHERE users.id = user_id) AS borrower_name
	FROM loans, LATERAL (
		SELECT sum(principal + interest - paid_amount)::bigint AS outstanding_amount,
		       bool_or(paid_amount < principal + interest AND due_date < ?) AS is_late
		FROM installments WHERE loan_id = loans.id
	) balance
	WHERE sponsor_id = ?
) AS sponsored_loans`

// ListSponsored returns a page of the loans that sponsorID sponsors, newest first.
func (s *Service) ListSponsored(ctx context.Context, sponsorID uuid.UUID, request page.Request) (page.Page[SponsoredLoan], error) {
	rows, err := page.Find[sponsoredLoanRow](s.deps.DB.WithContext(ctx).Table(sponsoredLoansTable, schedule.GetDate(s.deps.Clock.Now()), sponsorID), request)
	loans := make([]SponsoredLoan, len(rows.Items))
	for index, row := range rows.Items {
		row.BorrowerInitials = getInitials(row.BorrowerName)
		loans[index] = row.SponsoredLoan
	}
	return page.Page[SponsoredLoan]{Items: loans, NextCursor: rows.NextCursor}, err
}

// SumSponsored returns the totals of the loans that sponsorID sponsors.
func (s *Service) SumSponsored(ctx context.Context, sponsorID uuid.UUID) (totals SponsoredTotals, err error) {
	err = s.deps.DB.WithContext(ctx).Raw(`
		SELECT count(*) AS loan_count,
		       count(*) FILTER (WHERE status = 'disbursed') AS active_loan_count,
		       count(*) FILTER (WHERE is_late) AS late_loan_count,
		       coalesce(sum(amount), 0) AS disbursed_amount,
		       coalesce(sum(outstanding_amount), 0) AS outstanding_amount
		FROM `+sponsoredLoansTable, schedule.GetDate(s.deps.Clock.Now()), sponsorID).Scan(&totals).Error
	return totals, err
}

// getInitials returns the first letters of a name's first and last words.
func getInitials(fullName string) string {
	var letters []rune
	for word := range strings.FieldsSeq(fullName) {
		if index := strings.IndexFunc(word, unicode.IsLetter); index >= 0 {
			letters = append(letters, []rune(word[index:])[0])
		}
	}
	if len(letters) > 2 {
		letters = []rune{letters[0], letters[len(letters)-1]}
	}
	return strings.ToUpper(string(letters))
}
