package partner_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/apperror"
	"agaseke/server/internal/httpapi"
	"agaseke/server/internal/loan"
	"agaseke/server/internal/partner"
)

const dashboardPath = "/v1/partner-dashboard"

var (
	shareProgram = partner.Program{Code: "share", InterestShareBasisPoints: 2_500}
	feeProgram   = partner.Program{Code: "fee", PaysLoanFee: true}
)

func getDashboard(t *testing.T, sponsor *apitest.User) httpapi.PartnerDashboard {
	t.Helper()
	return apitest.Decode[httpapi.PartnerDashboard](t, sponsor.Get(t, dashboardPath))
}

// createEarnedFee returns a sponsor who has earned 600 in January.
func createEarnedFee(t *testing.T) (*apitest.Server, *apitest.User) {
	t.Helper()
	server := apitest.NewLoanServer(t)
	sponsor := server.CreatePartner(t, shareProgram)
	server.CreateSponsoredBorrower(t, shareProgram.Code).RequireRepayment(t, 22_400)
	return server, sponsor
}

func TestNonPartnerReadsNoSponsoredLoans(t *testing.T) {
	t.Parallel()
	server, _ := createEarnedFee(t)
	account := server.CreateUser(t)

	assert.False(t, account.GetHome(t).User.IsPartner)
	assert.Equal(t, "not_found", account.Get(t, dashboardPath).ErrorCode)
	assert.Equal(t, "not_found", account.Get(t, "/v1/sponsored-loans").ErrorCode)
}

func TestPartnerReadsNoOtherPartnersLoans(t *testing.T) {
	t.Parallel()
	server, _ := createEarnedFee(t)

	dashboard := getDashboard(t, server.CreatePartner(t, feeProgram))

	assert.Empty(t, dashboard.Loans.Items)
	assert.Zero(t, dashboard.LoanCount)
	assert.Zero(t, dashboard.TotalFees)
}

func TestPartnerSeesOnlyTheBorrowersInitials(t *testing.T) {
	t.Parallel()
	server := apitest.NewLoanServer(t)
	sponsor := server.CreatePartner(t, shareProgram)
	borrower := server.CreateSponsoredBorrower(t, shareProgram.Code, apitest.WithName("émile de Dieu N'Gabo"))

	response := sponsor.Get(t, dashboardPath)

	assert.Equal(t, "ÉN", apitest.Decode[httpapi.PartnerDashboard](t, response).Loans.Items[0].BorrowerInitials)
	for _, personalData := range []string{"Gabo", borrower.Phone[4:], borrower.ID.String()} {
		assert.NotContains(t, string(response.Body), personalData)
	}
	assert.Equal(t, "not_found", sponsor.Get(t, borrower.GetLoanPath()).ErrorCode)
}

func TestDashboardTotalsItsLoans(t *testing.T) {
	t.Parallel()
	server, sponsor := createEarnedFee(t)
	server.CreateSponsoredBorrower(t, shareProgram.Code)
	server.CreateSponsoredBorrower(t, shareProgram.Code, apitest.WithBalance(20_000)).RequireRepayment(t, 134_400)
	server.AdvanceClockTo(t, "2027-02-11 00:00", sponsor)

	actual := getDashboard(t, sponsor)

	assert.Equal(t, []int{3, 2, 1}, []int{actual.LoanCount, actual.ActiveLoanCount, actual.LateLoanCount})
	assert.Equal(t, []int64{360_000, 112_000 + 134_400}, []int64{actual.DisbursedAmount, actual.OutstandingAmount})
	assert.True(t, actual.Loans.Items[1].IsLate)
}

func TestSponsoredLoansArePaged(t *testing.T) {
	t.Parallel()
	server, sponsor := createEarnedFee(t)
	server.CreateSponsoredBorrower(t, shareProgram.Code)

	first := apitest.Decode[httpapi.SponsoredLoanPage](t, sponsor.Get(t, "/v1/sponsored-loans?limit=1"))
	second := apitest.Decode[httpapi.SponsoredLoanPage](t, sponsor.Get(t, "/v1/sponsored-loans?limit=1&cursor="+first.NextCursor))

	assert.EqualValues(t, 134_400, first.Items[0].OutstandingAmount)
	assert.EqualValues(t, 112_000, second.Items[0].OutstandingAmount)
	assert.Empty(t, second.NextCursor)
}

func TestFeeAccruesAsInterestIsRepaid(t *testing.T) {
	t.Parallel()
	_, sponsor := createEarnedFee(t)

	dashboard := getDashboard(t, sponsor)

	require.Len(t, dashboard.Months, 12)
	assert.Equal(t, httpapi.PartnerFeeMonth{Month: "2027-01", Fees: httpapi.PartnerFeeSums{EarnedAmount: 600}}, dashboard.Months[11])
	assert.Equal(t, "2027-02-01", dashboard.NextPayoutDate.String())
}

func TestSmallRepaymentsEarnTheSameShare(t *testing.T) {
	t.Parallel()
	server := apitest.NewLoanServer(t)
	sponsor := server.CreatePartner(t, shareProgram)
	borrower := server.CreateSponsoredBorrower(t, shareProgram.Code)

	for range 4 {
		borrower.RequireRepayment(t, 1)
	}

	assert.EqualValues(t, 1, getDashboard(t, sponsor).TotalFees.EarnedAmount)
}

func TestFeesAreNotPaidOutBeforeTheMonthEnds(t *testing.T) {
	t.Parallel()
	server, sponsor := createEarnedFee(t)

	server.AdvanceClockTo(t, "2027-01-31 23:00")

	obligations, err := loan.GetObligations(t.Context(), server.DB, sponsor.ID)
	require.NoError(t, err)
	assert.Equal(t, loan.Obligations{HasActiveSponsoredLoan: true, HasUnpaidPartnerFees: true}, obligations)
	assert.Zero(t, sponsor.GetBalance(t))
}

func TestConcurrentPayoutsPayAMonthOnce(t *testing.T) {
	t.Parallel()
	server, sponsor := createEarnedFee(t)
	server.Clock.Set(apitest.ParseKigaliTime(t, "2027-02-01 00:01"))

	errs := apitest.RunConcurrently(3, func(int) error { return server.Partners.PayOutFees(t.Context()) })

	assert.Equal(t, []error{nil, nil, nil}, errs)
	assert.EqualValues(t, 600, sponsor.GetBalance(t))
	assert.Equal(t, httpapi.PartnerFeeSums{EarnedAmount: 600, PaidOutAmount: 600}, getDashboard(t, sponsor).TotalFees)
	assert.Contains(t, server.ListSMS(t, sponsor.Phone)[0], "for 01/2027, 600 RWF")
}

func TestSponsorPaysTheLoanFee(t *testing.T) {
	t.Parallel()
	server := apitest.NewLoanServer(t)
	sponsor := server.CreatePartner(t, feeProgram, apitest.WithBalance(3_000))

	borrower := server.CreateSponsoredBorrower(t, feeProgram.Code)

	assert.EqualValues(t, 120_000, borrower.GetBalance(t))
	assert.Equal(t, 4005, borrower.GetLoan(t).KeyFacts.AprBasisPoints)
	assert.EqualValues(t, 600, sponsor.GetBalance(t))
	assert.Equal(t, httpapi.PartnerFeeSums{PaidAmount: 2_400}, getDashboard(t, sponsor).TotalFees)
}

func TestSponsorWithAShortBalanceLeavesTheApplicationUndecided(t *testing.T) {
	t.Parallel()
	server := apitest.NewLoanServer(t)
	server.CreatePartner(t, feeProgram)
	applicant := server.CreateApplicant(t)

	err := server.ApproveLoan(t.Context(), applicant.LoanID, feeProgram.Code)

	assert.Equal(t, "insufficient_balance", apperror.GetCode(err))
	assert.Equal(t, httpapi.LoanStatusSubmitted, applicant.GetLoan(t).Summary.Status)
}

func TestPartnerCannotSponsorTheirOwnLoan(t *testing.T) {
	t.Parallel()
	server := apitest.NewLoanServer(t)
	applicant := server.CreateApplicant(t)
	require.NoError(t, server.CreateProgram(t.Context(), partner.Program{Code: "own", PartnerID: applicant.ID}))

	assert.ErrorContains(t, server.ApproveLoan(t.Context(), applicant.LoanID, "own"), "is the borrower")
}
