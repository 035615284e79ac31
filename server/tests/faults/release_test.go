//go:build faults

package faults

import (
	"context"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"syscall"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/dev/fakeprovider"
	"agaseke/server/dev/fixture"
	"agaseke/server/dev/localdb"
	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
)

// startRelease runs one instance, with the fakes as another process, and signs up a customer with 5,000 RWF.
func startRelease(t *testing.T) (*deployment, customer) {
	fakes, err := startProcess(t, t.TempDir(), nil, filepath.Join(binaryDirectory, "fakes"))
	require.NoError(t, err)
	match, err := fakes.waitForOutput(t, `(?s)(.*)FAKES_URL=(\S+)\n`)
	require.NoError(t, err)
	d := newDeployment(t, match[2], strings.Fields(match[1]))
	require.NoError(t, d.startInstance(t, 0))
	account := d.signUp(t, 0)
	account.pay(t, apitest.NewDetails(httpapi.PaymentTypeTopup, account.phone, 5_000))
	return d, account
}

func TestReleaseSignsUpAndSellsElectricity(t *testing.T) {
	d, account := startRelease(t)

	purchase := account.pay(t, apitest.NewDetails(httpapi.PaymentTypeElectricity, fakeprovider.MeterNumber, 2_000))

	require.Len(t, purchase.Electricity.Tokens, 1)
	d.addPersonalData(purchase.Electricity.Tokens[0], fakeprovider.MeterNumber, fakeprovider.MeterOwner)
	assert.EqualValues(t, 3_000, account.getBalance(t))
}

func TestSIGTERMFinishesThePaymentInProgress(t *testing.T) {
	d, account := startRelease(t)
	server := d.instances[0].Load()
	// The wallet's lock keeps the payment in progress until the server has stopped listening.
	lock := d.db.Begin()
	defer lock.Rollback()
	require.NoError(t, lock.Exec("SELECT FROM wallets FOR NO KEY UPDATE").Error)
	var accepted httpapi.Transaction
	answered := make(chan error, 1)
	go func() {
		submission := newSubmission(apitest.NewDetails(httpapi.PaymentTypeAirtime, account.phone, 1_000))
		answered <- account.withKey(uuid.New()).send(t.Context(), http.MethodPost, "/v1/payments", submission, &accepted)
	}()
	apitest.WaitUntil(t, func() bool {
		return d.queryNumber(t, "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'") > 0
	})

	require.NoError(t, server.Process.Signal(syscall.SIGTERM))
	apitest.WaitUntil(t, func() bool {
		return account.send(t.Context(), http.MethodGet, "/v1/home", nil, new(httpapi.Home)) != nil
	})
	require.NoError(t, lock.Rollback().Error)

	require.NoError(t, <-answered)
	apitest.WaitUntil(t, server.hasExited)
	assert.Equal(t, 0, server.ProcessState.ExitCode())
	require.NoError(t, d.startInstance(t, 0))
	d.accelerateRetries(t)
	account.waitForSuccess(t, accepted)
	assert.EqualValues(t, 4_000, account.getBalance(t))
}

func TestRestoredBackupVerifiesAndTakesPayments(t *testing.T) {
	d, account := startRelease(t)
	attachment := apitest.CreatePDF(1_000)
	ticket := apitest.Decode[httpapi.TicketThread](t, apitest.NewClient(d.url).WithToken(account.token).SubmitTicket(t, apitest.NewTicketForm(attachment)))
	dumpPath, archivePath := filepath.Join(t.TempDir(), "agaseke.dump"), filepath.Join(t.TempDir(), "attachments.tar")
	runCommand(t, os.Environ(), "pg_dump", "--format=custom", "--file", dumpPath, d.databaseURL)
	runCommand(t, os.Environ(), "tar", "-C", d.attachmentDirectory, "-cf", archivePath, ".")
	original := d.instances[0].Swap(nil)
	require.NoError(t, original.Process.Kill())
	require.NoError(t, d.redis.FlushAll(t.Context()).Err())

	restoredURL := createEmptyDatabase(t)
	runCommand(t, os.Environ(), "pg_restore", "--no-owner", "--single-transaction", "--dbname", restoredURL, dumpPath)
	restoredDirectory := t.TempDir()
	runCommand(t, os.Environ(), "tar", "-C", restoredDirectory, "-xf", archivePath)
	d.settings = append(d.settings, "DATABASE_URL="+startDatabaseProxy(t, restoredURL).url, "ATTACHMENT_DIRECTORY="+restoredDirectory)
	d.runAdmin(t, "ledger", "verify")
	require.NoError(t, d.startInstance(t, 0))

	account.token = requireResponse[httpapi.Session](t, account.client, http.MethodPost, "/v1/sessions", httpapi.SignInRequest{
		Phone: account.phone, Credential: httpapi.Credential{Pin: fixture.DefaultPIN}, DeviceToken: account.deviceToken, Device: testDevice,
	}).SessionToken
	account.pay(t, apitest.NewDetails(httpapi.PaymentTypeAirtime, account.phone, 1_000))
	assert.EqualValues(t, 4_000, account.getBalance(t))
	download := apitest.NewClient(d.url).WithToken(account.token).Get(t, "/v1/attachments/"+ticket.Attachments[0].ID.String())
	assert.Equal(t, attachment, download.Body)
}

func createEmptyDatabase(t *testing.T) (databaseURL string) {
	name := "agaseke_test_" + strings.ReplaceAll(uuid.NewString(), "-", "")
	require.NoError(t, localdb.CreateDatabase(t.Context(), name, "template0"))
	t.Cleanup(func() { require.NoError(t, localdb.DropDatabase(context.Background(), name)) })
	databaseURL, err := localdb.GetDatabaseURL(name)
	require.NoError(t, err)
	return databaseURL
}
