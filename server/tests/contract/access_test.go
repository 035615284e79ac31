package contract

import (
	"maps"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
	"agaseke/server/internal/merchant"
)

// publicOperations need no credential. The list makes an accidental `security: []` fail.
var publicOperations = []string{
	"getHealth", "getReadiness", "getCatalog", "receiveProviderCallback",
	"requestCode", "verifyCode", "createUser", "createSession", "resetPin",
	"lookupGuestRecipient", "createGuestQuote", "createGuestPurchase", "getGuestPurchase", "getGuestPurchaseOrVoidKey", "resendGuestToken",
}

func isProtected(op operation) bool { return !slices.Contains(publicOperations, op.OperationID) }

func TestOperationRefusesInvalidCredentials(t *testing.T) {
	var invalidTokens map[string]string
	runForOperations(t, isProtected, func(t *testing.T, server *apitest.Server, op operation) {
		if invalidTokens == nil {
			invalidTokens = createInvalidTokens(t, server)
		}
		owner := newCaller(t, server)
		sample, tokens := owner.newRequest(op), maps.Clone(invalidTokens)
		for _, scheme := range []string{sessionToken, merchantKey, agentKey} {
			if scheme != op.scheme {
				tokens["valid "+scheme] = owner.getToken(scheme)
			}
		}

		sample.client = server.NewClient()
		assert.Equal(t, http.StatusUnauthorized, sample.send(t).Status, "no credential")
		for name, token := range tokens {
			sample.client = server.NewClient().WithToken(token)
			assert.Equal(t, http.StatusUnauthorized, sample.send(t).Status, name)
		}
	})
}

// createInvalidTokens returns, by description, tokens that no operation may accept.
func createInvalidTokens(t *testing.T, server *apitest.Server) map[string]string {
	expired := server.CreateUser(t)
	server.Clock.Advance(31 * 24 * time.Hour)
	active, signedOut := server.CreateUser(t), server.CreateUser(t)
	require.Empty(t, signedOut.Send(t, http.MethodDelete, "/v1/session", nil).ErrorCode)

	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(active.SessionToken, claims)
	require.NoError(t, err)
	unsigned, err := jwt.NewWithClaims(jwt.SigningMethodNone, claims).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)
	wronglySigned, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte("another secret"))
	require.NoError(t, err)

	tokens := map[string]string{
		"empty": "", "malformed": "not-a-token", "expired session": expired.SessionToken, "revoked session": signedOut.SessionToken,
		"device token": active.DeviceToken, "unsigned session": unsigned, "session signed with another secret": wronglySigned,
	}
	for _, create := range []func(testing.TB) *apitest.Business{server.CreateMerchant, server.CreateAgent} {
		deactivated, rekeyed := create(t), create(t)
		require.NoError(t, merchant.SetActive(t.Context(), server.DB, deactivated.ID, false))
		require.NoError(t, merchant.SetAPIKey(t.Context(), server.DB, rekeyed.ID, merchant.GenerateAPIKey(rekeyed.Kind)))
		tokens["key of a deactivated "+string(deactivated.Kind)] = deactivated.APIKey
		tokens["replaced key of a "+string(rekeyed.Kind)] = rekeyed.APIKey
	}
	return tokens
}

func TestOperationHidesAnotherOwnersID(t *testing.T) {
	namesOwnedRecord := func(op operation) bool {
		_, schema := op.getBodySchema()
		return op.hasOwnedID() || (schema != nil && schema.Properties["transactionId"] != nil)
	}
	runForOperations(t, namesOwnedRecord, func(t *testing.T, server *apitest.Server, op operation) {
		owners := newCaller(t, server).newRequest(op)
		nonOwners := owners
		nonOwners.client = server.NewClient().WithToken(newCaller(t, server).getToken(op.scheme))

		assert.Equal(t, http.StatusNotFound, nonOwners.send(t).Status)
		assert.Empty(t, owners.send(t).ErrorCode, "the same request from the owner")
	})
}

func TestPaymentHidesAnotherUsersRequestAndLoan(t *testing.T) {
	server := apitest.NewLoanServer(t)
	approval := apitest.NewDetails(httpapi.PaymentTypeRequestPay, "", 1_000)
	approval.Target.ProductCode = newCaller(t, server).receiveRequest().String()
	repayment := apitest.NewDetails(httpapi.PaymentTypeLoanRepayment, server.CreateBorrower(t).LoanReference, 1_000)
	otherUser := server.CreateUser(t, apitest.WithBalance(5_000))

	for _, details := range []httpapi.PaymentDetails{approval, repayment} {
		assert.Equal(t, http.StatusNotFound, otherUser.CreateQuote(t, details).Status, details.Target.Type)
		assert.Equal(t, http.StatusNotFound, otherUser.Pay(t, details).Status, details.Target.Type)
	}
}

func TestKeyResolutionHidesAnotherUsersPayment(t *testing.T) {
	server := apitest.NewServer(t)
	payer, key := server.CreateUser(t, apitest.WithBalance(5_000)), uuid.New()
	require.Empty(t, payer.SubmitPayment(t, key, payer.NewSubmission(apitest.NewDetails(httpapi.PaymentTypeAirtime, payer.Phone, 500), 0)).ErrorCode)
	otherUser := server.CreateUser(t).WithHeader("Idempotency-Key", key.String())

	for _, path := range []string{"/v1/payment-key-resolutions", "/v1/guest/key-resolutions"} {
		assert.JSONEq(t, "{}", string(otherUser.Post(t, path, nil).Body), path)
	}
}
