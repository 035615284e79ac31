package main

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/clock"
	"agaseke/server/internal/httpapi"
	"agaseke/server/internal/user"
)

func TestLoanControlApprovesAListedApplication(t *testing.T) {
	server := apitest.NewLoanServer(t)
	applicant := server.CreateApplicant(t)
	control := httptest.NewServer(newControlHandler(server.Stack))
	defer control.Close()
	var applications []loanApplication
	sendControl(t, control.URL, http.MethodGet, "/loans", "", &applications)
	require.Len(t, applications, 1)

	sendControl(t, control.URL, http.MethodPost, "/loan-decisions", fmt.Sprintf(`{"id": %q, "decision": "approve"}`, applications[0].ID), nil)

	assert.Equal(t, httpapi.LoanStatusDisbursed, applicant.GetLoan(t).Summary.Status)
}

func TestClockControlRunsStandingOrdersBeforeLateNotices(t *testing.T) {
	server := apitest.NewLoanServer(t)
	borrower := server.CreateBorrower(t)
	loan := borrower.GetLoan(t)
	borrower.SaveStandingOrder(t, loan.KeyFacts.InstallmentAmount, server.Clock.Now().In(clock.Kigali).Day())
	control := httptest.NewServer(newControlHandler(server.Stack))
	defer control.Close()
	require.NoError(t, server.DB.Exec(createClockAdvancesTable).Error)

	sendControl(t, control.URL, http.MethodPost, "/clock", fmt.Sprintf(`{"seconds": %d}`, 35*24*60*60), nil)

	assert.NotContains(t, fmt.Sprint(server.ListSMS(t, borrower.Phone)), "was due on")
}

func TestLoanSeedMatchesItsDescriptions(t *testing.T) {
	server := apitest.NewServer(t)

	require.NoError(t, seedLoans(t.Context(), server.Stack))

	server.Clock.Set(clock.System{}.Now())
	borrower, err := user.GetByPhone(t.Context(), server.DB, borrowerSeed.Phone)
	require.NoError(t, err)
	dueLoan, err := server.Loans.FindDueLoan(t.Context(), borrower.ID)
	require.NoError(t, err)
	require.NotNil(t, dueLoan)
	assert.Equal(t, 2, dueLoan.Installments.CountPaid())

	sponsor, err := user.GetByPhone(t.Context(), server.DB, sponsorSeed.Phone)
	require.NoError(t, err)
	totals, err := server.Loans.SumSponsored(t.Context(), sponsor.ID)
	require.NoError(t, err)
	assert.Equal(t, []int{4, 3, 1}, []int{totals.LoanCount, totals.ActiveLoanCount, totals.LateLoanCount})
}
