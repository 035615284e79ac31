package apitest

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"agaseke/server/dev/fixture"
	"agaseke/server/internal/app"
	"agaseke/server/internal/auth"
	"agaseke/server/internal/clock"
	"agaseke/server/internal/httpapi"
	"agaseke/server/internal/partner"
)

// Borrower is a user with an application or a loan.
type Borrower struct {
	*User
	LoanID        uuid.UUID
	LoanReference string
}

// NewLoanServer starts a server that offers the fixture's loan products.
func NewLoanServer(t testing.TB) *Server {
	t.Helper()
	server := NewServer(t)
	require.NoError(t, server.CreateLoanProducts(t.Context()))
	return server
}

// StartInstance starts the worker of another instance on the same database and Redis.
func (s *Server) StartInstance(t testing.TB) *app.App {
	t.Helper()
	instance := app.New(s.Config, s.Dependencies)
	stopWorker, err := instance.StartWorker()
	require.NoError(t, err)
	t.Cleanup(func() {
		stopWorker()
		instance.Close()
	})
	return instance
}

// AdvanceClockTo is AdvanceClock to a Kigali time such as "2027-02-10 06:00".
// It then signs the users in again, because a session lasts 30 days.
func (s *Server) AdvanceClockTo(t testing.TB, kigaliTime string, users ...*User) {
	t.Helper()
	s.AdvanceClock(t, ParseKigaliTime(t, kigaliTime).Sub(s.Clock.Now())+time.Second)
	s.RenewSessions(t, users...)
}

// RenewSessions signs the users in again.
func (s *Server) RenewSessions(t testing.TB, users ...*User) {
	t.Helper()
	for _, account := range users {
		session, err := s.Auth.SignIn(t.Context(), auth.SignInRequest{
			Phone:       account.Phone,
			Credential:  auth.Credential{PIN: account.PIN},
			DeviceToken: account.DeviceToken,
		})
		require.NoError(t, err)
		account.SessionToken, account.DeviceToken = session.SessionToken, session.DeviceToken
		account.Client = account.WithToken(session.SessionToken)
	}
}

// ParseKigaliTime parses a time such as "2027-02-10 06:00", and returns it in UTC.
func ParseKigaliTime(t testing.TB, text string) time.Time {
	t.Helper()
	instant, err := time.ParseInLocation("2006-01-02 15:04", text, clock.Kigali)
	require.NoError(t, err)
	return instant.UTC()
}

// CreateApplicant creates a user who has applied for 120,000 over 6 months, at 2% a month and a 2% fee.
func (s *Server) CreateApplicant(t testing.TB, userOptions ...UserOption) *Borrower {
	t.Helper()
	account := s.CreateUser(t, userOptions...)
	application, err := s.ApplyForLoan(t.Context(), account.Account, fixture.PersonalProduct, 120_000, 6)
	require.NoError(t, err)
	return &Borrower{User: account, LoanID: application.ID, LoanReference: application.Reference}
}

// CreateBorrower is CreateApplicant with an approval: the wallet gains 117,600, and six
// installments of 22,400 are due from 10 February.
func (s *Server) CreateBorrower(t testing.TB, userOptions ...UserOption) *Borrower {
	t.Helper()
	return s.CreateSponsoredBorrower(t, "", userOptions...)
}

// CreateSponsoredBorrower is CreateBorrower under the program.
func (s *Server) CreateSponsoredBorrower(t testing.TB, programCode string, userOptions ...UserOption) *Borrower {
	t.Helper()
	borrower := s.CreateApplicant(t, userOptions...)
	require.NoError(t, s.ApproveLoan(t.Context(), borrower.LoanID, programCode))
	return borrower
}

// CreatePartner creates a partner with the program.
func (s *Server) CreatePartner(t testing.TB, program partner.Program, userOptions ...UserOption) *User {
	t.Helper()
	account := s.CreateUser(t, userOptions...)
	program.PartnerID = account.ID
	require.NoError(t, s.CreateProgram(t.Context(), program))
	return account
}

// GetLoanPath returns the path of the loan's resource.
func (b *Borrower) GetLoanPath() string {
	return "/v1/loans/" + b.LoanID.String()
}

// GetLoan reads the application or loan.
func (b *Borrower) GetLoan(t testing.TB) httpapi.Loan {
	t.Helper()
	return Decode[httpapi.Loan](t, b.Get(t, b.GetLoanPath()))
}

// Repay submits a repayment.
func (b *Borrower) Repay(t testing.TB, amount int64) Response {
	t.Helper()
	return b.Pay(t, NewDetails(httpapi.PaymentTypeLoanRepayment, b.LoanReference, amount))
}

// RequireRepayment makes a repayment that must succeed.
func (b *Borrower) RequireRepayment(t testing.TB, amount int64) httpapi.Transaction {
	t.Helper()
	return Decode[httpapi.Transaction](t, b.Repay(t, amount))
}

// SaveStandingOrder enables or changes the standing order.
func (b *Borrower) SaveStandingOrder(t testing.TB, amount int64, dayOfMonth int) Response {
	t.Helper()
	update := httpapi.StandingOrderUpdate{Amount: amount, DayOfMonth: dayOfMonth, Credential: httpapi.Credential{Pin: b.PIN}}
	return b.Send(t, http.MethodPut, b.GetLoanPath()+"/standing-order", update)
}
