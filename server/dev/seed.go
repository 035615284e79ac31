package main

import (
	"context"
	"fmt"
	"time"

	"agaseke/server/dev/fakeprovider"
	"agaseke/server/dev/fixture"
	"agaseke/server/internal/apperror"
	"agaseke/server/internal/clock"
	"agaseke/server/internal/payment"
	"agaseke/server/internal/user"
)

// accountAgeDays is above every seedPayment.daysAgo, and below a session's 30 days.
const accountAgeDays = 28

type seedAccount struct {
	fixture.AccountOptions
	description string
	// payments are in chronological order.
	payments []seedPayment
}

type seedPayment struct {
	daysAgo     int
	timeOfDay   string
	paymentType payment.Type
	account     string
	amount      int64
	status      payment.Status
}

// seedAccounts creates each account of seeds that does not exist. It leaves the clock in the past.
func seedAccounts(ctx context.Context, stack *fixture.Stack) error {
	defer stack.Provider.ResetOutcomes()
	today := clock.GetDayStart(clock.System{}.Now())
	for _, seed := range seeds {
		_, err := user.GetByPhone(ctx, stack.DB, seed.Phone)
		if apperror.GetCode(err) == "account_not_found" {
			err = createSeedAccount(ctx, stack, seed, today)
		}
		if err != nil {
			return fmt.Errorf("seed the account of %s: %w", seed.FullName, err)
		}
	}
	return nil
}

func createSeedAccount(ctx context.Context, stack *fixture.Stack, seed seedAccount, today time.Time) error {
	stack.Clock.Set(today.AddDate(0, 0, -accountAgeDays))
	account, err := stack.CreateAccount(ctx, seed.AccountOptions)
	if err != nil {
		return err
	}
	for _, seedPayment := range seed.payments {
		if err := createSeedPayment(ctx, stack, account, seedPayment, today); err != nil {
			return err
		}
	}
	return nil
}

func createSeedPayment(ctx context.Context, stack *fixture.Stack, account fixture.Account, seed seedPayment, today time.Time) error {
	timeOfDay, err := time.ParseDuration(seed.timeOfDay)
	if err != nil {
		return err
	}
	stack.Clock.Set(today.AddDate(0, 0, -seed.daysAgo).Add(timeOfDay))
	outcome := fakeprovider.OutcomeSucceedSynchronously
	if seed.status == payment.StatusFailed {
		outcome = fakeprovider.OutcomeDecline
	}
	stack.Provider.SetOutcome(fakeprovider.Scope{}, outcome)

	target := payment.Target{Type: seed.paymentType, Account: seed.account}
	transaction, err := stack.Pay(ctx, account, payment.Details{Target: target, Amount: seed.amount})
	if err != nil {
		return err
	}
	if transaction.Status != seed.status {
		return fmt.Errorf("%s of %d has status %s, expected %s", seed.paymentType, seed.amount, transaction.Status, seed.status)
	}
	if err := saveSeedRecipient(ctx, stack, account, transaction); err != nil {
		return err
	}
	// The payment's SMS is sent before the clock moves on.
	return stack.WaitForTasks(ctx)
}
