package model

import (
	"time"

	"github.com/google/uuid"

	"agaseke/server/dev/fakeprovider"
	"agaseke/server/internal/apitest"
	"agaseke/server/internal/clock"
	"agaseke/server/internal/httpapi"
)

// The model restates the product's rules, and shares no logic with the server.
const (
	defaultDailyLimit = 1_000_000
	loanFee           = 2_400
	loanReceived      = 117_600
	loanTotal         = 134_400
	requestLifetime   = 72 * time.Hour
	maxOpenRequests   = 3

	pending  = httpapi.TransactionStatusPending
	success  = httpapi.TransactionStatusSuccess
	failed   = httpapi.TransactionStatusFailed
	reversed = httpapi.TransactionStatusReversed
)

// effect is what a provider outcome does to an operation.
type effect struct {
	// status follows the submission. A pending operation succeeds at the pollCount-th poll, unless that is 0.
	status    httpapi.TransactionStatus
	pollCount int
}

// effects omits OutcomeTimeout and OutcomeDelay, which wait in real time.
var effects = map[fakeprovider.Outcome]effect{
	fakeprovider.OutcomeSucceed:                 {success, 0},
	fakeprovider.OutcomeSucceedSynchronously:    {success, 0},
	fakeprovider.OutcomeRepeatCallback:          {success, 0},
	fakeprovider.OutcomeContradictCallback:      {success, 0},
	fakeprovider.OutcomeInsufficientFunds:       {failed, 0},
	fakeprovider.OutcomeDecline:                 {failed, 0},
	fakeprovider.OutcomeExpire:                  {failed, 0},
	fakeprovider.OutcomeRefuse:                  {failed, 0},
	fakeprovider.OutcomeDropResponse:            {pending, 1},
	fakeprovider.OutcomeLoseCallback:            {pending, 1},
	fakeprovider.OutcomeServerError:             {pending, 1},
	fakeprovider.OutcomeUnavailable:             {pending, 1},
	fakeprovider.OutcomeTimeoutThenUnauthorized: {pending, 2},
	fakeprovider.OutcomeStayPending:             {pending, 0},
	fakeprovider.OutcomeWrongAmount:             {pending, 0},
}

// account is a wallet, a merchant or an agent.
type account struct {
	balance int64
}

type wallet struct {
	account
	*apitest.User
	isFrozen        bool
	dailyLimit      int64
	loanID          uuid.UUID
	loanReference   string
	loanOutstanding int64
}

type payment struct {
	payer      *wallet
	key        uuid.UUID
	submission httpapi.PaymentSubmission
	fee        int64
	// payee is nil if the money goes to a provider or a loan.
	payee *account
	// outcome is "" if no provider takes part.
	outcome fakeprovider.Outcome
	// refusal is the error code that precedes the wallet's checks, if the payment has one.
	refusal string

	id        uuid.UUID
	reference string
	createdAt time.Time
	effect
}

func (p *payment) getType() httpapi.PaymentType { return p.submission.Details.Target.Type }

func (p *payment) getAmount() int64 { return p.submission.Details.Amount }

func (p *payment) isTopUp() bool { return p.getType() == httpapi.PaymentTypeTopup }

func (p *payment) isActiveCashOut() bool {
	return p.getType() == httpapi.PaymentTypeCashout && p.status == pending
}

type request struct {
	id        uuid.UUID
	payer     *wallet
	requester *account
	amount    int64
	expiresAt time.Time
	isClosed  bool
}

type guestPurchase struct {
	id                uuid.UUID
	stage, finalStage httpapi.GuestStage
	pollCount         int
}

// model is the expected state of all money.
type model struct {
	now             time.Time
	wallets         []*wallet
	merchantAccount account
	agentAccount    account
	feeIncome       int64
	payments        []*payment
	requests        []*request
	guests          []*guestPurchase
}

// findRefusal returns the error code that the payment must get, or "".
func (m *model) findRefusal(p *payment) string {
	switch total := p.submission.ExpectedTotal; {
	case p.refusal != "" || p.isTopUp():
		return p.refusal
	case p.payer.isFrozen:
		return "wallet_frozen"
	case m.sumTodayDebits(p.payer)+total > p.payer.dailyLimit:
		return "daily_limit_exceeded"
	case total > p.payer.balance:
		return "insufficient_balance"
	}
	return ""
}

func (m *model) sumTodayDebits(payer *wallet) (sum int64) {
	for _, p := range m.payments {
		isToday := p.createdAt.In(clock.Kigali).YearDay() == m.now.In(clock.Kigali).YearDay()
		if p.payer == payer && isToday && !p.isTopUp() && (p.status == pending || p.status == success) {
			sum += p.submission.ExpectedTotal
		}
	}
	return sum
}

func (m *model) postPayment(p *payment) {
	m.payments = append(m.payments, p)
	p.createdAt, p.status = m.now, pending
	if !p.isTopUp() {
		p.payer.balance -= p.submission.ExpectedTotal
	}
	switch {
	case p.outcome != "":
		p.pollCount = effects[p.outcome].pollCount
		m.settlePayment(p, effects[p.outcome].status)
	case !p.isActiveCashOut():
		m.settlePayment(p, success)
	}
}

func (m *model) settlePayment(p *payment, status httpapi.TransactionStatus) {
	p.status = status
	switch {
	case status == failed && !p.isTopUp():
		p.payer.balance += p.submission.ExpectedTotal
	case status == success:
		m.feeIncome += p.fee
		if p.payee != nil {
			p.payee.balance += p.getAmount()
		}
	}
}

// reversePayment returns the error code that the reversal must get, or "".
func (m *model) reversePayment(p *payment) string {
	if p.status != success || p.getType() == httpapi.PaymentTypeLoanRepayment {
		return "invalid_request"
	}
	if p.payee != nil {
		if p.payee.balance < p.getAmount() {
			return "insufficient_balance"
		}
		p.payee.balance -= p.getAmount()
	}
	if !p.isTopUp() {
		p.payer.balance += p.submission.ExpectedTotal
	}
	m.feeIncome -= p.fee
	p.status = reversed
	return ""
}

// advanceTime takes at least an hour, in which each pending operation is polled once and each cash-out expires.
func (m *model) advanceTime(duration time.Duration) {
	m.now = m.now.Add(duration)
	for _, p := range m.payments {
		if p.pollCount--; p.pollCount == 0 {
			m.settlePayment(p, success)
		} else if p.isActiveCashOut() {
			m.settlePayment(p, failed)
		}
	}
	for _, guest := range m.guests {
		if guest.pollCount--; guest.pollCount == 0 {
			guest.stage = guest.finalStage
		}
	}
}

// predictGuestPurchase returns a new purchase's stage. Whatever is retried later succeeds.
func predictGuestPurchase(collection, vending, refund effect) *guestPurchase {
	switch {
	case collection.status == failed:
		return &guestPurchase{stage: "not_collected"}
	case collection.status == pending:
		return &guestPurchase{stage: "collecting", finalStage: "delivered", pollCount: collection.pollCount}
	case vending.status == success:
		return &guestPurchase{stage: "delivered"}
	case vending.status == pending:
		return &guestPurchase{stage: "vending", finalStage: "delivered", pollCount: vending.pollCount}
	case refund.status == success:
		return &guestPurchase{stage: "refunded"}
	default:
		return &guestPurchase{stage: "refunding", finalStage: "refunded", pollCount: max(1, refund.pollCount)}
	}
}

// findRequestRefusal returns the error code of an answer to the request, or "".
func (m *model) findRequestRefusal(r *request) string {
	switch {
	case r.isClosed:
		return "request_not_pending"
	case !m.now.Before(r.expiresAt):
		return "request_expired"
	}
	return ""
}
