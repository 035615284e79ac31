package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/apitest"
)

func TestWrongPINReportsAttemptsLeftAndKeepsTheSession(t *testing.T) {
	server := newServer(t)

	response := enterWrongPINs(t, server.CreateUser(t), 2)

	assert.Equal(t, http.StatusUnprocessableEntity, response.Status)
	assert.Equal(t, "pin_incorrect", response.ErrorCode)
	assert.EqualValues(t, 3, response.ErrorParams["attemptsLeft"])
}

func TestFifthWrongPINLocksForThirtyMinutes(t *testing.T) {
	server := newServer(t)

	response := enterWrongPINs(t, server.CreateUser(t), 5)

	assert.Equal(t, "account_locked", response.ErrorCode)
	assert.EqualValues(t, 1800, response.ErrorParams["retryAfterSeconds"])
}

func TestLockRefusesCorrectPINWithTheRemainingTime(t *testing.T) {
	server := newServer(t)
	account := server.CreateUser(t)
	enterWrongPINs(t, account, 5)
	server.Clock.Advance(20 * time.Minute)

	response := server.signInWithDevice(t, account.Phone, account.PIN, account.DeviceToken)

	assert.Equal(t, "account_locked", response.ErrorCode)
	assert.InDelta(t, 600, response.ErrorParams["retryAfterSeconds"], 30)
}

func TestLockEndsWithFiveNewAttempts(t *testing.T) {
	server := newServer(t)
	account := server.CreateUser(t)
	enterWrongPINs(t, account, 5)
	server.Clock.Advance(30 * time.Minute)

	assert.EqualValues(t, 4, enterWrongPINs(t, account, 1).ErrorParams["attemptsLeft"])
}

func TestCorrectPINResetsTheCounter(t *testing.T) {
	server := newServer(t)
	account := server.CreateUser(t)
	enterWrongPINs(t, account, 4)

	require.Equal(t, http.StatusNoContent, unlockSession(t, account, account.PIN).Status)

	assert.EqualValues(t, 4, enterWrongPINs(t, account, 1).ErrorParams["attemptsLeft"])
}

func TestSignInAndUnlockShareTheCounter(t *testing.T) {
	server := newServer(t)
	account := server.CreateUser(t)
	enterWrongPINs(t, account, 4)

	assert.Equal(t, "account_locked", server.signInWithDevice(t, account.Phone, wrongPIN, account.DeviceToken).ErrorCode)
}

func TestMalformedPINCountsNoAttempt(t *testing.T) {
	server := newServer(t)
	account := server.CreateUser(t)

	require.Equal(t, "pin_invalid", unlockSession(t, account, "").ErrorCode)

	assert.EqualValues(t, 4, enterWrongPINs(t, account, 1).ErrorParams["attemptsLeft"])
}

func TestTwentyConcurrentWrongPINsGetFiveComparisons(t *testing.T) {
	server := newServer(t)
	account := server.CreateUser(t)
	// Each comparison takes one lease, which the trigger records.
	require.NoError(t, server.DB.Exec(`
		CREATE TABLE recorded_leases (user_id uuid);
		CREATE FUNCTION record_lease() RETURNS trigger LANGUAGE plpgsql
			AS 'BEGIN INSERT INTO recorded_leases VALUES (NEW.user_id); RETURN NULL; END';
		CREATE TRIGGER record_lease AFTER UPDATE OF pin_leases_expire_at ON credentials
			FOR EACH ROW EXECUTE FUNCTION record_lease()`).Error)

	responses := apitest.RunConcurrently(20, func(int) apitest.Response { return unlockSession(t, account, wrongPIN) })

	assert.EqualValues(t, 5, server.countRows(t, "recorded_leases"))
	assert.Equal(t, map[string]int{"pin_incorrect": 4, "account_locked": 16}, apitest.CountErrorCodes(responses))
	assert.Equal(t, "account_locked", unlockSession(t, account, account.PIN).ErrorCode)
}

func TestConcurrentCorrectPINsSucceedWithOneAttemptLeft(t *testing.T) {
	server := newServer(t)
	account := server.CreateUser(t)
	enterWrongPINs(t, account, 4)

	responses := apitest.RunConcurrently(30, func(int) apitest.Response { return unlockSession(t, account, account.PIN) })

	assert.Equal(t, map[string]int{"": 30}, apitest.CountErrorCodes(responses))
}

func TestPINComparisonWaitsUntilLeasesOfCrashedInstanceExpire(t *testing.T) {
	server := newServer(t)
	account := server.CreateUser(t)
	expiresAt := server.Clock.Now().Add(500 * time.Millisecond)
	require.NoError(t, server.DB.Exec(`
		UPDATE credentials
		SET pin_lease_ids = ARRAY(SELECT gen_random_uuid() FROM generate_series(1, 5)), pin_leases_expire_at = ?`, expiresAt).Error)

	response := enterWrongPINs(t, account, 1)

	assert.EqualValues(t, 4, response.ErrorParams["attemptsLeft"])
	assert.True(t, server.Clock.Now().After(expiresAt), "the comparison ran before the leases expired")
}

func TestPINHashCopiedFromAnotherUserDoesNotMatch(t *testing.T) {
	server := newServer(t)
	account, otherAccount := server.CreateUser(t), server.CreateUser(t)
	require.NoError(t, server.DB.Exec("UPDATE credentials SET pin_hash = (SELECT pin_hash FROM credentials WHERE user_id = ?)", otherAccount.ID).Error)

	assert.Equal(t, "pin_incorrect", unlockSession(t, account, otherAccount.PIN).ErrorCode)
}
