package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
)

const preferencesPath = "/v1/notification-preferences"

func markRead(t *testing.T, holder *apitest.User, newest httpapi.Notification) apitest.Response {
	t.Helper()
	return holder.Send(t, http.MethodPut, "/v1/notifications/"+newest.ID.String()+"/read-mark", nil)
}

func TestNotificationPreferencesDefaultToAllButPromotions(t *testing.T) {
	actual := apitest.Decode[httpapi.NotificationPreferences](t, apitest.NewServer(t).CreateUser(t).Get(t, preferencesPath))

	assert.Equal(t, httpapi.NotificationPreferences{Transactions: true, Loans: true, Requests: true}, actual)
}

func TestNotificationPreferencesKeepTheLastChoice(t *testing.T) {
	holder := apitest.NewServer(t).CreateUser(t)
	expected := httpapi.NotificationPreferences{Requests: true, Promotions: true}

	holder.Send(t, http.MethodPut, preferencesPath, httpapi.NotificationPreferences{Loans: true})
	holder.Send(t, http.MethodPut, preferencesPath, expected)

	assert.Equal(t, expected, apitest.Decode[httpapi.NotificationPreferences](t, holder.Get(t, preferencesPath)))
}

func TestNotificationOfADisabledCategoryReachesTheInboxWithoutSMS(t *testing.T) {
	server := apitest.NewServer(t)
	payer, recipient := server.CreateUser(t, apitest.WithBalance(500)), server.CreateUser(t)
	recipient.Send(t, http.MethodPut, preferencesPath, httpapi.NotificationPreferences{})
	previousSMS := server.ListSMS(t, recipient.Phone)

	require.Empty(t, payer.SendMoney(t, recipient, 500).ErrorCode)

	assert.Len(t, listNotifications(t, recipient, "").Items, 1)
	assert.Equal(t, previousSMS, server.ListSMS(t, recipient.Phone))
}

func TestNotificationReadMarkLeavesNewerOnesUnread(t *testing.T) {
	server := apitest.NewServer(t)
	payer, recipient := server.CreateUser(t, apitest.WithBalance(1000)), server.CreateUser(t)
	payer.SendMoney(t, recipient, 400)
	payer.SendMoney(t, recipient, 600)
	inbox := listNotifications(t, recipient, "").Items

	markRead(t, recipient, inbox[1])
	assert.True(t, recipient.GetHome(t).HasUnreadNotifications)
	markRead(t, recipient, inbox[0])
	assert.False(t, recipient.GetHome(t).HasUnreadNotifications)
}

func TestNotificationOfOwnPromptPaymentIsAlreadyRead(t *testing.T) {
	payer := apitest.NewServer(t).CreateUser(t, apitest.WithBalance(1000))

	payer.WaitForSettlement(t, payer.BuyAirtime(t, 1000))

	assert.True(t, listNotifications(t, payer, "").Items[0].IsRead)
}

func TestNotificationOfAnotherUserCannotBeMarked(t *testing.T) {
	server := apitest.NewServer(t)
	inbox := listNotifications(t, server.CreateUser(t, apitest.WithBalance(1000)), "").Items

	assert.Equal(t, "not_found", markRead(t, server.CreateUser(t), inbox[0]).ErrorCode)
}
