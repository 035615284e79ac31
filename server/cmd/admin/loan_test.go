package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
	"agaseke/server/internal/partner"
)

func TestLoanListShowsUndecidedApplications(t *testing.T) {
	server := apitest.NewLoanServer(t)
	applicant, borrower := server.CreateApplicant(t), server.CreateBorrower(t)

	output, err := runQuery(t, server, "loan", "list")

	require.NoError(t, err)
	assert.Contains(t, output, applicant.LoanReference)
	assert.NotContains(t, output, borrower.LoanReference)
}

func TestLoanListNamesTheValidStatuses(t *testing.T) {
	_, err := runQuery(t, apitest.NewServer(t), "loan", "list", "--status", "open")

	assert.ErrorContains(t, err, "under_review")
}

func TestLoanShowPrintsTheBorrowerAndTheSchedule(t *testing.T) {
	server := apitest.NewLoanServer(t)
	borrower := server.CreateBorrower(t)

	output, err := runQuery(t, server, "loan", "show", strings.ToLower(borrower.LoanReference))

	require.NoError(t, err)
	assert.Contains(t, output, borrower.Phone)
	assert.Contains(t, output, "2027-02-10: 0 of 22400 paid; due")
}

func TestLoanReviewChangesTheStatus(t *testing.T) {
	server := apitest.NewLoanServer(t)
	applicant := server.CreateApplicant(t)

	requireChange(t, server, "loan", "review", applicant.LoanReference)

	assert.Equal(t, httpapi.LoanStatusUnderReview, applicant.GetLoan(t).Summary.Status)
}

func TestLoanRejectShowsTheReasonToTheBorrower(t *testing.T) {
	server := apitest.NewLoanServer(t)
	applicant := server.CreateApplicant(t)

	requireChange(t, server, "loan", "reject", applicant.LoanReference)

	assert.Equal(t, "Customer request", applicant.GetLoan(t).RejectionReason)
}

func TestLoanApproveUsesTheProgram(t *testing.T) {
	server := apitest.NewLoanServer(t)
	applicant, sponsor := server.CreateApplicant(t), server.CreateUser(t, apitest.WithBalance(5_000))
	requireChange(t, server, "partner", "add", sponsor.Phone)
	requireChange(t, server, "program", "add", "youth", sponsor.Phone, "--interest-share", "25", "--pays-loan-fee")

	output := requireChange(t, server, "loan", "approve", applicant.LoanReference, "--program", "youth")

	assert.Contains(t, output, "has status disbursed")
	assert.EqualValues(t, 120_000, applicant.GetBalance(t))
}

func TestLoanApproveRefusesAClosedProgram(t *testing.T) {
	server := apitest.NewLoanServer(t)
	server.CreatePartner(t, partner.Program{Code: "youth"})
	requireChange(t, server, "program", "change", "youth", "--open=false")

	_, err := runChange(t, server, "loan", "approve", server.CreateApplicant(t).LoanReference, "--program", "youth")

	assert.ErrorContains(t, err, "is closed")
}

func TestProgramAddRefusesANonPartner(t *testing.T) {
	server := apitest.NewServer(t)

	_, err := runChange(t, server, "program", "add", "youth", server.CreateUser(t).Phone, "--interest-share", "25")

	assert.ErrorContains(t, err, "is not a partner")
}

func TestPartnerListShowsUnpaidFees(t *testing.T) {
	server := apitest.NewLoanServer(t)
	server.CreatePartner(t, partner.Program{Code: "youth", InterestShareBasisPoints: 2_500})
	server.CreateSponsoredBorrower(t, "youth").RequireRepayment(t, 22_400)

	output, err := runQuery(t, server, "partner", "list")

	require.NoError(t, err)
	assert.Regexp(t, `1 +0 +112000 +600\n`, output)
}

func TestPartnerRemoveClosesThePrograms(t *testing.T) {
	server := apitest.NewServer(t)
	sponsor := server.CreatePartner(t, partner.Program{Code: "youth"})

	requireChange(t, server, "partner", "remove", sponsor.Phone)

	output, err := runQuery(t, server, "program", "list")
	require.NoError(t, err)
	assert.Regexp(t, `youth .* false +false\n`, output)
	assert.False(t, sponsor.GetHome(t).User.IsPartner)
}

func TestPartnerRemoveRefusesASponsorOfAnActiveLoan(t *testing.T) {
	server := apitest.NewLoanServer(t)
	sponsor := server.CreatePartner(t, partner.Program{Code: "youth"})
	server.CreateSponsoredBorrower(t, "youth")

	_, err := runChange(t, server, "partner", "remove", sponsor.Phone)

	assert.ErrorContains(t, err, "active sponsored loan")
}
