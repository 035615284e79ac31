package statement_test

import (
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/dev/fakeprovider"
	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
)

func listAmounts(t *testing.T, owner *apitest.User, query string) (amounts []int64, nextCursor string) {
	t.Helper()
	page := apitest.Decode[httpapi.TransactionPage](t, owner.Get(t, "/v1/transactions?"+query))
	for _, transaction := range page.Items {
		amounts = append(amounts, transaction.Amount)
	}
	return amounts, page.NextCursor
}

func searchAmounts(t *testing.T, owner *apitest.User, search string) []int64 {
	t.Helper()
	amounts, _ := listAmounts(t, owner, "search="+url.QueryEscape(search))
	return amounts
}

func TestListTransactionsAppliesFilters(t *testing.T) {
	server := apitest.NewServer(t)
	payer := server.CreateUser(t, apitest.WithBalance(5000))
	payer.WaitForSettlement(t, payer.BuyAirtime(t, 100))
	server.AdvanceClock(t, 24*time.Hour)
	payer.SendMoney(t, server.CreateUser(t, apitest.WithName("Eric Mugisha")), 200)
	server.Provider.SetOutcome(fakeprovider.Scope{}, fakeprovider.OutcomeRefuse)
	payer.WaitForSettlement(t, payer.BuyAirtime(t, 300))
	server.Provider.SetOutcome(fakeprovider.Scope{}, fakeprovider.OutcomeStayPending)
	payer.BuyAirtime(t, 400)

	for query, expected := range map[string][]int64{
		"type=airtime":                  {400, 300, 100},
		"status=failed":                 {300},
		"status=pending":                {400},
		"status=reversed":               nil,
		"type=airtime&status=success":   {100},
		"to=2027-01-10":                 {100, 5000},
		"from=2027-01-11&to=2027-01-11": {400, 300, 200},
		"search=mugisha&type=transfer":  {200},
		"search=mugisha&to=2027-01-10":  nil,
	} {
		actual, _ := listAmounts(t, payer, query)
		assert.Equal(t, expected, actual, query)
	}
}

func TestListTransactionsRejectsReversedDates(t *testing.T) {
	payer := apitest.NewServer(t).CreateUser(t)

	assert.Equal(t, "date_range_invalid", payer.Get(t, "/v1/transactions?from=2027-01-02&to=2027-01-01").ErrorCode)
}

func TestSearchMatchesTheStartOfWordsOfAName(t *testing.T) {
	server := apitest.NewServer(t)
	payer := server.CreateUser(t, apitest.WithBalance(5000))
	payer.SendMoney(t, server.CreateUser(t, apitest.WithName("N'Gabo Émile")), 100)
	payer.SendMoney(t, server.CreateUser(t, apitest.WithName("Marie-Emma Emelyne Keza")), 200)

	for search, expected := range map[string][]int64{
		"EMILE":       {100},
		"n’gabo émi":  {100},
		"emile ngabo": {100},
		" émma ":      {200},
		"em":          {200, 100},
		"emile keza":  nil,
		"%":           nil,
		"e_ile":       nil,
		"@user ? '":   nil,
	} {
		assert.Equal(t, expected, searchAmounts(t, payer, search), search)
	}
}

func TestSearchPagesThroughSeveralNames(t *testing.T) {
	server := apitest.NewServer(t)
	payer := server.CreateUser(t, apitest.WithBalance(5000))
	first, second := server.CreateUser(t, apitest.WithName("Jean Habimana")), server.CreateUser(t, apitest.WithName("Jeanne Keza"))
	for index, payee := range []*apitest.User{first, first, second, first} {
		payer.SendMoney(t, payee, int64(100+index))
	}

	firstPage, cursor := listAmounts(t, payer, "search=jean&limit=2")
	secondPage, lastCursor := listAmounts(t, payer, "search=jean&limit=2&cursor="+cursor)

	assert.Equal(t, []int64{103, 102}, firstPage)
	assert.Equal(t, []int64{101, 100}, secondPage)
	assert.Empty(t, lastCursor)
}

func TestSearchPagesThroughMoreThanFortyMatchingNames(t *testing.T) {
	server := apitest.NewServer(t)
	payer := server.CreateUser(t, apitest.WithBalance(10_000))
	payer.SendMoney(t, server.CreateUser(t, apitest.WithName("Jean Habimana")), 100)
	payer.SendMoney(t, server.CreateUser(t, apitest.WithName("Jeanne Keza")), 101)
	payer.SendMoney(t, server.CreateUser(t, apitest.WithName("Eric Mugisha")), 102)
	require.NoError(t, server.DB.Exec("INSERT INTO counterparty_words SELECT ?, 'jean', 'Jean ' || n FROM generate_series(1, 50) n", payer.ID).Error)

	firstPage, cursor := listAmounts(t, payer, "search=jean&limit=1")
	secondPage, lastCursor := listAmounts(t, payer, "search=jean&limit=1&cursor="+cursor)

	assert.Equal(t, []int64{101}, firstPage)
	assert.Equal(t, []int64{100}, secondPage)
	assert.Empty(t, lastCursor)
}

func TestSearchFindsAReferenceInAnySpelling(t *testing.T) {
	payer := apitest.NewServer(t).CreateUser(t, apitest.WithBalance(5000))
	reference := apitest.Decode[httpapi.Transaction](t, payer.BuyAirtime(t, 100)).Reference

	for _, search := range []string{
		reference,
		strings.ToLower(strings.ReplaceAll(reference, "-", "")),
		strings.NewReplacer("-", " ", "0", "O", "1", "l").Replace(reference),
		reference[:7],
	} {
		assert.Equal(t, []int64{100}, searchAmounts(t, payer, search), search)
	}
}

func TestSearchHidesAnotherUsersTransactions(t *testing.T) {
	server := apitest.NewServer(t)
	payer := server.CreateUser(t, apitest.WithBalance(5000))
	transfer := apitest.Decode[httpapi.Transaction](t, payer.SendMoney(t, server.CreateUser(t, apitest.WithName("Eric Mugisha")), 100))
	otherUser := server.CreateUser(t)

	assert.Empty(t, searchAmounts(t, otherUser, transfer.Reference))
	assert.Empty(t, searchAmounts(t, otherUser, "mugisha"))
}
