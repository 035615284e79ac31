package paymentrequest_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/database"
	"agaseke/server/internal/httpapi"
	"agaseke/server/internal/ledger"
)

// competingActions are the actions that compete with an approval. Each reports whether it took effect.
var competingActions = map[httpapi.PaymentRequestStatus]func(t *testing.T, f fixture, id uuid.UUID) bool{
	httpapi.PaymentRequestStatusDeclined: func(t *testing.T, f fixture, id uuid.UUID) bool {
		return declineRequest(t, f.payer, id).ErrorCode == ""
	},
	httpapi.PaymentRequestStatusCancelled: func(t *testing.T, f fixture, id uuid.UUID) bool {
		return cancelRequest(t, f.requester, id).ErrorCode == ""
	},
	httpapi.PaymentRequestStatusExpired: func(t *testing.T, f fixture, id uuid.UUID) bool {
		f.server.Clock.Advance(defaultLifetime)
		return getRequest(t, f.requester, id).Status == httpapi.PaymentRequestStatusExpired
	},
}

func TestConcurrentApprovalsPayOnce(t *testing.T) {
	f := newFixture(t)
	id := f.createRequest(t)

	responses := apitest.RunConcurrently(5, func(int) apitest.Response { return approveRequest(t, f.payer, id) })

	assert.Equal(t, map[string]int{"": 1, "request_not_pending": 4}, apitest.CountErrorCodes(responses))
	assert.EqualValues(t, requestedAmount, f.requester.GetBalance(t))
}

func TestExactlyOneOfApprovalAndCompetingActionTakesEffect(t *testing.T) {
	for competingStatus, runCompetingAction := range competingActions {
		t.Run(string(competingStatus), func(t *testing.T) {
			f := newFixture(t)
			var expectedBalance int64
			for range openingBalance / requestedAmount {
				id := f.createRequest(t)

				tookEffect := apitest.RunConcurrently(2, func(index int) bool {
					if index == 0 {
						return approveRequest(t, f.payer, id).ErrorCode == ""
					}
					return runCompetingAction(t, f, id)
				})

				require.ElementsMatch(t, []bool{true, false}, tookEffect)
				if tookEffect[0] {
					expectedBalance += requestedAmount
				}
				require.Equal(t, expectedBalance, f.requester.GetBalance(t))
			}
		})
	}
}

// The test holds the payer's wallet lock, so the competing action commits after the approval's validation
// and before its posting.
func TestCompetingActionDuringApprovalRollsThePaymentBack(t *testing.T) {
	for competingStatus, runCompetingAction := range competingActions {
		t.Run(string(competingStatus), func(t *testing.T) {
			f := newFixture(t)
			id := f.createRequest(t)
			approval := make(chan apitest.Response, 1)

			require.NoError(t, database.Transact(t.Context(), f.server.DB, func(tx *database.Tx) error {
				_, err := ledger.LockWallets(t.Context(), tx, f.payer.ID)
				go func() { approval <- approveRequest(t, f.payer, id) }()
				waitForBlockedQuery(t, f.server)
				assert.True(t, runCompetingAction(t, f, id))
				return err
			}))

			assert.Contains(t, []string{"request_not_pending", "request_expired"}, (<-approval).ErrorCode)
			assert.Equal(t, competingStatus, getRequest(t, f.payer, id).Status)
			assert.EqualValues(t, openingBalance, f.payer.GetBalance(t))
			assert.Empty(t, f.requester.ListTransactions(t))
		})
	}
}

func waitForBlockedQuery(t *testing.T, server *apitest.Server) {
	t.Helper()
	apitest.WaitUntil(t, func() (isBlocked bool) {
		query := "SELECT EXISTS (SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock')"
		require.NoError(t, server.DB.Raw(query).Scan(&isBlocked).Error)
		return isBlocked
	})
}
