package operation_test

import (
	"context"
	"errors"
	"io"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/dev/fakeprovider"
	"agaseke/server/internal/database"
	"agaseke/server/internal/operation"
	"agaseke/server/internal/provider"
)

func TestCallbackSettlesWithProviderTokensAndUnits(t *testing.T) {
	f := newFixture(t, fakeprovider.OutcomeSucceed)
	f.startWorker(t)

	f.createOperation(t, electricity)

	f.waitForResults(t, 1)
	record := f.fake.ListRecords()[0]
	expected := operation.Result{IsSuccess: true, Tokens: record.Tokens, Units: "19.0", ProviderReference: record.Reference}
	assert.Equal(t, expected, f.requireOneResult(t))
}

func TestSynchronousResponseSettlesWithOneRequest(t *testing.T) {
	f := newFixture(t, fakeprovider.OutcomeSucceedSynchronously)

	f.submitOperation(t, payout)

	assert.True(t, f.requireOneResult(t).IsSuccess)
	assert.EqualValues(t, 1, f.requestCount.Load())
}

func TestFailedStatusSettlesWithItsReason(t *testing.T) {
	for outcome, expected := range map[fakeprovider.Outcome]provider.FailureReason{
		fakeprovider.OutcomeInsufficientFunds: provider.ReasonInsufficientFunds,
		fakeprovider.OutcomeDecline:           provider.ReasonDeclined,
		fakeprovider.OutcomeExpire:            provider.ReasonPayerTimeout,
	} {
		t.Run(string(outcome), func(t *testing.T) {
			f := newFixture(t, outcome)
			id := f.submitOperation(t, collection)

			f.deliverCallback(t, id)

			assert.Equal(t, expected, f.requireOneResult(t).FailureReason)
			assert.Equal(t, operation.StatusFailed, f.getOperation(t, id).Status)
		})
	}
}

func TestInsufficientFundsOfPayoutIsNotAttributedToCustomer(t *testing.T) {
	f := newFixture(t, fakeprovider.OutcomeInsufficientFunds)
	id := f.submitOperation(t, payout)

	f.deliverCallback(t, id)

	assert.Equal(t, provider.ReasonProviderRefused, f.requireOneResult(t).FailureReason)
}

func TestRefusalOfFirstAttemptFails(t *testing.T) {
	f := newFixture(t, fakeprovider.OutcomeRefuse)

	f.submitOperation(t, payout)

	assert.Equal(t, operation.Result{FailureReason: provider.ReasonProviderRefused}, f.requireOneResult(t))
}

func TestRefusalAfterServerErrorStaysPending(t *testing.T) {
	f := newFixture(t, fakeprovider.OutcomeServerError)
	id := f.submitOperation(t, payout)
	f.fake.SetOutcome(fakeprovider.Scope{}, fakeprovider.OutcomeRefuse)

	f.runNextCheck(t, id)

	assert.Equal(t, 2, f.getOperation(t, id).AttemptCount)
	assert.Empty(t, f.listResults())
}

func TestLateRefusalIsIgnoredAfterAnotherWorkerSentSecondAttempt(t *testing.T) {
	f := newFixture(t, fakeprovider.OutcomeSucceed)
	id := f.createOperation(t, payout)
	f.overrideProvider(func(writer http.ResponseWriter, _ *http.Request) {
		f.override.Store(nil)
		f.runNextCheck(t, id)
		http.Error(writer, `{"errorCategory":"businessRule","errorCode":"genericError"}`, http.StatusBadRequest)
	})

	f.processAfter(t, id, 0)
	f.deliverCallback(t, id)

	assert.True(t, f.requireOneResult(t).IsSuccess)
}

func TestAttemptIsRecordedBeforeItIsSent(t *testing.T) {
	f := newFixture(t, fakeprovider.OutcomeSucceed)
	id := f.createOperation(t, payout)
	attemptCounts := make(chan int, 2)
	f.overrideProvider(func(writer http.ResponseWriter, request *http.Request) {
		if request.Method == http.MethodPost {
			attemptCounts <- f.getOperation(t, id).AttemptCount
		}
		http.NotFound(writer, request)
	})

	f.processAfter(t, id, 0)
	f.runNextCheck(t, id)

	require.Len(t, attemptCounts, 2)
	assert.Equal(t, []int{1, 2}, []int{<-attemptCounts, <-attemptCounts})
}

func TestProviderCallHoldsNoDatabaseConnection(t *testing.T) {
	f := newFixture(t, fakeprovider.OutcomeSucceed)
	pool, err := f.db.DB()
	require.NoError(t, err)
	connectionCounts := make(chan int, 1)
	f.interceptNextRequest(func() { connectionCounts <- pool.Stats().InUse })

	f.submitOperation(t, payout)

	require.Len(t, connectionCounts, 1)
	assert.Zero(t, <-connectionCounts)
}

func TestLostResponseIsRecoveredWithoutSecondAttempt(t *testing.T) {
	f := newFixture(t, fakeprovider.OutcomeDropResponse)
	id := f.submitOperation(t, payout)

	f.runNextCheck(t, id)

	assert.True(t, f.requireOneResult(t).IsSuccess)
	assert.Equal(t, 1, f.fake.ListRecords()[0].AttemptCount)
}

func TestUnreceivedRequestIsSubmittedAgainWithSameCorrelationID(t *testing.T) {
	f := newFixture(t, fakeprovider.OutcomeServerError)
	id := f.submitOperation(t, payout)
	f.fake.ResetOutcomes()

	f.runNextCheck(t, id)

	require.Len(t, f.fake.ListRecords(), 1)
	assert.Equal(t, id.String(), f.fake.ListRecords()[0].CorrelationID)
}

func TestUnauthorizedSecondAttemptStaysPendingUntilSuccess(t *testing.T) {
	f := newFixture(t, fakeprovider.OutcomeTimeoutThenUnauthorized)
	id := f.submitOperation(t, payout)

	f.runNextCheck(t, id)
	require.Contains(t, f.getOperation(t, id).LastError, "401")
	require.Empty(t, f.listResults())

	f.runNextCheck(t, id)
	assert.True(t, f.requireOneResult(t).IsSuccess)
}

func TestDuplicateRequestStopsFurtherAttempts(t *testing.T) {
	f := newFixture(t, fakeprovider.OutcomeSucceed)
	f.overrideProvider(func(writer http.ResponseWriter, request *http.Request) {
		if request.Method != http.MethodPost {
			http.NotFound(writer, request)
			return
		}
		http.Error(writer, `{"errorCategory":"BusinessRule","errorCode":"DuplicateRequest"}`, http.StatusBadRequest)
	})
	id := f.submitOperation(t, payout)

	f.runNextCheck(t, id)

	assert.Equal(t, 1, f.getOperation(t, id).AttemptCount)
	assert.Empty(t, f.listResults())
}

func TestStatusErrorOfAcceptedRequestStaysPending(t *testing.T) {
	f := newFixture(t, fakeprovider.OutcomeSucceed)
	id := f.submitOperation(t, payout)
	f.overrideProvider(func(writer http.ResponseWriter, _ *http.Request) {
		http.Error(writer, `{"errorCategory":"identification","errorCode":"identifierError"}`, http.StatusNotFound)
	})

	f.runNextCheck(t, id)

	assert.Equal(t, 1, f.getOperation(t, id).AttemptCount)
	assert.Empty(t, f.listResults())
}

func TestWrongAmountIsFlaggedAndStaysPending(t *testing.T) {
	f := newFixture(t, fakeprovider.OutcomeWrongAmount)
	id := f.submitOperation(t, collection)

	f.deliverCallback(t, id)

	assert.Equal(t, operation.FlagAmountMismatch, f.getOperation(t, id).Flag)
	assert.Empty(t, f.listResults())
}

func TestElectricityWithoutTokenIsFlaggedAndStaysPending(t *testing.T) {
	f := newFixture(t, fakeprovider.OutcomeSucceed)
	f.overrideProvider(func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(http.StatusCreated)
		_, _ = io.WriteString(writer, `{"transactionReference":"R1","transactionStatus":"completed","amount":"2000","currency":"RWF"}`)
	})

	id := f.submitOperation(t, electricity)

	assert.Equal(t, operation.FlagMissingToken, f.getOperation(t, id).Flag)
	assert.Empty(t, f.listResults())
}

func TestFailedSettlementIsRetriedWithSameResult(t *testing.T) {
	for outcome, expected := range map[fakeprovider.Outcome]operation.Status{
		fakeprovider.OutcomeSucceedSynchronously: operation.StatusSuccess,
		fakeprovider.OutcomeRefuse:               operation.StatusFailed,
	} {
		t.Run(string(outcome), func(t *testing.T) {
			f := newFixture(t, outcome)
			id := f.createOperation(t, payout)
			settleError := errors.New("posting failed")
			err := f.service.Process(t.Context(), id, func(context.Context, *database.Tx, operation.Operation, operation.Result) error {
				return settleError
			})
			require.ErrorIs(t, err, settleError)

			f.runNextCheck(t, id)

			assert.Len(t, f.listResults(), 1)
			assert.Equal(t, expected, f.getOperation(t, id).Status)
		})
	}
}

func TestConcurrentTasksSubmitOnce(t *testing.T) {
	f := newFixture(t, fakeprovider.OutcomeSucceed)
	id := f.createOperation(t, payout)

	var group sync.WaitGroup
	for range 10 {
		group.Go(func() { f.processAfter(t, id, 0) })
	}
	group.Wait()

	assert.EqualValues(t, 1, f.requestCount.Load())
}

func TestWorkerThatOutlivesItsLeaseDoesNotSettleAgain(t *testing.T) {
	f := newFixture(t, fakeprovider.OutcomeSucceed)
	id := f.submitOperation(t, collection)
	f.interceptNextRequest(func() { f.runNextCheck(t, id) })

	f.deliverCallback(t, id)

	assert.Len(t, f.listResults(), 1)
	assert.Empty(t, f.getOperation(t, id).Flag)
}

func TestRandomFaultsLeaveResultsEqualToProviderRecords(t *testing.T) {
	const operationCount = 60
	f := newFixture(t, fakeprovider.OutcomeSucceed)
	f.fake.ResetOutcomes()
	f.fake.SetRandomFaults(1, 70)
	var ids []uuid.UUID
	for range operationCount {
		ids = append(ids, f.submitOperation(t, payout))
	}

	for range 10 {
		f.clock.Advance(time.Hour)
		for _, id := range ids {
			f.processAfter(t, id, 0)
		}
	}

	require.Len(t, f.listResults(), operationCount)
	isExecuted := map[string]bool{}
	for _, record := range f.fake.ListRecords() {
		isExecuted[record.CorrelationID] = record.IsExecuted()
	}
	for _, id := range ids {
		assert.Equal(t, isExecuted[id.String()], f.getOperation(t, id).Status == operation.StatusSuccess)
	}
}
