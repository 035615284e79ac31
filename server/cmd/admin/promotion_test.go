package main

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
	"agaseke/server/internal/user"
)

func TestPromotionSendReachesOnlyCustomersWhoOptedIn(t *testing.T) {
	server := apitest.NewServer(t)
	subscriber, optedOut, undecided := server.CreateUser(t, apitest.WithLanguage(user.French)), server.CreateUser(t), server.CreateUser(t)
	subscriber.Send(t, http.MethodPut, "/v1/notification-preferences", httpapi.NotificationPreferences{Promotions: true})
	optedOut.Send(t, http.MethodPut, "/v1/notification-preferences", httpapi.NotificationPreferences{Transactions: true})

	output := requireChange(t, server, "promotion", "send", "--title-en=Offer", "--body-en=Free", "--title-fr=Offre", "--body-fr=Gratuit {{.Text}}",
		"--title-rw=Poromosiyo", "--body-rw=Ubuntu")

	assert.Equal(t, "Recipients  1\n", output)
	inbox := apitest.Decode[httpapi.NotificationPage](t, subscriber.Get(t, "/v1/notifications")).Items
	require.Len(t, inbox, 1)
	assert.Equal(t, "Gratuit {{.Text}}", inbox[0].Body)
	assert.False(t, optedOut.GetHome(t).HasUnreadNotifications)
	assert.False(t, undecided.GetHome(t).HasUnreadNotifications)
}

func TestPromotionSendNamesAMissingTranslation(t *testing.T) {
	_, err := runChange(t, apitest.NewServer(t), "promotion", "send", "--title-en=Offer", "--body-en=Free")

	assert.ErrorContains(t, err, "title in fr")
}
