package main

import (
	"context"
	"net/http"

	"github.com/google/uuid"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/database"
	"agaseke/server/internal/loan"
	"agaseke/server/internal/page"
	"agaseke/server/internal/partner"
	"agaseke/server/internal/user"
)

const maxListedApplicationCount = 100

type loanApplication struct {
	ID           uuid.UUID   `json:"id"`
	Reference    string      `json:"reference"`
	BorrowerName string      `json:"borrowerName"`
	Phone        string      `json:"phone"`
	ProductName  string      `json:"productName"`
	Amount       int64       `json:"amount"`
	TermMonths   int         `json:"termMonths"`
	Status       loan.Status `json:"status"`
}

type loanDecision struct {
	ID          uuid.UUID `json:"id"`
	Decision    string    `json:"decision"`
	Reason      string    `json:"reason"`
	ProgramCode string    `json:"programCode"`
}

type programRequest struct {
	Phone                    string `json:"phone"`
	InterestShareBasisPoints int64  `json:"interestShareBasisPoints"`
	PaysLoanFee              bool   `json:"paysLoanFee"`
}

func (c *controls) addLoanRoutes() {
	c.Handle("GET /dev/loans", handleQuery(c.listLoanApplications))
	c.Handle("POST /dev/loan-decisions", handleCommand(c.decideLoan))
	c.Handle("GET /dev/programs", handleQuery(c.listProgramCodes))
	c.Handle("POST /dev/programs", handleCommand(c.createProgram))
}

func (c *controls) listLoanApplications(request *http.Request) (any, error) {
	undecided, err := loan.ListByStatus(request.Context(), c.stack.DB, loan.UndecidedStatuses, page.Request{Limit: maxListedApplicationCount})
	if err != nil {
		return nil, err
	}
	applications := make([]loanApplication, len(undecided.Items))
	for index, record := range undecided.Items {
		borrower, err := user.Get(request.Context(), c.stack.DB, record.UserID)
		if err != nil {
			return nil, err
		}
		applications[index] = loanApplication{
			ID:           record.ID,
			Reference:    record.Reference,
			BorrowerName: borrower.FullName,
			Phone:        borrower.Phone,
			ProductName:  record.ProductName.En,
			Amount:       record.Amount,
			TermMonths:   record.TermMonths,
			Status:       record.Status,
		}
	}
	return applications, nil
}

func (c *controls) decideLoan(ctx context.Context, request loanDecision) (any, error) {
	err := database.Transact(ctx, c.stack.DB, func(tx *database.Tx) error {
		switch request.Decision {
		case "review":
			return c.stack.Loans.Review(ctx, tx, request.ID)
		case "approve":
			return c.stack.Loans.Approve(ctx, tx, request.ID, request.ProgramCode)
		case "reject":
			return c.stack.Loans.Reject(ctx, tx, request.ID, request.Reason)
		default:
			return apperror.Invalid("invalid_request", "decision %q is not review, approve or reject", request.Decision)
		}
	})
	return struct{}{}, err
}

func (c *controls) listProgramCodes(request *http.Request) (any, error) {
	programs, err := partner.ListPrograms(request.Context(), c.stack.DB)
	codes := []string{}
	for _, program := range programs {
		if program.IsOpen {
			codes = append(codes, program.Code)
		}
	}
	return codes, err
}

// createProgram makes an account a partner, with a program named after its phone number.
func (c *controls) createProgram(ctx context.Context, request programRequest) (any, error) {
	account, err := user.GetByPhone(ctx, c.stack.DB, request.Phone)
	if err != nil {
		return nil, err
	}
	program := partner.Program{
		Code:                     "program" + account.Phone,
		PartnerID:                account.ID,
		InterestShareBasisPoints: request.InterestShareBasisPoints,
		PaysLoanFee:              request.PaysLoanFee,
	}
	return map[string]string{"programCode": program.Code}, c.stack.CreateProgram(ctx, program)
}
