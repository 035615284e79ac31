package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
)

func listOfferedProducts(t *testing.T, server *apitest.Server) []httpapi.LoanProduct {
	t.Helper()
	return apitest.Decode[httpapi.LoanOverview](t, server.CreateUser(t).Get(t, "/v1/loan-overview")).Products
}

func TestProductAddOffersTheProduct(t *testing.T) {
	server := apitest.NewServer(t)

	requireChange(t, server, "product", "add", "school", "--name-en", "School", "--name-fr", "École", "--name-rw", "Ishuri",
		"--min-amount", "5000", "--max-amount", "200000", "--months", "6,3", "--monthly-rate", "2.3")

	products := listOfferedProducts(t, server)
	require.Len(t, products, 1)
	assert.Equal(t, 230, products[0].MonthlyRateBasisPoints)
	assert.Equal(t, []int{3, 6}, products[0].TermsMonths)
}

func TestProductChangeKeepsTheOtherSettings(t *testing.T) {
	server := apitest.NewLoanServer(t)

	requireChange(t, server, "product", "change", "personal", "--fee", "0")

	output, err := runQuery(t, server, "product", "list")
	require.NoError(t, err)
	assert.Regexp(t, `personal +Personal loan +false +10000 +500000 +3, 6, 12 +2.00% +0.00% +true`, output)
}

func TestWithdrawnProductIsNotOffered(t *testing.T) {
	server := apitest.NewLoanServer(t)

	requireChange(t, server, "product", "change", "personal", "--offered=false")

	assert.Len(t, listOfferedProducts(t, server), 1)
}

func TestProductChangeRefusesInvalidSettings(t *testing.T) {
	server := apitest.NewLoanServer(t)
	for flag, expected := range map[string]string{
		"--min-amount=600000":  "amount range",
		"--months=0,6":         "1 to 60 months",
		"--monthly-rate=20":    "outside 0 to 1000",
		"--monthly-rate=1.755": "at most two decimals",
		"--name-rw=":           "Kinyarwanda",
	} {
		_, err := runChange(t, server, "product", "change", "personal", flag)

		assert.ErrorContains(t, err, expected)
	}
}

func TestPercentFlagReadsBasisPoints(t *testing.T) {
	for text, expected := range map[string]percentFlag{"2": 200, "2.3": 230, "1,75 %": 175, "0.05": 5, "100%": 10_000} {
		var actual percentFlag

		require.NoError(t, actual.Set(text))

		assert.Equal(t, expected, actual)
	}
}
