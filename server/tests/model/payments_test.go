package model

import (
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"agaseke/server/dev/fakeprovider"
	"agaseke/server/internal/apitest"
	"agaseke/server/internal/httpapi"
	"agaseke/server/internal/provider"
)

const payoutFee = 20

var (
	providerPaymentNames = []string{"topup", "airtime", "electricity", "bundle", "tax", "mobile_money", "bank", "ewallet"}
	cashOutFees          = map[int64]int64{1_000: 80, 1_001: 200, 10_000: 240, 25_000: 500}
)

func newPayment(payer *wallet, details httpapi.PaymentDetails, fee int64) *payment {
	return &payment{payer: payer, key: uuid.New(), submission: payer.NewSubmission(details, fee), fee: fee}
}

func (m *machine) newProviderPayment(payer *wallet, name string, amount int64, outcome fakeprovider.Outcome) *payment {
	details, fee := apitest.NewDetails(httpapi.PaymentType(name), payer.Phone, amount), int64(0)
	switch name {
	case "electricity":
		details.Target.Account = fakeprovider.MeterNumber
	case "bundle":
		details.Target.ProductCode, details.Amount = "A-DATA-3GB", 2_000
	case "tax":
		details.Target.Account, details.Amount = fmt.Sprintf("2%09d", len(m.payments)), min(amount, 120_000)
	case "mobile_money", "bank", "ewallet":
		details, fee = apitest.NewTransferDetails(httpapi.TransferDestination(name), "0788123456", amount), payoutFee
		details.Target.InstitutionCode = map[string]string{"bank": "BKIGRWRW", "ewallet": "PARTNER"}[name]
	case "airtime":
		details.Amount = min(amount, 100_000)
	}
	p := newPayment(payer, details, fee)
	p.outcome = outcome
	if p.isTopUp() {
		p.payee = &payer.account
	}
	// An outcome set by kind leaves the name lookups alone.
	for kind := range provider.TransactionTypes {
		m.server.Provider.SetOutcome(fakeprovider.Scope{Kind: kind}, outcome)
	}
	return p
}

// submitPayment requires the refusal that the model predicts, and reports whether there was none.
func (m *machine) submitPayment(p *payment) bool {
	response := p.payer.SubmitPayment(m.t, p.key, p.submission)
	require.Equal(m.t, m.findRefusal(p), response.ErrorCode, "%s", response.Body)
	if response.ErrorCode != "" {
		return false
	}
	transaction := apitest.Decode[httpapi.Transaction](m.t, response)
	p.id, p.reference = transaction.ID, transaction.Reference
	m.postPayment(p)
	return true
}

func (m *machine) drawWallet(r *rapid.T) *wallet {
	return m.wallets[rapid.IntRange(0, len(m.wallets)-1).Draw(r, "wallet")]
}

func (m *machine) drawOtherWallet(r *rapid.T, excluded *wallet) *wallet {
	return drawItem(r, "other wallet", m.wallets, func(other *wallet) bool { return other != excluded })
}

// drawAmount includes the amounts at and just above the payer's balance. Every type accepts 1,001.
func drawAmount(r *rapid.T, payer *wallet) int64 {
	boundaries := rapid.SampledFrom([]int64{payer.balance, payer.balance + 1, payer.balance - payoutFee})
	usual := rapid.Int64Range(1_001, 30_000)
	return max(1_001, rapid.OneOf(usual, usual, usual, boundaries).Draw(r, "amount"))
}

func (m *machine) PayThroughProvider(r *rapid.T) {
	payer, name := m.drawWallet(r), rapid.SampledFrom(providerPaymentNames).Draw(r, "type")
	m.submitPayment(m.newProviderPayment(payer, name, drawAmount(r, payer), rapid.SampledFrom(outcomes).Draw(r, "outcome")))
}

// HoldAtProvider makes the payments that only ReleaseAtProvider or SettleManually finish.
func (m *machine) HoldAtProvider(r *rapid.T) {
	payer, name := m.drawWallet(r), rapid.SampledFrom(providerPaymentNames).Draw(r, "type")
	outcome := rapid.SampledFrom([]fakeprovider.Outcome{fakeprovider.OutcomeStayPending, fakeprovider.OutcomeWrongAmount}).Draw(r, "outcome")
	m.submitPayment(m.newProviderPayment(payer, name, drawAmount(r, payer), outcome))
}

func (m *machine) SendMoney(r *rapid.T) {
	payer := m.drawWallet(r)
	payee := m.drawOtherWallet(r, payer)
	p := newPayment(payer, apitest.NewTransferDetails(httpapi.TransferDestinationUser, payee.Phone, drawAmount(r, payer)), 0)
	p.payee = &payee.account
	m.submitPayment(p)
}

func (m *machine) PayMerchant(r *rapid.T) {
	payer := m.drawWallet(r)
	p := newPayment(payer, apitest.NewDetails(httpapi.PaymentTypeMerchant, m.merchant.Code, drawAmount(r, payer)), 0)
	p.payee = &m.merchantAccount
	m.submitPayment(p)
}

func (m *machine) StartCashOut(r *rapid.T) {
	payer, amount := m.drawWallet(r), rapid.SampledFrom(slices.Sorted(maps.Keys(cashOutFees))).Draw(r, "amount")
	p := newPayment(payer, apitest.NewDetails(httpapi.PaymentTypeCashout, m.agent.Code, amount), cashOutFees[amount])
	p.payee = &m.agentAccount
	if slices.ContainsFunc(m.payments, func(other *payment) bool { return other.payer == payer && other.isActiveCashOut() }) {
		p.refusal = "cashout_already_active"
	}
	// Few cash-outs would outlast the other actions.
	if m.submitPayment(p) && rapid.Bool().Draw(r, "is redeemed at once") {
		m.RedeemCashOut(r)
	}
}

func (m *machine) RedeemCashOut(r *rapid.T) {
	p := drawItem(r, "active cash-out", m.payments, (*payment).isActiveCashOut)
	redemption := httpapi.RedemptionRequest{Phone: p.payer.Phone, Code: p.payer.GetHome(m.t).ActiveCashOut.Code}

	response := m.agent.WithHeader("Idempotency-Key", uuid.NewString()).Post(m.t, "/v1/agent/redemptions", redemption)

	if p.payer.isFrozen {
		require.Equal(m.t, "wallet_frozen", response.ErrorCode)
		return
	}
	require.Empty(m.t, response.ErrorCode)
	m.settlePayment(p, success)
}

func (m *machine) CancelCashOut(r *rapid.T) {
	p := drawItem(r, "cash-out", m.payments, func(p *payment) bool { return p.getType() == httpapi.PaymentTypeCashout })

	response := p.payer.Post(m.t, "/v1/cash-outs/"+p.id.String()+"/cancellation", nil)

	if p.status == pending {
		m.settlePayment(p, failed)
	}
	require.Equal(m.t, p.status == failed, response.ErrorCode == "", "%s", response.Body)
}

func (m *machine) BuyAsGuest(r *rapid.T) {
	selfResolvingOutcomes := slices.DeleteFunc(slices.Clone(outcomes), func(outcome fakeprovider.Outcome) bool { return effects[outcome] == effect{pending, 0} })
	drawEffect := func(kind provider.Kind, usual fakeprovider.Outcome) effect {
		outcome := rapid.OneOf(rapid.Just(usual), rapid.SampledFrom(selfResolvingOutcomes)).Draw(r, string(kind))
		m.server.Provider.SetOutcome(fakeprovider.Scope{Kind: kind}, outcome)
		return effects[outcome]
	}
	// The usual outcomes lead to a refund, so that all three operations occur.
	purchase := predictGuestPurchase(
		drawEffect(provider.KindCollection, fakeprovider.OutcomeSucceed),
		drawEffect(provider.KindVending, fakeprovider.OutcomeRefuse),
		drawEffect(provider.KindPayout, fakeprovider.OutcomeSucceed),
	)
	submission := apitest.NewGuestSubmission(apitest.NewDetails(httpapi.PaymentTypeElectricity, fakeprovider.MeterNumber, 3_000))
	submission.Order.PayerPhone = fmt.Sprintf("0722%06d", len(m.guests))

	purchase.id = apitest.Decode[httpapi.GuestPurchase](m.t, m.server.NewGuest().Buy(m.t, submission)).Transaction.ID

	m.guests = append(m.guests, purchase)
}

func (m *machine) RepayLoan(r *rapid.T) {
	payer := drawItem(r, "borrower", m.wallets, func(holder *wallet) bool { return holder.loanID != uuid.Nil })
	amount := max(1, rapid.SampledFrom([]int64{22_400, payer.loanOutstanding, 1, 7_777, payer.loanOutstanding + 1}).Draw(r, "amount"))
	p := newPayment(payer, apitest.NewDetails(httpapi.PaymentTypeLoanRepayment, payer.loanReference, amount), 0)
	if payer.loanOutstanding == 0 {
		p.refusal = "loan_not_active"
	} else if amount > payer.loanOutstanding {
		p.refusal = "amount_above_maximum"
	}
	if m.submitPayment(p) {
		payer.loanOutstanding -= amount
	}
}
