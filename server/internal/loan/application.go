package loan

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/auth"
	"agaseke/server/internal/database"
	"agaseke/server/internal/input"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/payment"
)

const (
	maxPurposeLength      = 140
	maxBusinessNameLength = 100
	maxMonthlySales       = 1_000_000_000
	tinLength             = 9
)

// Business describes the business that a small business loan is for.
type Business struct {
	Name         string `json:"name"`
	Sector       string `json:"sector"`
	District     string `json:"district"`
	MonthlySales int64  `json:"monthlySales"`
	TIN          string `json:"tin,omitzero"`
}

// Application is a request for a loan.
type Application struct {
	ProductID  uuid.UUID
	Amount     int64
	TermMonths int
	Purpose    string
	// Business is required for a business product, and ignored for another.
	Business Business
	// ExpectedFee and ExpectedTotalAmount are the key facts that the borrower saw.
	ExpectedFee         int64
	ExpectedTotalAmount int64
	Credential          auth.Credential
}

// Apply submits an application.
func (s *Service) Apply(ctx context.Context, borrower auth.Principal, application Application) (Loan, error) {
	loan, err := s.buildLoan(ctx, borrower.User.ID, application)
	if err != nil {
		return Loan{}, err
	}
	if err := s.deps.Auth.VerifyCredential(ctx, borrower, application.Credential); err != nil {
		return Loan{}, err
	}
	err = database.Transact(ctx, s.deps.DB, func(tx *database.Tx) error {
		// The wallet's lock serializes a user's applications.
		wallets, err := ledger.LockWallets(ctx, tx, loan.UserID)
		if err != nil {
			return err
		}
		openLoans, err := listLoans(ctx, tx.DB, loan.UserID, openStatuses)
		if err != nil {
			return err
		}
		if refusal := findRefusal(wallets[loan.UserID], openLoans, loan.ProductID, loan.CreatedAt); refusal != nil {
			return refusal
		}
		s.publishChange(tx, loan)
		return gorm.G[Loan](tx.DB).Create(ctx, &loan)
	})
	return loan, err
}

// Cancel withdraws the user's undecided application. Cancelling it again changes nothing.
func (s *Service) Cancel(ctx context.Context, userID, id uuid.UUID) (loan Loan, err error) {
	err = database.Transact(ctx, s.deps.DB, func(tx *database.Tx) error {
		loan, err = lockLoan(ctx, tx, "id = ? AND user_id = ?", id, userID)
		if err != nil || loan.Status == StatusCancelled {
			return err
		}
		if err := loan.checkUndecided(); err != nil {
			return err
		}
		return s.changeStatus(ctx, tx, &loan, StatusCancelled)
	})
	return loan, err
}

// findRefusal returns why the wallet's holder cannot apply for the product at now, or nil.
func findRefusal(wallet ledger.Wallet, openLoans []Loan, productID uuid.UUID, now time.Time) *apperror.Error {
	for _, loan := range openLoans {
		if loan.ProductID == productID {
			return apperror.Conflict("loan_application_open", "loan %s of product %s is open", loan.Reference, productID).With("loanId", loan.ID)
		}
	}
	for _, loan := range openLoans {
		if due, _ := loan.Installments.FindNextDue(now); due.IsLate() {
			return apperror.Refused("loan_installment_late", "installment %d of loan %s is late", due.Number, loan.Reference).With("loanId", loan.ID)
		}
	}
	switch {
	case wallet.Status == ledger.WalletFrozen:
		return apperror.Refused("wallet_frozen", "wallet %s is frozen", wallet.UserID)
	case wallet.Status == ledger.WalletClosed:
		return apperror.Refused("wallet_closed", "wallet %s is closed", wallet.UserID)
	case wallet.IsCapped(now):
		return apperror.Refused("loan_blocked_by_pin_reset", "wallet %s is capped after a PIN reset", wallet.UserID)
	}
	return nil
}

// buildLoan validates the application and copies the product's terms onto it.
func (s *Service) buildLoan(ctx context.Context, userID uuid.UUID, application Application) (Loan, error) {
	product, err := s.getOfferedProduct(ctx, application.ProductID)
	if err != nil {
		return Loan{}, err
	}
	now := s.deps.Clock.Now()
	loan := Loan{
		ID:          database.NewID(),
		Reference:   "LN-" + payment.CreateReference(),
		UserID:      userID,
		ProductID:   product.ID,
		ProductName: product.Name,
		Status:      StatusSubmitted,
		Timeline:    []StatusChange{{Status: StatusSubmitted, At: now}},
		CreatedAt:   now,
	}
	if loan.Terms, err = product.calculateTerms(application.Amount, application.TermMonths); err != nil {
		return Loan{}, err
	}
	if loan.Fee != application.ExpectedFee || loan.CalculateTotal() != application.ExpectedTotalAmount {
		return Loan{}, apperror.Conflict("loan_terms_changed", "fee and total are %d and %d, but expectedFee and expectedTotalAmount are %d and %d",
			loan.Fee, loan.CalculateTotal(), application.ExpectedFee, application.ExpectedTotalAmount)
	}
	if loan.Purpose, err = input.ParseText(application.Purpose, "purpose", "loan_purpose_invalid", maxPurposeLength); err != nil {
		return Loan{}, err
	}
	if product.IsBusiness {
		loan.Business, err = parseBusiness(application.Business)
	}
	return loan, err
}

func parseBusiness(business Business) (*Business, error) {
	var err error
	if business.Name, err = input.ParseText(business.Name, "business.name", "business_name_invalid", maxBusinessNameLength); err != nil {
		return nil, err
	}
	if business.MonthlySales < 1 || business.MonthlySales > maxMonthlySales {
		return nil, apperror.Invalid("business_sales_invalid", "business.monthlySales %d is outside 1 to %d", business.MonthlySales, maxMonthlySales).
			With("minAmount", 1).With("maxAmount", maxMonthlySales)
	}
	tin, isNumeric := input.ParseDigits(business.TIN)
	if tin != "" && (!isNumeric || len(tin) != tinLength) {
		return nil, apperror.Invalid("tin_invalid", "business.tin is not %d digits", tinLength)
	}
	business.TIN = tin
	return &business, nil
}
