package payment

// columnsWithNickname selects a transaction with its Nickname in one statement.
// The condition on kind keeps a meter's nickname off a tax reference with the same digits.
const columnsWithNickname = `transactions.*, (
	SELECT s.nickname FROM saved_recipients s
	WHERE s.user_id = transactions.user_id
	  AND s.account = transactions.counterparty
	  AND s.institution_code = transactions.institution_code
	  AND (s.kind = 'meter') = (transactions.type = 'electricity')
) AS nickname`
