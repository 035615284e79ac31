package loan_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
	"agaseke/server/internal/user"
)

func TestOnlyLoanTransactionsNameTheProductInEachLanguage(t *testing.T) {
	t.Parallel()
	borrower := apitest.NewLoanServer(t).CreateBorrower(t, apitest.WithBalance(5_000))
	borrower.RequireRepayment(t, 1_000)

	history := apitest.Decode[httpapi.TransactionPage](t, borrower.Get(t, "/v1/transactions"))

	actual := map[httpapi.TransactionType]httpapi.LoanProductName{}
	for _, transaction := range history.Items {
		actual[transaction.Type] = transaction.LoanProductName
	}
	name := httpapi.LoanProductName{En: "Personal loan", Fr: "Prêt personnel", Rw: "Inguzanyo bwite"}
	assert.Equal(t, map[httpapi.TransactionType]httpapi.LoanProductName{
		httpapi.TransactionTypeTopup:            {},
		httpapi.TransactionTypeLoanDisbursement: name,
		httpapi.TransactionTypeLoanRepayment:    name,
	}, actual)
}

func TestStatementNamesTheProductInTheCurrentLanguage(t *testing.T) {
	t.Parallel()
	server := apitest.NewLoanServer(t)
	borrower := server.CreateBorrower(t)
	require.NoError(t, user.SetLanguage(t.Context(), server.DB, borrower.ID, user.French))

	statement := apitest.Decode[httpapi.Statement](t, borrower.Get(t, "/v1/statement?from=2027-01-01&to=2027-01-31"))

	require.Len(t, statement.Rows, 1)
	assert.Equal(t, "Prêt personnel", statement.Rows[0].CounterpartyName)
}
