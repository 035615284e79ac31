package apitest

import (
	"testing"

	"github.com/stretchr/testify/require"

	"agaseke/server/dev/fixture"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/merchant"
)

// Business is a merchant or an agent, with a client that sends its API key.
type Business struct {
	fixture.Business
	Client
	server *Server
}

// CreateMerchant creates an active merchant with a unique code.
func (s *Server) CreateMerchant(t testing.TB) *Business {
	t.Helper()
	return s.createBusiness(t, merchant.KindMerchant)
}

// CreateAgent creates an active agent with a unique code.
func (s *Server) CreateAgent(t testing.TB) *Business {
	t.Helper()
	return s.createBusiness(t, merchant.KindAgent)
}

// GetBalance sums the business's ledger account.
func (b *Business) GetBalance(t testing.TB) int64 {
	t.Helper()
	balance, err := ledger.SumEntries(t.Context(), b.server.DB, b.GetAccount())
	require.NoError(t, err)
	return balance
}

func (s *Server) createBusiness(t testing.TB, kind merchant.Kind) *Business {
	t.Helper()
	business, err := s.CreateBusiness(t.Context(), merchant.Registration{Kind: kind})
	require.NoError(t, err)
	return &Business{Business: business, Client: s.NewClient().WithToken(business.APIKey), server: s}
}
