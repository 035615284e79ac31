package apitest

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"agaseke/server/dev/fixture"
	"agaseke/server/internal/httpapi"
	"agaseke/server/internal/user"
)

// User is a signed-in account holder.
type User struct {
	fixture.Account
	Client
}

// UserOption changes the account that CreateUser creates.
type UserOption func(*fixture.AccountOptions)

// WithBalance funds the wallet with a top-up of balance.
func WithBalance(balance int64) UserOption {
	return func(options *fixture.AccountOptions) { options.Balance = balance }
}

// WithName sets the full name.
func WithName(fullName string) UserOption {
	return func(options *fixture.AccountOptions) { options.FullName = fullName }
}

// WithLanguage sets the language.
func WithLanguage(language user.Language) UserOption {
	return func(options *fixture.AccountOptions) { options.Language = language }
}

// CreateUser creates an account with a unique 078 number and signs in.
func (s *Server) CreateUser(t testing.TB, userOptions ...UserOption) *User {
	t.Helper()
	var options fixture.AccountOptions
	for _, apply := range userOptions {
		apply(&options)
	}
	account, err := s.CreateAccount(t.Context(), options)
	require.NoError(t, err)
	s.WaitForTasks(t)
	return &User{Account: account, Client: s.NewClient().WithToken(account.SessionToken)}
}

// GetHome reads the Home screen's data.
func (u *User) GetHome(t testing.TB) httpapi.Home {
	t.Helper()
	return Decode[httpapi.Home](t, u.Get(t, "/v1/home"))
}

// GetBalance reads the wallet's balance.
func (u *User) GetBalance(t testing.TB) int64 {
	t.Helper()
	return u.GetHome(t).Wallet.Balance
}

// GetTransaction reads one of the user's transactions.
func (u *User) GetTransaction(t testing.TB, id uuid.UUID) httpapi.Transaction {
	t.Helper()
	return Decode[httpapi.Transaction](t, u.Get(t, "/v1/transactions/"+id.String()))
}

// ListTransactions reads the user's newest 100 transactions.
func (u *User) ListTransactions(t testing.TB) []httpapi.Transaction {
	t.Helper()
	return Decode[httpapi.TransactionPage](t, u.Get(t, "/v1/transactions?limit=100")).Items
}
