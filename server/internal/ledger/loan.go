package ledger

import "github.com/google/uuid"

// The kinds of account that lending uses.
const (
	KindLoan     AccountKind = "loan"
	KindInterest AccountKind = "interest"
	KindPartner  AccountKind = "partner"
)

// InterestAccount holds the operator's share of repaid interest.
var InterestAccount = Account{Kind: KindInterest}

// GetLoanAccount returns a loan's account, whose balance is minus the principal still owed.
func GetLoanAccount(loanID uuid.UUID) Account {
	return Account{Kind: KindLoan, OwnerID: loanID}
}

// GetPartnerAccount returns the account of a partner's earned fees that are not paid out.
func GetPartnerAccount(partnerID uuid.UUID) Account {
	return Account{Kind: KindPartner, OwnerID: partnerID}
}

// An installment's paid amount covers its interest first.
const loanInvariantQuery = `
	SELECT format('loan %s has balance %s, but its schedule expects %s', id, coalesce(actual, 0), coalesce(expected, 0))
	FROM (
	    SELECT owner_id AS id, sum(amount) AS actual FROM ledger_entries WHERE account_kind = 'loan' GROUP BY owner_id
	) entries FULL JOIN (
	    SELECT loan_id AS id, sum(greatest(paid_amount - interest, 0) - principal) AS expected FROM installments GROUP BY loan_id
	) schedules USING (id)
	WHERE coalesce(actual, 0) <> coalesce(expected, 0)`

const partnerInvariantQuery = `
	SELECT format('partner %s has balance %s, but its unpaid fees sum to %s', id, coalesce(actual, 0), coalesce(expected, 0))
	FROM (
	    SELECT owner_id AS id, sum(amount) AS actual FROM ledger_entries WHERE account_kind = 'partner' GROUP BY owner_id
	) entries FULL JOIN (
	    SELECT partner_id AS id, sum(amount) AS expected FROM partner_fees WHERE kind = 'earned' AND NOT is_paid_out GROUP BY partner_id
	) fees USING (id)
	WHERE coalesce(actual, 0) <> coalesce(expected, 0)`
