package loan

import (
	"context"
	"errors"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/database"
	"agaseke/server/internal/loan/schedule"
)

// Status is the state of an application or loan.
type Status string

// The statuses. Approval disburses at once, so StatusApproved appears only in a timeline.
const (
	StatusSubmitted   Status = "submitted"
	StatusUnderReview Status = "under_review"
	StatusApproved    Status = "approved"
	StatusRejected    Status = "rejected"
	StatusCancelled   Status = "cancelled"
	StatusDisbursed   Status = "disbursed"
	StatusClosed      Status = "closed"
)

// UndecidedStatuses are those of an application that awaits a decision.
var UndecidedStatuses = []Status{StatusSubmitted, StatusUnderReview}

var openStatuses = []Status{StatusSubmitted, StatusUnderReview, StatusDisbursed}

// StatusChange is a step of a loan's timeline.
type StatusChange struct {
	Status Status    `json:"status"`
	At     time.Time `json:"at"`
}

// Loan is an application and, once approved, the loan itself.
type Loan struct {
	ID          uuid.UUID
	Reference   string
	UserID      uuid.UUID
	ProductID   uuid.UUID
	ProductName ProductName `gorm:"serializer:json"`
	schedule.Terms
	Purpose                 string
	Business                *Business `gorm:"serializer:json"`
	Status                  Status
	Timeline                []StatusChange `gorm:"serializer:json"`
	RejectionReason         string
	SponsorID               uuid.NullUUID
	SponsorShareBasisPoints int64
	// SponsoredFee is the fee that a sponsor paid; Fee is then 0.
	SponsoredFee int64
	CreatedAt    time.Time
	DisbursedAt  *time.Time
	// Installments is empty before disbursement. loadInstallments sets it.
	Installments schedule.Schedule `gorm:"-"`
}

type installmentRow struct {
	LoanID uuid.UUID
	schedule.Installment
	NextNoticeAt *time.Time
}

func (installmentRow) TableName() string { return "installments" }

// GetPageKey implements page.Keyed.
func (l Loan) GetPageKey() (time.Time, uuid.UUID) {
	return l.CreatedAt, l.ID
}

// GetByReference returns any user's loan, with its installments, for operations.
func GetByReference(ctx context.Context, db *gorm.DB, reference string) (Loan, error) {
	return getLoan(ctx, db, gorm.G[Loan](db).Where("reference = ?", strings.ToUpper(strings.TrimSpace(reference))))
}

// lockLoan returns the loan that matches condition, locked until tx ends.
func lockLoan(ctx context.Context, tx *database.Tx, condition string, args ...any) (Loan, error) {
	return getLoan(ctx, tx.DB, gorm.G[Loan](tx.DB, database.RowLock).Where(condition, args...))
}

func getLoan(ctx context.Context, db *gorm.DB, query gorm.ChainInterface[Loan]) (Loan, error) {
	loan, err := query.Take(ctx)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Loan{}, apperror.NotFound("not_found", "loan not found")
	}
	if err != nil {
		return Loan{}, err
	}
	loans := []Loan{loan}
	err = loadInstallments(ctx, db, loans)
	return loans[0], err
}

// loadInstallments sets the Installments of each loan, with one query.
func loadInstallments(ctx context.Context, db *gorm.DB, loans []Loan) error {
	var ids []uuid.UUID
	for _, loan := range loans {
		if loan.DisbursedAt != nil {
			ids = append(ids, loan.ID)
		}
	}
	if len(ids) == 0 {
		return nil
	}
	rows, err := gorm.G[installmentRow](db).Where("loan_id IN ?", ids).Order("loan_id, number").Find(ctx)
	schedules := map[uuid.UUID]schedule.Schedule{}
	for _, row := range rows {
		schedules[row.LoanID] = append(schedules[row.LoanID], row.Installment)
	}
	for index := range loans {
		loans[index].Installments = schedules[loans[index].ID]
	}
	return err
}

// changeStatus adds the statuses to the locked loan's timeline, and stores the loan.
func (s *Service) changeStatus(ctx context.Context, tx *database.Tx, loan *Loan, statuses ...Status) error {
	for _, status := range statuses {
		loan.Status = status
		loan.Timeline = append(loan.Timeline, StatusChange{Status: status, At: s.deps.Clock.Now()})
	}
	s.publishChange(tx, *loan)
	return tx.WithContext(ctx).Save(loan).Error
}

func (l Loan) checkUndecided() error {
	if !slices.Contains(UndecidedStatuses, l.Status) {
		return apperror.Conflict("loan_already_decided", "loan %s has status %s, expected submitted or under_review", l.Reference, l.Status)
	}
	return nil
}

func (l Loan) checkActive() error {
	if l.Status != StatusDisbursed {
		return apperror.Refused("loan_not_active", "loan %s has status %s, expected disbursed", l.Reference, l.Status)
	}
	return nil
}
