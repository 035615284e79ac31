package statement_test

import (
	"bytes"
	"encoding/csv"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
	"agaseke/server/internal/message"
	"agaseke/server/internal/user"
)

// readCSV returns January's records, each keyed by the header's labels.
func readCSV(t *testing.T, owner *apitest.User) []map[string]string {
	t.Helper()
	content, hasByteOrderMark := bytes.CutPrefix(owner.Get(t, "/v1/statement/csv"+januaryQuery).Body, []byte("\ufeff"))
	require.True(t, hasByteOrderMark)
	lines, err := csv.NewReader(bytes.NewReader(content)).ReadAll()
	require.NoError(t, err)
	var records []map[string]string
	for _, line := range lines[1:] {
		record := map[string]string{}
		for index, label := range lines[0] {
			record[label] = line[index]
		}
		records = append(records, record)
	}
	return records
}

func TestCSVKeepsUsersTextAsText(t *testing.T) {
	server := apitest.NewServer(t)
	payer, payee := server.CreateUser(t, apitest.WithBalance(5000)), server.CreateUser(t, apitest.WithName("N'Gabo Émile"))
	for _, note := range []string{"=1+1", "rent, \"January\"\nand water"} {
		transfer := apitest.Decode[httpapi.Transaction](t, payer.SendMoney(t, payee, 1000))
		// The API would replace the line break with a space.
		require.NoError(t, server.DB.Exec("UPDATE transactions SET note = ? WHERE id = ?", note, transfer.ID).Error)
	}

	records := readCSV(t, payer)

	require.Len(t, records, 3)
	assert.Equal(t, "'=1+1", records[1]["Note"])
	assert.Equal(t, "rent, \"January\"\nand water", records[2]["Note"])
	assert.Equal(t, "N'Gabo Émile", records[2]["Name"])
	assert.Regexp(t, `^078\d \d{3} \d{3}$`, records[2]["Account"])
	assert.Equal(t, "1000", records[2]["Money out (RWF)"])
	assert.Equal(t, "3000", records[2]["Balance (RWF)"])
}

func TestCSVGroupsTokenAndMeterDigits(t *testing.T) {
	payer := apitest.NewServer(t).CreateUser(t, apitest.WithBalance(5000))
	payer.WaitForSettlement(t, payer.Pay(t, apitest.NewDetails(httpapi.PaymentTypeElectricity, "04215566778", 2000)))

	record := readCSV(t, payer)[1]

	assert.Regexp(t, `^\d{4}( \d{4}){4}$`, record["Token"])
	assert.Equal(t, "0421 5566 778", record["Account"])
}

func TestCSVUsesTheOwnersLanguageAndKigaliTime(t *testing.T) {
	owner := apitest.NewServer(t).CreateUser(t, apitest.WithBalance(5000), apitest.WithLanguage(user.French))

	record := readCSV(t, owner)[0]

	assert.Equal(t, "Réussi", record["Statut"])
	assert.Equal(t, "2027-01-10 09:00:00", record["Date"])
}

func TestCSVDeclaresItsLength(t *testing.T) {
	response := apitest.NewServer(t).CreateUser(t, apitest.WithBalance(5000)).Get(t, "/v1/statement/csv"+januaryQuery)

	assert.Equal(t, strconv.Itoa(len(response.Body)), response.Header.Get("Content-Length"))
}

func TestEveryTransactionTypeHasACSVLabel(t *testing.T) {
	document, err := httpapi.LoadDocument()
	require.NoError(t, err)

	for _, transactionType := range document.Components.Schemas["TransactionType"].Value.Enum {
		assert.True(t, message.Exists("statement.types."+transactionType.(string)), transactionType)
	}
}
