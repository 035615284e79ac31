package model

import (
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"agaseke/server/dev/fakeprovider"
	"agaseke/server/dev/fixture"
	"agaseke/server/internal/apperror"
	"agaseke/server/internal/database"
	"agaseke/server/internal/httpapi"
	"agaseke/server/internal/ledger"
	"agaseke/server/internal/operation"
)

func (m *machine) transact(run func(tx *database.Tx) error) error {
	return database.Transact(m.t.Context(), m.server.DB, run)
}

func (m *machine) AdvanceClock(r *rapid.T) {
	m.advanceClock(rapid.SampledFrom([]time.Duration{time.Hour, 24 * time.Hour, requestLifetime}).Draw(r, "duration"))
}

func (m *machine) ReleaseAtProvider(r *rapid.T) {
	outcome := rapid.SampledFrom([]fakeprovider.Outcome{fakeprovider.OutcomeSucceed, fakeprovider.OutcomeDecline}).Draw(r, "outcome")
	m.server.Provider.ReleasePending(outcome)
	for _, p := range m.payments {
		if p.status == pending && p.outcome == fakeprovider.OutcomeStayPending {
			m.settlePayment(p, effects[outcome].status)
		}
	}
}

func (m *machine) SettleManually(r *rapid.T) {
	p := drawItem(r, "amount mismatch", m.payments, func(p *payment) bool {
		return p.status == pending && p.outcome == fakeprovider.OutcomeWrongAmount
	})
	status := rapid.SampledFrom([]httpapi.TransactionStatus{success, failed}).Draw(r, "status")
	result := operation.Result{IsSuccess: status == success, ProviderReference: "FP1"}
	if result.IsSuccess && p.getType() == httpapi.PaymentTypeElectricity {
		result.Tokens = []string{"12345678901234567890"}
	}
	operations, err := operation.ListByTransaction(m.t.Context(), m.server.DB, p.id)
	require.NoError(m.t, err)

	require.NoError(m.t, m.transact(func(tx *database.Tx) error {
		return m.server.Operations.SettleManually(m.t.Context(), tx, operations[0].ID, result, m.server.SettleOperation)
	}))

	m.settlePayment(p, status)
}

func (m *machine) ReversePayment(r *rapid.T) {
	p := drawItem(r, "payment", m.payments, matchAny)

	err := m.transact(func(tx *database.Tx) error {
		_, err := m.server.Reversals.Reverse(m.t.Context(), tx, p.reference, "REFUND1")
		return err
	})

	require.Equal(m.t, m.reversePayment(p), apperror.GetCode(err), "%v", err)
}

func (m *machine) RestrictWallet(r *rapid.T) {
	holder := m.drawWallet(r)
	holder.isFrozen = !holder.isFrozen && rapid.Bool().Draw(r, "is frozen")
	holder.dailyLimit = rapid.SampledFrom([]int64{defaultDailyLimit, 20_000}).Draw(r, "daily limit")
	restricted := ledger.Wallet{UserID: holder.ID, Status: ledger.WalletActive, DailyOutLimit: holder.dailyLimit}
	if holder.isFrozen {
		restricted.Status = ledger.WalletFrozen
	}
	require.NoError(m.t, m.transact(func(tx *database.Tx) error { return ledger.SaveRestrictions(m.t.Context(), tx, restricted) }))
}

func (m *machine) DisburseLoan(r *rapid.T) {
	borrower := drawItem(r, "applicant", m.wallets, func(holder *wallet) bool { return holder.loanOutstanding == 0 && !holder.isFrozen })

	loan, err := m.server.ApplyForLoan(m.t.Context(), borrower.Account, fixture.PersonalProduct, loanReceived+loanFee, 6)
	require.NoError(m.t, err)
	require.NoError(m.t, m.server.ApproveLoan(m.t.Context(), loan.ID, ""))

	borrower.loanID, borrower.loanReference, borrower.loanOutstanding = loan.ID, loan.Reference, loanTotal
	borrower.balance += loanReceived
	m.feeIncome += loanFee
}
