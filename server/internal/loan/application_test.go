package loan_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/dev/fixture"
	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
)

func getKeyFacts(t *testing.T, amount int64, termMonths int) apitest.Response {
	t.Helper()
	path := fmt.Sprintf("/v1/loan-products/%s/key-facts?amount=%d&termMonths=%d", fixture.PersonalProduct.ID, amount, termMonths)
	return apitest.NewLoanServer(t).CreateUser(t).Get(t, path)
}

func TestKeyFactsStateTheFullCost(t *testing.T) {
	t.Parallel()

	actual := apitest.Decode[httpapi.LoanKeyFacts](t, getKeyFacts(t, 120_000, 6))

	assert.Equal(t, httpapi.LoanKeyFacts{
		Amount: 120_000, TermMonths: 6, MonthlyRateBasisPoints: 200, Fee: 2_400, ReceivedAmount: receivedAmount,
		InstallmentAmount: installmentAmount, LastInstallmentAmount: installmentAmount,
		TotalInterest: 14_400, TotalAmount: totalAmount, AprBasisPoints: 4745,
	}, actual)
}

func TestAmountOutsideTheProductNamesTheRange(t *testing.T) {
	t.Parallel()

	response := getKeyFacts(t, 500_001, 6)

	assert.Equal(t, "amount_above_maximum", response.ErrorCode)
	assert.Equal(t, map[string]any{"minAmount": 10_000.0, "maxAmount": 500_000.0}, response.ErrorParams)
}

func TestTermOutsideTheProductNamesTheTerms(t *testing.T) {
	t.Parallel()

	response := getKeyFacts(t, 120_000, 0)

	assert.Equal(t, "loan_term_invalid", response.ErrorCode)
	assert.Equal(t, map[string]any{"terms": "3, 6, 12"}, response.ErrorParams)
}

func TestApplicationIsListedAsSubmitted(t *testing.T) {
	t.Parallel()
	applicant := apitest.NewLoanServer(t).CreateUser(t)

	submitted := apitest.Decode[httpapi.Loan](t, applicant.Post(t, "/v1/loans", newApplication()))

	assert.Equal(t, []httpapi.LoanStatus{"submitted"}, listStatuses(submitted))
	assert.Equal(t, []httpapi.LoanSummary{submitted.Summary}, getOverview(t, applicant).Applications)
}

func TestBusinessDetailsAreNormalizedAndStored(t *testing.T) {
	t.Parallel()
	applicant := apitest.NewLoanServer(t).CreateUser(t)
	application := newBusinessApplication()
	application.Business.Name, application.Business.Tin = "  N'Gabo\n Émile ", "101 234-567"

	submitted := apitest.Decode[httpapi.Loan](t, applicant.Post(t, "/v1/loans", application))

	stored := (&apitest.Borrower{User: applicant, LoanID: submitted.Summary.ID}).GetLoan(t)
	assert.Equal(t, httpapi.BusinessDetails{Name: "N'Gabo Émile", Sector: "trade", District: "Huye", MonthlySales: 400_000, Tin: "101234567"}, stored.Business)
}

func TestInvalidApplicationIsRefusedWithItsCause(t *testing.T) {
	t.Parallel()
	applicant := apitest.NewLoanServer(t).CreateUser(t)
	changesByCode := map[string]func(*httpapi.LoanApplication){
		"loan_product_unavailable": func(a *httpapi.LoanApplication) { a.ProductID = uuid.New() },
		"amount_below_minimum":     func(a *httpapi.LoanApplication) { a.Amount = 99_999 },
		"loan_term_invalid":        func(a *httpapi.LoanApplication) { a.TermMonths = 7 },
		"loan_terms_changed":       func(a *httpapi.LoanApplication) { a.ExpectedFee = 0 },
		"loan_purpose_invalid":     func(a *httpapi.LoanApplication) { a.Purpose = strings.Repeat("é", 141) },
		"business_name_invalid":    func(a *httpapi.LoanApplication) { a.Business = httpapi.BusinessDetails{} },
		"business_sales_invalid":   func(a *httpapi.LoanApplication) { a.Business.MonthlySales = -1 },
		"tin_invalid":              func(a *httpapi.LoanApplication) { a.Business.Tin = "12345678" },
		"pin_incorrect":            func(a *httpapi.LoanApplication) { a.Credential.Pin = "13579" },
	}
	for expectedCode, change := range changesByCode {
		application := newBusinessApplication()
		change(&application)

		assert.Equal(t, expectedCode, applicant.Post(t, "/v1/loans", application).ErrorCode)
	}
	assert.Empty(t, getOverview(t, applicant).Applications)
}

func TestConcurrentApplicationsForOneProductCreateOne(t *testing.T) {
	t.Parallel()
	applicant := apitest.NewLoanServer(t).CreateUser(t)

	responses := apitest.RunConcurrently(4, func(int) apitest.Response { return applicant.Post(t, "/v1/loans", newApplication()) })

	assert.Equal(t, map[string]int{"": 1, "loan_application_open": 3}, apitest.CountErrorCodes(responses))
	assert.Len(t, getOverview(t, applicant).Applications, 1)
}

func TestActiveLoanBlocksOnlyItsOwnProduct(t *testing.T) {
	t.Parallel()
	borrower := apitest.NewLoanServer(t).CreateBorrower(t)

	products := getOverview(t, borrower.User).Products

	require.Len(t, products, 2)
	assert.Equal(t, httpapi.ErrorCodeLoanApplicationOpen, products[0].Refusal.Code)
	assert.Equal(t, borrower.LoanID.String(), products[0].Refusal.Params["loanId"])
	assert.Zero(t, products[1].Refusal)
}

func TestLateInstallmentBlocksApplications(t *testing.T) {
	t.Parallel()
	server := apitest.NewLoanServer(t)
	borrower := server.CreateBorrower(t)
	server.AdvanceClockTo(t, "2027-02-11 00:00", borrower.User)

	assert.Equal(t, "loan_installment_late", borrower.Post(t, "/v1/loans", newBusinessApplication()).ErrorCode)
}

func TestPINResetCapBlocksApplications(t *testing.T) {
	t.Parallel()
	server := apitest.NewLoanServer(t)
	applicant := server.CreateUser(t)
	capWallet(t, server, applicant)

	assert.Equal(t, "loan_blocked_by_pin_reset", applicant.Post(t, "/v1/loans", newApplication()).ErrorCode)
}

func TestFrozenWalletBlocksApplications(t *testing.T) {
	t.Parallel()
	server := apitest.NewLoanServer(t)
	applicant := server.CreateUser(t)
	freezeWallet(t, server, applicant)

	assert.Equal(t, "wallet_frozen", applicant.Post(t, "/v1/loans", newApplication()).ErrorCode)
}

func TestCancellationAllowsANewApplication(t *testing.T) {
	t.Parallel()
	applicant := apitest.NewLoanServer(t).CreateApplicant(t)

	cancelled := apitest.Decode[httpapi.Loan](t, applicant.Post(t, applicant.GetLoanPath()+"/cancellation", nil))

	assert.Equal(t, []httpapi.LoanStatus{"submitted", "cancelled"}, listStatuses(cancelled))
	assert.Empty(t, applicant.Post(t, "/v1/loans", newApplication()).ErrorCode)
}

func TestDisbursedLoanCannotBeCancelled(t *testing.T) {
	t.Parallel()
	borrower := apitest.NewLoanServer(t).CreateBorrower(t)

	assert.Equal(t, "loan_already_decided", borrower.Post(t, borrower.GetLoanPath()+"/cancellation", nil).ErrorCode)
}

func TestAnotherUsersLoanIsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.NewLoanServer(t)
	other := *server.CreateBorrower(t)
	other.User = server.CreateUser(t, apitest.WithBalance(5_000))

	responses := []apitest.Response{
		other.Get(t, other.GetLoanPath()),
		other.Post(t, other.GetLoanPath()+"/cancellation", nil),
		other.Repay(t, 1_000),
		other.SaveStandingOrder(t, 1_000, 5),
		other.Send(t, http.MethodDelete, other.GetLoanPath()+"/standing-order", nil),
	}

	assert.Equal(t, map[string]int{"not_found": 5}, apitest.CountErrorCodes(responses))
}
