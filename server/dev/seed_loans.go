package main

import (
	"context"
	"fmt"
	"time"

	"agaseke/server/dev/fixture"
	"agaseke/server/internal/auth"
	"agaseke/server/internal/clock"
	"agaseke/server/internal/loan"
	"agaseke/server/internal/partner"
)

const (
	seedProgramCode   = "tuzamurane"
	loanHistoryMonths = 7
)

// The people are invented.
var (
	borrowerSeed = fixture.AccountOptions{Phone: "+250780000321", FullName: "Jean Habimana", NationalID: "1198580032145056", Balance: 15_000}
	sponsorSeed  = fixture.AccountOptions{Phone: "+250780000654", FullName: "Diane Ingabire", NationalID: "1197970065478062", Balance: 100_000}
)

type seedLoan struct {
	// monthsAgo counts from the next due date.
	monthsAgo  int
	borrower   fixture.AccountOptions
	product    loan.Product
	amount     int64
	termMonths int
	// A loan without a standing order is never repaid, and so is late.
	hasStandingOrder bool
	programCode      string
}

var loanSeeds = []seedLoan{
	{7, fixture.AccountOptions{FullName: "Olive Nyirahabimana", Balance: 20_000}, fixture.PersonalProduct, 90_000, 3, true, seedProgramCode},
	{6, fixture.AccountOptions{FullName: "Patrick Mugabo"}, fixture.BusinessProduct, 800_000, 12, true, seedProgramCode},
	{4, fixture.AccountOptions{FullName: "Solange Umutoni"}, fixture.BusinessProduct, 1_500_000, 18, true, seedProgramCode},
	{3, borrowerSeed, fixture.PersonalProduct, 120_000, 6, true, ""},
	{2, fixture.AccountOptions{FullName: "Fabrice Kwizera"}, fixture.PersonalProduct, 60_000, 6, false, seedProgramCode},
}

// seedLoans creates the products and replays months of lending, unless a product exists.
// It leaves the clock in the past.
func seedLoans(ctx context.Context, stack *fixture.Stack) error {
	products, err := loan.ListProducts(ctx, stack.DB)
	if err != nil || len(products) > 0 {
		return err
	}
	if err := stack.CreateLoanProducts(ctx); err != nil {
		return err
	}
	today := clock.GetDayStart(clock.System{}.Now())
	// The next installments are due soon, on a day that a standing order can have.
	nextRunAt := today.AddDate(0, 0, 4).Add(6 * time.Hour)
	for nextRunAt.Day() > 28 {
		nextRunAt = nextRunAt.AddDate(0, 0, 1)
	}
	stack.Clock.Set(nextRunAt.AddDate(0, -loanHistoryMonths, -1))
	if err := createSeedSponsor(ctx, stack); err != nil {
		return err
	}
	for monthsAgo := loanHistoryMonths; monthsAgo >= 1; monthsAgo-- {
		if err := replayLoanMonth(ctx, stack, nextRunAt.AddDate(0, -monthsAgo, 0), monthsAgo); err != nil {
			return err
		}
	}
	stack.Clock.Set(today)
	return stack.AdvanceClock(ctx, 0)
}

func createSeedSponsor(ctx context.Context, stack *fixture.Stack) error {
	sponsor, err := stack.CreateAccount(ctx, sponsorSeed)
	if err != nil {
		return err
	}
	return stack.CreateProgram(ctx, partner.Program{Code: seedProgramCode, PartnerID: sponsor.ID, InterestShareBasisPoints: 4_000, PaysLoanFee: true})
}

// replayLoanMonth runs the scheduled jobs at runAt, then disburses that month's new loans.
func replayLoanMonth(ctx context.Context, stack *fixture.Stack, runAt time.Time, monthsAgo int) error {
	stack.Clock.Set(runAt)
	if err := stack.AdvanceClock(ctx, 0); err != nil {
		return err
	}
	stack.Clock.Advance(4 * time.Hour)
	for _, seed := range loanSeeds {
		if seed.monthsAgo != monthsAgo {
			continue
		}
		if err := createSeedLoan(ctx, stack, seed, runAt.Day()); err != nil {
			return fmt.Errorf("seed the loan of %s: %w", seed.borrower.FullName, err)
		}
	}
	return nil
}

func createSeedLoan(ctx context.Context, stack *fixture.Stack, seed seedLoan, dayOfMonth int) error {
	account, err := stack.CreateAccount(ctx, seed.borrower)
	if err != nil {
		return err
	}
	application, err := stack.ApplyForLoan(ctx, account, seed.product, seed.amount, seed.termMonths)
	if err != nil {
		return err
	}
	if err := stack.ApproveLoan(ctx, application.ID, seed.programCode); err != nil || !seed.hasStandingOrder {
		return err
	}
	principal, err := stack.Auth.Authenticate(ctx, account.SessionToken)
	if err != nil {
		return err
	}
	return stack.Loans.SaveStandingOrder(ctx, principal, application.ID, loan.StandingOrderUpdate{
		Amount:     application.CalculateInstallment(seed.termMonths).GetAmount(),
		DayOfMonth: dayOfMonth,
		Credential: auth.Credential{PIN: account.PIN},
	})
}
