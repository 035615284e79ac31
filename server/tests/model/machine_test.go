// Package model compares the server with an in-memory model over random sequences of money operations.
package model

import (
	"context"
	"flag"
	"maps"
	"os"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
	"agaseke/server/internal/ledger"
)

var outcomes = slices.Sorted(maps.Keys(effects))

// TestMain replaces rapid's defaults. Its flags and RAPID_ variables take precedence.
func TestMain(m *testing.M) {
	for name, value := range map[string]string{"seed": "2027", "checks": "8", "steps": "60"} {
		if os.Getenv("RAPID_"+strings.ToUpper(name)) == "" {
			if err := flag.Set("rapid."+name, value); err != nil {
				panic(err)
			}
		}
	}
	m.Run()
}

func TestRandomOperationsMatchTheModel(t *testing.T) {
	t.Parallel()
	t.Logf("-rapid.seed=%s", flag.Lookup("rapid.seed").Value)
	actionCounts := map[string]int{}
	rapid.Check(t, func(r *rapid.T) {
		m := newMachine(rapidTB{TB: t, r: r}, 60_000, 20_000, 0)
		actions := map[string]func(*rapid.T){}
		for name, action := range rapid.StateMachineActions(m) {
			actions[name] = func(r *rapid.T) {
				action(r)
				actionCounts[name]++
			}
		}
		r.Repeat(actions)
	})
	delete(actionCounts, "")
	t.Log(actionCounts)
}

func TestEachProviderPaymentWithEachOutcomeMatchesTheModel(t *testing.T) {
	t.Parallel()
	m := newMachine(t, defaultDailyLimit)
	payer := m.wallets[0]

	for _, outcome := range outcomes {
		for _, name := range providerPaymentNames {
			require.True(t, m.submitPayment(m.newProviderPayment(payer, name, 2_000, outcome)))
			m.waitForTasks()
		}
		m.compareWithModel()
	}
	for range 2 {
		m.advanceClock(time.Hour)
		m.compareWithModel()
	}
}

// rapidTB reports apitest's failures to rapid, which shrinks the sequence, and cleans up after each one.
type rapidTB struct {
	testing.TB
	r *rapid.T
}

func (t rapidTB) Errorf(format string, args ...any) { t.r.Errorf(format, args...) }
func (t rapidTB) FailNow()                          { t.r.FailNow() }
func (t rapidTB) Cleanup(cleanup func())            { t.r.Cleanup(cleanup) }
func (t rapidTB) Context() context.Context          { return t.r.Context() }

// machine applies each action to the server and to the model. Its exported methods are rapid's actions.
type machine struct {
	model
	t               testing.TB
	server          *apitest.Server
	merchant, agent *apitest.Business
}

func newMachine(t testing.TB, balances ...int64) *machine {
	server := apitest.NewLoanServer(t)
	m := &machine{model: model{now: apitest.StartTime}, t: t, server: server, merchant: server.CreateMerchant(t), agent: server.CreateAgent(t)}
	for _, balance := range balances {
		holder := server.CreateUser(t, apitest.WithBalance(balance))
		m.wallets = append(m.wallets, &wallet{account: account{balance}, User: holder, dailyLimit: defaultDailyLimit})
	}
	return m
}

// Check runs after every action.
func (m *machine) Check(*rapid.T) { m.compareWithModel() }

func (m *machine) compareWithModel() {
	t, ctx := m.t, m.t.Context()
	// A callback arrives outside the task queue, so the statuses are awaited.
	require.EventuallyWithT(t, func(collector *assert.CollectT) { m.compareStatuses(collector) }, 30*time.Second, 10*time.Millisecond)
	m.waitForTasks()
	m.compareStatuses(t)

	for index, expected := range m.wallets {
		require.Equal(t, expected.balance, expected.GetBalance(t), "balance of wallet %d", index)
		if expected.loanID != uuid.Nil {
			loan := apitest.Decode[httpapi.Loan](t, expected.Get(t, "/v1/loans/"+expected.loanID.String()))
			require.Equal(t, expected.loanOutstanding, loan.Summary.OutstandingAmount, "loan of wallet %d", index)
		}
	}
	require.Equal(t, m.merchantAccount.balance, m.merchant.GetBalance(t), "merchant")
	require.Equal(t, m.agentAccount.balance, m.agent.GetBalance(t), "agent")
	feeIncome, err := ledger.SumEntries(ctx, m.server.DB, ledger.FeeAccount)
	require.NoError(t, err)
	require.Equal(t, m.feeIncome, feeIncome, "fee income")
	violations, err := ledger.Verify(ctx, m.server.DB)
	require.NoError(t, err)
	require.Empty(t, violations)
}

// compareStatuses compares the status of each payment and the stage of each guest purchase.
func (m *machine) compareStatuses(t require.TestingT) {
	var rows []struct {
		ID     uuid.UUID
		Status string
	}
	require.NoError(t, m.server.DB.Raw(`
		SELECT id, coalesce(replace(stage, 'refund_failed', 'refunding'), status) AS status
		FROM transactions LEFT JOIN guest_purchases ON transaction_id = id`).Scan(&rows).Error)
	actual := map[uuid.UUID]string{}
	for _, row := range rows {
		actual[row.ID] = row.Status
	}
	for _, p := range m.payments {
		require.EqualValues(t, p.status, actual[p.id], "%s with outcome %q", p.getType(), p.outcome)
	}
	for index, guest := range m.guests {
		require.EqualValues(t, guest.stage, actual[guest.id], "guest purchase %d", index)
	}
}

// waitForTasks lets the action's submissions reach the provider. Later attempts succeed.
func (m *machine) waitForTasks() {
	m.server.WaitForTasks(m.t)
	m.server.Provider.ResetOutcomes()
}

func (m *machine) advanceClock(duration time.Duration) {
	m.server.AdvanceClock(m.t, duration)
	m.advanceTime(duration)
	for _, holder := range m.wallets {
		m.server.RenewSessions(m.t, holder.User)
	}
}

// drawItem draws one of the items that match, or skips the action.
func drawItem[Item any](r *rapid.T, label string, items []Item, isMatch func(Item) bool) Item {
	matches := slices.DeleteFunc(slices.Clone(items), func(item Item) bool { return !isMatch(item) })
	if len(matches) == 0 {
		r.Skip("no " + label)
	}
	// rapid favors small numbers, so the newest items are the likeliest.
	return matches[len(matches)-1-rapid.IntRange(0, len(matches)-1).Draw(r, label)]
}

func matchAny[Item any](Item) bool { return true }
