//go:build faults

package faults

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"math/rand/v2"
	"net/http/httptest"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"agaseke/server/dev/fakeprovider"
	"agaseke/server/dev/fakeservices"
	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
	"agaseke/server/internal/merchant"
	"agaseke/server/internal/provider"
)

const (
	clientCount          = 16
	openingBalance       = 200_000
	paymentsPerFault     = 40
	providerFaultPercent = 30
	loadTimeout          = 20 * time.Minute
)

// requiredEvents must each occur, or the run proved less than it claims.
var requiredEvents = []string{
	"fault: SIGKILL", "fault: Redis flush", "fault: connection dropped",
	"fault: dropped before COMMIT", "fault: dropped after COMMIT",
	"provider: timeout", "provider: timeout_then_unauthorized", "provider: drop_response", "provider: server_error",
	"provider: lose_callback", "provider: repeat_callback", "provider: contradict_callback", "provider: refuse", "provider: decline",
	"client: unknown outcome", "client: retry", "client: key voided",
}

func TestNoMoneyIsLostUnderFaults(t *testing.T) {
	paymentCount, customerCount := 10_000, 32
	if testing.Short() {
		paymentCount, customerCount = 600, 8
	}
	t.Logf("%d payments, -seed=%d, -time-scale=%d", paymentCount, *seed, *timeScale)
	random := rand.New(rand.NewPCG(*seed, 0))
	d, fakeProvider := startCluster(t)
	d.runAdmin(t, "bundle", "add", bundleCode, "netA", "data", "--name", "2 GB", "--days", "1", "--price", "500", "--reason", "Test")
	d.createBusiness(t, merchant.KindMerchant, merchantCode)
	clients := load{agent: d.createBusiness(t, merchant.KindAgent, agentCode), events: &counter{counts: map[string]int{}}}
	customers := make([]customer, customerCount)
	for index := range customers {
		customers[index] = d.signUp(t, index)
		customers[index].pay(t, apitest.NewDetails(httpapi.PaymentTypeTopup, customers[index].phone, openingBalance))
	}
	payments := make([]*plannedPayment, paymentCount)
	for index := range payments {
		payments[index] = planPayment(random, index, customers)
	}

	fakeProvider.SetRandomFaults(*seed, providerFaultPercent)
	fakeProvider.SetOutcome(fakeprovider.Scope{AccountNumber: timeoutPhone}, fakeprovider.OutcomeTimeout)
	d.accelerateRetries(t)
	startedAt := time.Now()
	runLoad(t, clients, payments, &injector{deployment: d, random: random, events: clients.events})
	loadEndedAt := time.Now()
	fakeProvider.ResetOutcomes()
	d.waitUntilNothingIsPending(t)
	t.Logf("load took %s, recovery %s", loadEndedAt.Sub(startedAt).Round(time.Second), time.Since(loadEndedAt).Round(time.Second))

	for outcome, count := range fakeProvider.CountOutcomes() {
		clients.events.addCount("provider: "+string(outcome), count)
	}
	t.Log(d.runAdmin(t, "ledger", "verify"))
	transactions := d.checkPayments(t, payments, clients.events)
	checkBalances(t, customers, payments, transactions)
	d.checkProviderRecords(t, fakeProvider.ListRecords())
	for _, name := range slices.Sorted(maps.Keys(clients.events.counts)) {
		t.Logf("%6d %s", clients.events.counts[name], name)
	}
	for _, name := range requiredEvents {
		assert.Positive(t, clients.events.counts[name], "%s never occurred", name)
	}
}

// startCluster runs two instances against a fake provider that the test controls.
func startCluster(t *testing.T) (*deployment, *fakeprovider.Server) {
	fakes, err := fakeservices.Start()
	require.NoError(t, err)
	fakesServer := httptest.NewServer(fakes)
	t.Cleanup(fakesServer.Close)
	t.Cleanup(fakes.Close)
	settings := fakes.ListSettings(fakesServer.URL)
	for _, name := range provider.Names {
		settings = append(settings, "PROVIDER_"+strings.ToUpper(string(name))+"_TIMEOUT=2s")
	}
	d := newDeployment(t, fakesServer.URL, settings)
	d.addPersonalData(timeoutPhone, payoutPhone, bankAccount, fakeprovider.MeterNumber, fakeprovider.MeterOwner)
	for index := range instanceCount {
		require.NoError(t, d.startInstance(t, index))
	}
	return d, fakes.Provider
}

func (d *deployment) createBusiness(t *testing.T, kind merchant.Kind, code string) client {
	registration := merchant.Registration{Kind: kind, Code: code, Name: "Kimironko Shop", City: "Kigali", APIKey: merchant.GenerateAPIKey(kind)}
	_, err := merchant.Create(t.Context(), d.db, registration)
	require.NoError(t, err)
	d.addPersonalData(registration.APIKey)
	return client{baseURL: d.url, token: registration.APIKey}
}

// runLoad sends the payments from clientCount clients, and injects each fault while they are in progress.
func runLoad(t *testing.T, clients load, payments []*plannedPayment, faults *injector) {
	ctx, cancel := context.WithTimeout(t.Context(), loadTimeout)
	defer cancel()
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(clientCount)
	for index, payment := range payments {
		group.Go(func() error {
			if err := clients.runPayment(ctx, payment); err != nil {
				return fmt.Errorf("%s of type %s: %w", payment.details.Note, payment.details.Target.Type, err)
			}
			return nil
		})
		if index%paymentsPerFault == paymentsPerFault/2 {
			faults.injectNext(t)
		}
		if ctx.Err() != nil {
			break
		}
	}
	require.NoError(t, errors.Join(ctx.Err(), group.Wait(), faults.restarts.Wait()))
	clients.events.addCount("fault: dropped before COMMIT", int(faults.proxy.beforeCommit.injectedCount.Load()))
	clients.events.addCount("fault: dropped after COMMIT", int(faults.proxy.afterCommit.injectedCount.Load()))
	faults.proxy.beforeCommit.requestedCount.Store(0)
	faults.proxy.afterCommit.requestedCount.Store(0)
}
