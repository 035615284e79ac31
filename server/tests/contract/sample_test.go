package contract

import (
	"cmp"
	"fmt"
	"math/rand/v2"
	"regexp"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"agaseke/server/dev/fixture"
	"agaseke/server/internal/apitest"
	"agaseke/server/internal/auth"
	"agaseke/server/internal/partner"
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// sampleValues replace the value that a field's schema suggests. A key is a field's name,
// or an operation ID and a name. A nil value omits the field.
var sampleValues = map[string]any{
	"pin": fixture.DefaultPIN, "currentPin": fixture.DefaultPIN, "newPin": "13579", "biometricKey": nil,
	"account": "0788123456", "smsPhone": "0788123456", "amount": 100_000, "expectedTotal": 100_000,
	"productId": fixture.BusinessProduct.ID, "termMonths": 6, "expectedFee": 1_500, "expectedTotalAmount": 110_500,
	"monthlySales": 900_000, "tin": "123456789", "dayOfMonth": 5, "cursor": nil, "attachments": nil,
	"createSession.verificationToken": nil,
}

// sampleFactories are the sampleValues that depend on the caller.
var sampleFactories = map[string]func(*caller) any{
	"phone":                        func(c *caller) any { return c.getUser().Phone },
	"deviceToken":                  func(c *caller) any { return c.getUser().DeviceToken },
	"nationalId":                   func(c *caller) any { return c.getUser().NationalID },
	"payerPhone":                   func(c *caller) any { return c.server.CreateUser(c.t).Phone },
	"transactionId":                func(c *caller) any { return c.buyElectricity() },
	"verifyCode.code":              func(c *caller) any { return c.receiveCode(c.getUser().Phone, "sign_in") },
	"resetPin.verificationToken":   func(c *caller) any { return c.verifyPhone(c.getUser().Phone, "reset_pin") },
	"createUser.verificationToken": func(c *caller) any { return c.verifyPhone(fmt.Sprintf("+25072%07d", rand.IntN(1e7)), "sign_in") },
	"createUser.nationalId":        func(*caller) any { return fmt.Sprintf("12000%011d", rand.Int64N(1e11)) },
	"createPayment.amount":         func(c *caller) any { c.addMoney(); return 100_000 },
	"redeemCashOut.code":           func(c *caller) any { return c.startCashOut().Code },

	"getGuestPurchase.Idempotency-Key": func(c *caller) any { return c.buyAsGuest() },
	"resendGuestToken.Idempotency-Key": func(c *caller) any { return c.buyAsGuest() },
}

// caller holds a new user, merchant and agent, each created on first use.
type caller struct {
	t                     *testing.T
	server                *apitest.Server
	getUser               func() *apitest.User
	getMerchant, getAgent func() *apitest.Business
}

func newCaller(t *testing.T, server *apitest.Server) *caller {
	return &caller{
		t:           t,
		server:      server,
		getUser:     sync.OnceValue(func() *apitest.User { return server.CreateUser(t) }),
		getMerchant: sync.OnceValue(func() *apitest.Business { return server.CreateMerchant(t) }),
		getAgent:    sync.OnceValue(func() *apitest.Business { return server.CreateAgent(t) }),
	}
}

func (c *caller) getToken(scheme string) string {
	switch scheme {
	case sessionToken:
		return c.getUser().SessionToken
	case merchantKey:
		return c.getMerchant().APIKey
	case agentKey:
		return c.getAgent().APIKey
	}
	require.Empty(c.t, scheme, "getToken lacks this security scheme")
	return ""
}

// newRequest returns a valid request with every optional field, and creates the records that it names.
func (c *caller) newRequest(op operation) request {
	sample := request{operation: op, client: c.server.NewClient().WithToken(c.getToken(op.scheme)), parameters: map[string]string{}}
	if op.Tags[0] == "Partner" {
		program := partner.Program{PartnerID: c.getUser().ID, Code: c.getUser().Phone[1:], InterestShareBasisPoints: 1_000}
		require.NoError(c.t, c.server.CreateProgram(c.t.Context(), program))
	}
	for _, parameter := range op.Parameters {
		name := parameter.Value.Name
		if parameter.Value.In == openapi3.ParameterInPath {
			sample.parameters[name] = c.createResource(op).String()
		} else if value := c.buildValue(op, name, parameter.Value.Schema.Value); value != nil {
			sample.parameters[name] = fmt.Sprint(value)
		}
	}
	if contentType, schema := op.getBodySchema(); schema != nil {
		sample.contentType, sample.body = contentType, c.buildValue(op, "", schema)
	}
	return sample
}

func (c *caller) buildValue(op operation, name string, schema *openapi3.Schema) any {
	for _, key := range []string{op.OperationID + "." + name, name} {
		if create, ok := sampleFactories[key]; ok {
			return create(c)
		}
		if value, ok := sampleValues[key]; ok {
			return value
		}
	}
	switch {
	case schema.Type.Is(openapi3.TypeObject):
		object := map[string]any{}
		for name, property := range schema.Properties {
			if value := c.buildValue(op, name, property.Value); value != nil {
				object[name] = value
			}
		}
		return object
	case name == "type" && slices.Contains(schema.Enum, "airtime"):
		return "airtime"
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Type.Is(openapi3.TypeBoolean):
		return true
	case schema.Type.Is(openapi3.TypeInteger):
		return int64(*cmp.Or(schema.Min, new(1.0)))
	case schema.Format == "uuid":
		return uuid.New()
	case schema.Format == "date":
		return "2027-01-10"
	}
	return "Sample"
}

func (c *caller) receiveCode(phone string, purpose auth.Purpose) string {
	require.NoError(c.t, c.server.Auth.RequestCode(c.t.Context(), phone, purpose, "en"))
	return codePattern.FindString(strings.Join(c.server.ListSMS(c.t, phone), " "))
}

func (c *caller) verifyPhone(phone string, purpose auth.Purpose) string {
	verification, err := c.server.Auth.VerifyCode(c.t.Context(), phone, purpose, c.receiveCode(phone, purpose))
	require.NoError(c.t, err)
	return verification.Token
}
