package guest_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/dev/fakeprovider"
	"agaseke/server/internal/apitest"
	"agaseke/server/internal/guest"
	"agaseke/server/internal/httpapi"
	"agaseke/server/internal/input"
	"agaseke/server/internal/provider"
)

var (
	guestAirtime     = apitest.NewGuestSubmission(apitest.NewDetails(httpapi.PaymentTypeAirtime, "0722418305", 1000))
	guestElectricity = apitest.NewGuestSubmission(apitest.NewDetails(httpapi.PaymentTypeElectricity, fakeprovider.MeterNumber, 2000))
)

func startGuestPurchase(t *testing.T, server *apitest.Server, submission httpapi.GuestSubmission) apitest.Guest {
	t.Helper()
	buyer := server.NewGuest()
	require.Empty(t, buyer.Buy(t, submission).ErrorCode)
	server.WaitForTasks(t)
	return buyer
}

// listExecutedAmounts returns the amounts that the provider moved, by kind.
func listExecutedAmounts(server *apitest.Server) map[provider.Kind][]int64 {
	amounts := map[provider.Kind][]int64{}
	for _, record := range server.Provider.ListRecords() {
		if record.IsExecuted() {
			amounts[record.Kind] = append(amounts[record.Kind], record.Amount)
		}
	}
	return amounts
}

func TestGuestPurchaseDeliversOnceWithOneSMS(t *testing.T) {
	for outcome, pollCount := range map[fakeprovider.Outcome]int{
		fakeprovider.OutcomeSucceed:                 0,
		fakeprovider.OutcomeRepeatCallback:          0,
		fakeprovider.OutcomeLoseCallback:            2,
		fakeprovider.OutcomeDropResponse:            2,
		fakeprovider.OutcomeTimeoutThenUnauthorized: 4,
	} {
		t.Run(string(outcome), func(t *testing.T) {
			server := apitest.NewServer(t)
			server.Provider.SetOutcome(fakeprovider.Scope{}, outcome)
			buyer := startGuestPurchase(t, server, guestAirtime)

			for range pollCount {
				require.Equal(t, httpapi.TransactionStatusPending, buyer.GetPurchase(t).Transaction.Status)
				server.AdvanceClock(t, time.Hour)
			}
			buyer.WaitForStage(t, httpapi.GuestStageDelivered)
			server.AdvanceClock(t, time.Hour)

			assert.Equal(t, map[provider.Kind][]int64{provider.KindCollection: {1000}, provider.KindVending: {1000}}, listExecutedAmounts(server))
			texts := server.ListSMS(t, apitest.GuestPayerPhone)
			require.Len(t, texts, 1)
			assert.Contains(t, texts[0], "1,000 RWF of airtime sent to 0722 418 305")
		})
	}
}

func TestGuestPurchaseVendsNothingWithoutCollection(t *testing.T) {
	for outcome, expectedReason := range map[fakeprovider.Outcome]httpapi.FailureReason{
		fakeprovider.OutcomeRefuse:            httpapi.FailureReasonProviderRefused,
		fakeprovider.OutcomeDecline:           httpapi.FailureReasonDeclined,
		fakeprovider.OutcomeInsufficientFunds: httpapi.FailureReasonInsufficientFunds,
	} {
		t.Run(string(outcome), func(t *testing.T) {
			server := apitest.NewServer(t)
			server.Provider.SetOutcome(fakeprovider.Scope{Kind: provider.KindCollection}, outcome)

			purchase := startGuestPurchase(t, server, guestAirtime).WaitForStage(t, httpapi.GuestStageNotCollected)

			assert.Equal(t, expectedReason, purchase.Transaction.FailureReason)
			assert.Empty(t, listExecutedAmounts(server))
			assert.Empty(t, server.ListSMS(t, apitest.GuestPayerPhone))
		})
	}
}

func TestGuestGetsSMSForDelayedCollectionFailure(t *testing.T) {
	server := apitest.NewServer(t)
	server.Provider.SetOutcome(fakeprovider.Scope{}, fakeprovider.OutcomeStayPending)
	buyer := startGuestPurchase(t, server, guestAirtime)
	server.AdvanceClock(t, time.Hour)

	server.Provider.ReleasePending(fakeprovider.OutcomeExpire)

	buyer.WaitForStage(t, httpapi.GuestStageNotCollected)
	assert.Contains(t, server.ListSMS(t, apitest.GuestPayerPhone)[0], "No money was taken")
}

func TestGuestTokenIsSentAndResentInGuestLanguage(t *testing.T) {
	server := apitest.NewServer(t)
	submission := guestElectricity
	submission.Language = "rw"
	buyer := startGuestPurchase(t, server, submission)
	token := buyer.WaitForStage(t, httpapi.GuestStageDelivered).Transaction.Electricity.Tokens[0]

	resent := apitest.Decode[httpapi.GuestPurchase](t, buyer.Post(t, "/v1/guest/purchase/token-sms", nil))

	assert.Equal(t, 2, resent.Transaction.Electricity.ResendsLeft)
	texts := server.ListSMS(t, apitest.GuestPayerPhone)
	require.Len(t, texts, 2)
	for _, text := range texts {
		assert.Contains(t, text, "tokeni yawe:\n"+input.GroupDigits(token))
	}
}

func TestGuestNeverSeesMeterOwnerName(t *testing.T) {
	server := apitest.NewServer(t)
	buyer := startGuestPurchase(t, server, guestElectricity)

	for _, response := range []apitest.Response{
		buyer.Post(t, "/v1/guest/recipient-lookups", guestElectricity.Order.Details.Target),
		buyer.Post(t, "/v1/guest/quotes", guestElectricity.Order),
		buyer.Get(t, "/v1/guest/purchase"),
		buyer.Post(t, "/v1/guest/key-resolutions", nil),
	} {
		assert.Contains(t, string(response.Body), "Al*** Uw***")
		assert.NotContains(t, string(response.Body), fakeprovider.MeterOwner)
	}
}

func TestMaskNameHidesAtLeastHalfOfEachWord(t *testing.T) {
	assert.Equal(t, "Ém*** J*** ***", guest.MaskName("Émile  Joy K"))
}

func TestGuestPurchaseRefusalsSendNoPrompt(t *testing.T) {
	server := apitest.NewServer(t)

	for expectedCode, change := range map[string]func(*httpapi.GuestSubmission){
		"amount_above_maximum":     func(s *httpapi.GuestSubmission) { s.Order.Details.Amount = 100_001 },
		"amount_below_minimum":     func(s *httpapi.GuestSubmission) { s.Order.Details.Amount = 499 },
		"invalid_request":          func(s *httpapi.GuestSubmission) { s.Order.Details.Target.Type = httpapi.PaymentTypeTopup },
		"meter_not_found":          func(s *httpapi.GuestSubmission) { s.Order.Details.Target.Account = fakeprovider.UnknownMeterNumber },
		"phone_prefix_unsupported": func(s *httpapi.GuestSubmission) { s.Order.PayerPhone = "0750000123" },
		"total_changed":            func(s *httpapi.GuestSubmission) { s.ExpectedTotal = 1999 },
	} {
		submission := guestElectricity
		change(&submission)
		assert.Equal(t, expectedCode, server.NewGuest().Buy(t, submission).ErrorCode)
	}
	server.WaitForTasks(t)
	assert.Empty(t, server.Provider.ListRecords())
}

func TestConcurrentGuestSubmissionsWithOneKeyCollectOnce(t *testing.T) {
	server := apitest.NewServer(t)
	buyer := server.NewGuest()

	responses := apitest.RunConcurrently(4, func(int) apitest.Response { return buyer.Buy(t, guestAirtime) })

	buyer.WaitForStage(t, httpapi.GuestStageDelivered)
	assert.Equal(t, map[string]int{"": 4}, apitest.CountErrorCodes(responses))
	assert.Equal(t, []int64{1000}, listExecutedAmounts(server)[provider.KindCollection])
}

func TestGuestKeyBelongsToOneRequest(t *testing.T) {
	server := apitest.NewServer(t)
	buyer := startGuestPurchase(t, server, guestAirtime)

	assert.Equal(t, "idempotency_key_reused", buyer.Buy(t, guestElectricity).ErrorCode)
	assert.Equal(t, "not_found", server.NewGuest().Get(t, "/v1/guest/purchase").ErrorCode)
}

func TestVoidedGuestKeyNeverPrompts(t *testing.T) {
	server := apitest.NewServer(t)
	buyer := server.NewGuest()

	resolution := buyer.Post(t, "/v1/guest/key-resolutions", nil)

	assert.JSONEq(t, "{}", string(resolution.Body))
	assert.Equal(t, "idempotency_key_voided", buyer.Buy(t, guestAirtime).ErrorCode)
	assert.Equal(t, "not_found", buyer.Get(t, "/v1/guest/purchase").ErrorCode)
}

func TestGuestPromptsAreLimitedPerPayerNumber(t *testing.T) {
	server := apitest.NewServer(t)
	for range 5 {
		startGuestPurchase(t, server, guestAirtime)
	}
	respelled, otherPayer := guestAirtime, guestAirtime
	respelled.Order.PayerPhone = "0788 123 456"
	otherPayer.Order.PayerPhone = "0788123457"

	assert.Equal(t, "rate_limited", server.NewGuest().Buy(t, respelled).ErrorCode)
	assert.Empty(t, server.NewGuest().Buy(t, otherPayer).ErrorCode)
}

func TestGuestPromptsAreLimitedPerAddress(t *testing.T) {
	server := apitest.NewServer(t)
	for range 300 {
		server.NewGuest().Buy(t, guestAirtime)
	}
	otherPayer := guestAirtime
	otherPayer.Order.PayerPhone = "0788123457"

	assert.Equal(t, "rate_limited", server.NewGuest().Buy(t, otherPayer).ErrorCode)
}
