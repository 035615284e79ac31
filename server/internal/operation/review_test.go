package operation_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/dev/fakeprovider"
	"agaseke/server/internal/operation"
)

var manualFailure = operation.Result{ProviderReference: "CASE-1042"}

func (f *fixture) listUnresolvedIDs(t *testing.T) []uuid.UUID {
	t.Helper()
	operations, err := f.service.ListUnresolved(t.Context(), uuid.Nil)
	require.NoError(t, err)
	var ids []uuid.UUID
	for _, unresolved := range operations {
		ids = append(ids, unresolved.ID)
	}
	return ids
}

func TestListUnresolvedIncludesOperationPendingFor30Minutes(t *testing.T) {
	f := newFixture(t, fakeprovider.OutcomeStayPending)
	olderID := f.submitOperation(t, payout)
	f.clock.Advance(30 * time.Minute)
	f.submitOperation(t, payout)

	assert.Equal(t, []uuid.UUID{olderID}, f.listUnresolvedIDs(t))
}

func TestListUnresolvedStartsAfterCursor(t *testing.T) {
	f := newFixture(t, fakeprovider.OutcomeStayPending)
	firstID := f.submitOperation(t, payout)
	secondID := f.submitOperation(t, payout)
	f.clock.Advance(time.Hour)

	operations, err := f.service.ListUnresolved(t.Context(), firstID)

	require.NoError(t, err)
	require.Len(t, operations, 1)
	assert.Equal(t, secondID, operations[0].ID)
}

func TestFlaggedOperationIsListedUntilSettledManually(t *testing.T) {
	f := newFixture(t, fakeprovider.OutcomeWrongAmount)
	id := f.submitOperation(t, payout)
	f.deliverCallback(t, id)
	require.Equal(t, []uuid.UUID{id}, f.listUnresolvedIDs(t))

	require.NoError(t, f.settleManually(t, id, manualFailure))

	assert.Empty(t, f.listUnresolvedIDs(t))
}

func TestSettleManuallyRejectsIncompleteResult(t *testing.T) {
	f := newFixture(t, fakeprovider.OutcomeStayPending)
	id := f.submitOperation(t, electricity)

	for expected, result := range map[error]operation.Result{
		operation.ErrMissingReference: {ProviderReference: " "},
		operation.ErrMissingToken:     {IsSuccess: true, ProviderReference: "CASE-1042"},
	} {
		require.ErrorIs(t, f.settleManually(t, id, result), expected)
	}
	assert.Empty(t, f.listResults())
}

func TestSettleManuallyRejectsSettledOperation(t *testing.T) {
	f := newFixture(t, fakeprovider.OutcomeSucceedSynchronously)
	id := f.submitOperation(t, payout)

	require.ErrorIs(t, f.settleManually(t, id, manualFailure), operation.ErrAlreadySettled)

	assert.Len(t, f.listResults(), 1)
}

func TestSettleManuallyCancelsFirstAttempt(t *testing.T) {
	f := newFixture(t, fakeprovider.OutcomeSucceed)
	id := f.createOperation(t, payout)

	require.NoError(t, f.settleManually(t, id, manualFailure))
	f.deliverCallback(t, id)
	f.runNextCheck(t, id)

	assert.Zero(t, f.requestCount.Load())
}

func TestSettleManuallyDuringRecoveryCancelsSecondAttempt(t *testing.T) {
	f := newFixture(t, fakeprovider.OutcomeServerError)
	id := f.submitOperation(t, payout)
	f.fake.ResetOutcomes()
	f.interceptNextRequest(func() { assert.NoError(t, f.settleManually(t, id, manualFailure)) })

	f.runNextCheck(t, id)
	f.runNextCheck(t, id)

	assert.Empty(t, f.fake.ListRecords())
}

func TestManualFailureIsFlaggedIfProviderLaterPays(t *testing.T) {
	f := newFixture(t, fakeprovider.OutcomeStayPending)
	id := f.submitOperation(t, payout)
	require.NoError(t, f.settleManually(t, id, manualFailure))
	f.runNextCheck(t, id)
	f.fake.ReleasePending(fakeprovider.OutcomeLoseCallback)

	f.runNextCheck(t, id)

	assert.Equal(t, operation.FlagContradictoryResult, f.getOperation(t, id).Flag)
}
