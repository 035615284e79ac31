package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
	"agaseke/server/internal/user"
)

func listNotifications(t *testing.T, holder *apitest.User, query string) httpapi.NotificationPage {
	t.Helper()
	return apitest.Decode[httpapi.NotificationPage](t, holder.Get(t, "/v1/notifications?"+query))
}

func TestListNotificationsPagesNewestFirst(t *testing.T) {
	payer := apitest.NewServer(t).CreateUser(t, apitest.WithBalance(5000))
	purchase := payer.WaitForSettlement(t, payer.BuyAirtime(t, 1000))

	first := listNotifications(t, payer, "limit=1")
	second := listNotifications(t, payer, "limit=1&cursor="+first.NextCursor)

	assert.Equal(t, purchase.ID, first.Items[0].Subject.ID)
	assert.Contains(t, second.Items[0].Body, "5,000 RWF")
	assert.Empty(t, second.NextCursor)
}

func TestListNotificationsFollowsAChangeOfLanguage(t *testing.T) {
	server := apitest.NewServer(t)
	holder := server.CreateUser(t, apitest.WithBalance(1_500_000))

	require.NoError(t, user.SetLanguage(t.Context(), server.DB, holder.ID, user.French))

	assert.Contains(t, listNotifications(t, holder, "").Items[0].Body, "1\u00a0500\u00a0000 RWF")
}

func TestListNotificationsOmitsOtherUsers(t *testing.T) {
	server := apitest.NewServer(t)
	server.CreateUser(t, apitest.WithBalance(5000))

	assert.Empty(t, listNotifications(t, server.CreateUser(t), "").Items)
}
