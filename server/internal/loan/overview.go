package loan

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/page"
)

const (
	maxEndedLoanCount = 20
	dueSoonDays       = 7
	newestFirst       = "created_at DESC, id DESC"
)

// Offer is a product as one user sees it.
type Offer struct {
	Product
	// Refusal is why the user cannot apply now, or nil.
	Refusal *apperror.Error
}

// Overview is the content of the Loans tab. Each list of loans is newest first.
type Overview struct {
	Offers       []Offer
	Applications []Loan
	ActiveLoans  []Loan
	ClosedLoans  []Loan
}

// Obligations are the loans that keep an account from being deleted.
type Obligations struct {
	HasOpenApplication     bool
	HasActiveLoan          bool
	HasActiveSponsoredLoan bool
	HasUnpaidPartnerFees   bool
}

// Get returns one of the user's loans, with its installments.
func (s *Service) Get(ctx context.Context, userID, id uuid.UUID) (Loan, error) {
	return getLoan(ctx, s.deps.DB, gorm.G[Loan](s.deps.DB).Where("id = ? AND user_id = ?", id, userID))
}

// GetOverview returns the offered products, the user's open loans and the newest ended ones.
func (s *Service) GetOverview(ctx context.Context, userID uuid.UUID) (Overview, error) {
	var loans []Loan
	err := s.deps.DB.WithContext(ctx).Raw(`
		(SELECT * FROM loans WHERE user_id = @user AND status IN @open) UNION ALL
		(SELECT * FROM loans WHERE user_id = @user AND status IN ('rejected', 'cancelled') ORDER BY `+newestFirst+` LIMIT @limit) UNION ALL
		(SELECT * FROM loans WHERE user_id = @user AND status = 'closed' ORDER BY `+newestFirst+` LIMIT @limit)
		ORDER BY `+newestFirst, map[string]any{"user": userID, "open": openStatuses, "limit": maxEndedLoanCount}).Scan(&loans).Error
	if err != nil {
		return Overview{}, err
	}
	if err := loadInstallments(ctx, s.deps.DB, loans); err != nil {
		return Overview{}, err
	}
	offers, err := s.listOffers(ctx, userID, filterByStatus(loans, openStatuses...))
	return Overview{
		Offers:       offers,
		Applications: filterByStatus(loans, StatusSubmitted, StatusUnderReview, StatusRejected, StatusCancelled),
		ActiveLoans:  filterByStatus(loans, StatusDisbursed),
		ClosedLoans:  filterByStatus(loans, StatusClosed),
	}, err
}

// FindDueLoan returns the user's loan with the oldest installment that is late or due soon, or nil.
func (s *Service) FindDueLoan(ctx context.Context, userID uuid.UUID) (*Loan, error) {
	loans, err := listLoans(ctx, s.deps.DB, userID, []Status{StatusDisbursed})
	var dueLoan *Loan
	minDaysUntilDue := dueSoonDays
	for _, loan := range loans {
		if due, ok := loan.Installments.FindNextDue(s.deps.Clock.Now()); ok && due.DaysUntilDue <= minDaysUntilDue {
			dueLoan, minDaysUntilDue = &loan, due.DaysUntilDue
		}
	}
	return dueLoan, err
}

// ListByStatus returns a page of all users' loans, with their installments, for operations.
func ListByStatus(ctx context.Context, db *gorm.DB, statuses []Status, request page.Request) (page.Page[Loan], error) {
	result, err := page.Find[Loan](db.WithContext(ctx).Where("status IN ?", statuses), request)
	if err != nil {
		return result, err
	}
	return result, loadInstallments(ctx, db, result.Items)
}

// GetObligations returns the user's obligations. None can arise while the caller holds the user's wallet lock.
func GetObligations(ctx context.Context, db *gorm.DB, userID uuid.UUID) (obligations Obligations, err error) {
	err = db.WithContext(ctx).Raw(`
		SELECT EXISTS (SELECT FROM loans WHERE user_id = @user AND status IN @undecided) AS has_open_application,
		       EXISTS (SELECT FROM loans WHERE user_id = @user AND status = 'disbursed') AS has_active_loan,
		       EXISTS (SELECT FROM loans WHERE sponsor_id = @user AND status = 'disbursed') AS has_active_sponsored_loan,
		       EXISTS (SELECT FROM partner_fees WHERE partner_id = @user AND kind = 'earned' AND NOT is_paid_out) AS has_unpaid_partner_fees`,
		map[string]any{"user": userID, "undecided": UndecidedStatuses}).Scan(&obligations).Error
	return obligations, err
}

func (s *Service) listOffers(ctx context.Context, userID uuid.UUID, openLoans []Loan) ([]Offer, error) {
	products, err := ListProducts(ctx, s.deps.DB)
	if err != nil {
		return nil, err
	}
	wallet, err := ledger.GetWallet(ctx, s.deps.DB, userID)
	var offers []Offer
	for _, product := range products {
		if product.IsOffered {
			offers = append(offers, Offer{Product: product, Refusal: findRefusal(wallet, openLoans, product.ID, s.deps.Clock.Now())})
		}
	}
	return offers, err
}

func listLoans(ctx context.Context, db *gorm.DB, userID uuid.UUID, statuses []Status) ([]Loan, error) {
	loans, err := gorm.G[Loan](db).Where("user_id = ? AND status IN ?", userID, statuses).Order(newestFirst).Find(ctx)
	if err != nil {
		return nil, err
	}
	return loans, loadInstallments(ctx, db, loans)
}

func filterByStatus(loans []Loan, statuses ...Status) []Loan {
	return slices.DeleteFunc(slices.Clone(loans), func(loan Loan) bool { return !slices.Contains(statuses, loan.Status) })
}
