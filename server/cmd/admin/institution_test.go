package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
)

func listOfferedInstitutions(t *testing.T, server *apitest.Server) []httpapi.Institution {
	t.Helper()
	return apitest.Decode[httpapi.Catalog](t, server.NewClient().Get(t, "/v1/catalog")).Transfers.Institutions
}

var bankOfKigali = httpapi.Institution{Code: "BKIGRWRW", Name: "Bank of Kigali", Destination: httpapi.TransferDestinationBank}

func TestInstitutionAddOffersItToCustomers(t *testing.T) {
	server := apitest.NewServer(t)

	requireChange(t, server, "institution", "add", "ewallet", "ikofi", "Ikofi Pay")

	expected := httpapi.Institution{Code: "IKOFI", Name: "Ikofi Pay", Destination: httpapi.TransferDestinationEwallet}
	assert.Contains(t, listOfferedInstitutions(t, server), expected)
}

func TestInstitutionDisableRefusesTransfers(t *testing.T) {
	server := apitest.NewServer(t)
	details := apitest.NewTransferDetails(httpapi.TransferDestinationBank, "100023456789", 1000)
	details.Target.InstitutionCode = bankOfKigali.Code

	requireChange(t, server, "institution", "disable", bankOfKigali.Code)

	assert.Equal(t, "institution_unavailable", server.CreateUser(t).CreateQuote(t, details).ErrorCode)
	assert.NotContains(t, listOfferedInstitutions(t, server), bankOfKigali)
	output, err := runQuery(t, server, "institution", "list")
	require.NoError(t, err)
	assert.Regexp(t, `BKIGRWRW +Bank of Kigali +false`, output)
}

func TestInstitutionAddEnablesADisabledOne(t *testing.T) {
	server := apitest.NewServer(t)
	requireChange(t, server, "institution", "disable", bankOfKigali.Code)

	requireChange(t, server, "institution", "add", "bank", bankOfKigali.Code, bankOfKigali.Name)

	assert.Contains(t, listOfferedInstitutions(t, server), bankOfKigali)
}

func TestInstitutionCommandsNameInvalidArguments(t *testing.T) {
	server := apitest.NewServer(t)
	for expected, args := range map[string][]string{
		"is not bank or ewallet": {"add", "user", "BKIGRWRW", "Name"},
		"a bank has a BIC":       {"add", "bank", "BK", "Name"},
		"name is not 1 to 100":   {"add", "bank", "BKIGRWRW", " "},
		"is not of kind ewallet": {"add", "ewallet", "BKIGRWRW", "Name"},
		"no institution has":     {"disable", "UNKNOWN"},
	} {
		_, err := runChange(t, server, append([]string{"institution"}, args...)...)

		assert.ErrorContains(t, err, expected)
	}
}
