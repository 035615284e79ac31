package notification_test

import (
	"errors"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/database"
	"agaseke/server/internal/notification"
	"agaseke/server/internal/page"
	"agaseke/server/internal/user"
)

func newRequest(recipient *apitest.User, policy notification.SMSPolicy) notification.Request {
	return notification.Request{
		UserID:    recipient.ID,
		Category:  notification.CategoryTransactions,
		MessageID: "payment.failed.in",
		Data:      map[string]any{"Amount": int64(12_500), "Counterparty": "0780 000 123", "Reference": "AB12"},
		SMS:       policy,
	}
}

func sendNotification(t *testing.T, server *apitest.Server, request notification.Request) {
	t.Helper()
	require.NoError(t, database.Transact(t.Context(), server.DB, func(tx *database.Tx) error {
		return server.Notifications.Notify(t.Context(), tx, request)
	}))
}

// storeWithoutCallbacks commits a notification as a server does that crashes right after the commit.
func storeWithoutCallbacks(t *testing.T, server *apitest.Server, request notification.Request) {
	t.Helper()
	require.NoError(t, server.Notifications.Notify(t.Context(), &database.Tx{DB: server.DB}, request))
}

func listNotifications(t *testing.T, server *apitest.Server, recipient *apitest.User) []notification.Notification {
	t.Helper()
	result, err := server.Notifications.List(t.Context(), recipient.User, page.Request{})
	require.NoError(t, err)
	return result.Items
}

func connectDevice(t *testing.T, server *apitest.Server, recipient *apitest.User) {
	t.Helper()
	_, err := server.Events.Subscribe(t.Context(), recipient.ID, uuid.New())
	require.NoError(t, err)
}

func TestSMSFollowsThePolicy(t *testing.T) {
	server := apitest.NewServer(t)
	for _, testCase := range []struct {
		policy        notification.SMSPolicy
		isConnected   bool
		expectedCount int
	}{
		{notification.SMSNever, false, 0},
		{notification.SMSWhenDisconnected, false, 1},
		{notification.SMSWhenDisconnected, true, 0},
		{notification.SMSAlways, true, 1},
	} {
		recipient := server.CreateUser(t)
		if testCase.isConnected {
			connectDevice(t, server, recipient)
		}

		sendNotification(t, server, newRequest(recipient, testCase.policy))
		server.WaitForTasks(t)
		server.AdvanceClock(t, time.Hour)

		assert.Len(t, server.ListSMS(t, recipient.Phone), testCase.expectedCount, "%+v", testCase)
	}
}

func TestSMSIsInTheRecipientsLanguage(t *testing.T) {
	server := apitest.NewServer(t)
	recipient := server.CreateUser(t, apitest.WithLanguage(user.French))

	sendNotification(t, server, newRequest(recipient, notification.SMSAlways))

	assert.Regexp(t, "^Agaseke : .*12 500 RWF", server.ListSMS(t, recipient.Phone)[0])
}

func TestCrashAfterCommitSendsTheSMSEvenToAConnectedUser(t *testing.T) {
	server := apitest.NewServer(t)
	recipient := server.CreateUser(t)
	connectDevice(t, server, recipient)
	storeWithoutCallbacks(t, server, newRequest(recipient, notification.SMSWhenDisconnected))

	server.AdvanceClock(t, time.Minute)

	assert.Len(t, server.ListSMS(t, recipient.Phone), 1)
}

func TestConcurrentTasksSendOneSMS(t *testing.T) {
	server := apitest.NewServer(t)
	recipient := server.CreateUser(t)
	storeWithoutCallbacks(t, server, newRequest(recipient, notification.SMSAlways))

	errs := apitest.RunConcurrently(10, func(int) error {
		_, err := server.Notifications.SendSMSBatch(t.Context())
		return err
	})

	require.NoError(t, errors.Join(errs...))
	assert.Len(t, server.ListSMS(t, recipient.Phone), 1)
}

func TestOneBatchAppliesThePolicyToEachRecipient(t *testing.T) {
	server := apitest.NewServer(t)
	connected, disconnected := server.CreateUser(t), server.CreateUser(t)
	connectDevice(t, server, connected)
	storeWithoutCallbacks(t, server, newRequest(connected, notification.SMSWhenDisconnected))

	sendNotification(t, server, newRequest(disconnected, notification.SMSWhenDisconnected))

	assert.Empty(t, server.ListSMS(t, connected.Phone))
	assert.Len(t, server.ListSMS(t, disconnected.Phone), 1)
}

func TestOneTaskSendsMoreSMSThanABatchHolds(t *testing.T) {
	const notificationCount = 450
	server := apitest.NewServer(t)
	recipient := server.CreateUser(t)

	require.NoError(t, database.Transact(t.Context(), server.DB, func(tx *database.Tx) error {
		for range notificationCount {
			require.NoError(t, server.Notifications.Notify(t.Context(), tx, newRequest(recipient, notification.SMSAlways)))
		}
		return nil
	}))

	assert.Len(t, server.ListSMS(t, recipient.Phone), notificationCount)
}

func TestClosedAccountGetsNoSMS(t *testing.T) {
	server := apitest.NewServer(t)
	recipient := server.CreateUser(t)
	require.NoError(t, server.DB.Model(&recipient.User).Update("closed_at", server.Clock.Now()).Error)

	sendNotification(t, server, newRequest(recipient, notification.SMSAlways))

	assert.Empty(t, server.ListSMS(t, recipient.Phone))
}

func TestRollbackLeavesNoNotificationAndNoSMS(t *testing.T) {
	server := apitest.NewServer(t)
	recipient := server.CreateUser(t)

	require.Error(t, database.Transact(t.Context(), server.DB, func(tx *database.Tx) error {
		require.NoError(t, server.Notifications.Notify(t.Context(), tx, newRequest(recipient, notification.SMSAlways)))
		return errors.New("roll back")
	}))

	assert.Empty(t, listNotifications(t, server, recipient))
	assert.Empty(t, server.ListSMS(t, recipient.Phone))
}
