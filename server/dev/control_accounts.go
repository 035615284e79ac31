package main

import (
	"context"
	"net/http"
	"slices"

	"github.com/google/uuid"

	"agaseke/server/dev/fixture"
	"agaseke/server/internal/apperror"
	"agaseke/server/internal/user"
)

type login struct {
	ID          uuid.UUID `json:"id,omitzero"`
	Phone       string    `json:"phone"`
	FullName    string    `json:"fullName"`
	PIN         string    `json:"pin"`
	NationalID  string    `json:"nationalId"`
	Description string    `json:"description,omitzero"`
}

type accountRequest struct {
	Balance  int64         `json:"balance"`
	FullName string        `json:"fullName"`
	Language user.Language `json:"language"`
}

func (c *controls) addAccountRoutes() {
	c.Handle("GET /dev/accounts", handleQuery(listSeedLogins))
	c.Handle("POST /dev/accounts", handleCommand(c.createAccount))
}

func listSeedLogins(*http.Request) (any, error) {
	logins := make([]login, len(seeds))
	for index, seed := range seeds {
		logins[index] = login{
			Phone:       seed.Phone,
			FullName:    seed.FullName,
			PIN:         fixture.DefaultPIN,
			NationalID:  seed.NationalID,
			Description: seed.description,
		}
	}
	return logins, nil
}

func (c *controls) createAccount(ctx context.Context, request accountRequest) (any, error) {
	if !slices.Contains([]user.Language{"", user.English, user.French, user.Kinyarwanda}, request.Language) {
		return nil, apperror.Invalid("invalid_request", "language %q is not en, fr or rw", request.Language)
	}
	account, err := c.stack.CreateAccount(ctx, fixture.AccountOptions{
		Balance:  request.Balance,
		FullName: request.FullName,
		Language: request.Language,
	})
	if err != nil {
		return nil, err
	}
	// The top-up's SMS must not arrive after one that the caller awaits.
	if err := c.stack.WaitForTasks(ctx); err != nil {
		return nil, err
	}
	return login{ID: account.ID, Phone: account.Phone, FullName: account.FullName, PIN: account.PIN, NationalID: account.NationalID}, nil
}
