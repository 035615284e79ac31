package statement

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/input"
	"agaseke/server/internal/page"
	"agaseke/server/internal/payment"
)

// Filter narrows a history. The zero value matches every transaction.
type Filter struct {
	Type   payment.Type
	Status payment.Status
	Period Period
	// Search is the start of a reference, or the start of words of the counterparty's name.
	Search string
}

// Each status is a literal, so that a cached query plan can use the partial index that holds it.
var statusConditions = map[payment.Status]string{
	payment.StatusPending:  "status = 'pending'",
	payment.StatusSuccess:  "status = 'success'",
	payment.StatusFailed:   "status = 'failed'",
	payment.StatusReversed: "status = 'reversed'",
}

// A name matches if each search word starts one of its words. A prefix is a range and not
// a LIKE pattern, so % and _ have no special meaning.
const matchingNamesSQL = `
	SELECT name FROM unnest(split_search_words(@search)) AS prefix
	CROSS JOIN LATERAL (
		SELECT DISTINCT name FROM counterparty_words
		WHERE user_id = @user AND word >= prefix AND word < prefix || chr(1114111)
	) AS names
	GROUP BY name HAVING count(*) = cardinality(split_search_words(@search))`

// The parameters are the matching names, the page of one name, and the page of all of them.
const matchingTransactionsSQL = `
	WITH matching AS (?), breadth AS (SELECT count(*) > 40 AS is_broad FROM matching)
	SELECT named.* FROM matching CROSS JOIN LATERAL (?) AS named WHERE NOT (SELECT is_broad FROM breadth)
	UNION ALL
	SELECT * FROM (?) AS history WHERE (SELECT is_broad FROM breadth)`

// ListTransactions returns a page of the user's transactions that match filter, newest first.
func ListTransactions(ctx context.Context, db *gorm.DB, userID uuid.UUID, filter Filter, request page.Request) (page.Page[payment.Transaction], error) {
	db = db.WithContext(ctx)
	filtered := filter.Period.apply(db.Table("transactions").Where("user_id = ?", userID))
	if filter.Type != "" {
		filtered = filtered.Where("type = ?", filter.Type)
	}
	if filter.Status != "" {
		filtered = filtered.Where(statusConditions[filter.Status])
	}
	search := input.NormalizeText(filter.Search)
	if search == "" {
		return payment.FindPage(filtered, request)
	}

	// A search merges the matching references with one page per matching name. If many names
	// match, so do many transactions, and it reads the history in order instead.
	filtered = filtered.Session(&gorm.Session{})
	namePage, err := page.Apply(filtered.Select("id, created_at").Where("counterparty_name = matching.name AND counterparty_name <> ''"), request)
	if err != nil {
		return page.Page[payment.Transaction]{}, err
	}
	// IS TRUE keeps the condition a filter on the history index, instead of a join.
	historyPage, err := page.Apply(filtered.Select("id, created_at").Where("(counterparty_name IN (SELECT name FROM matching)) IS TRUE"), request)
	if err != nil {
		return page.Page[payment.Transaction]{}, err
	}
	matches := db.Raw(matchingTransactionsSQL, db.Raw(matchingNamesSQL, map[string]any{"user": userID, "search": search}), namePage, historyPage)
	if prefix, isReference := payment.ParseReferencePrefix(search); isReference {
		// OFFSET 0 makes PostgreSQL read the reference range first, instead of the user's history.
		referenced := db.Raw("SELECT * FROM transactions WHERE reference >= ? AND reference < ? OFFSET 0", prefix, prefix+"~")
		matches = db.Raw("? UNION ?", matches, filtered.Table("(?) AS referenced", referenced).Select("id, created_at"))
	}
	pageIDs, err := page.Apply(db.Table("(?) AS matches", matches).Select("id"), request)
	if err != nil {
		return page.Page[payment.Transaction]{}, err
	}
	return payment.FindPage(db.Where("id = ANY (ARRAY(?))", pageIDs), request)
}
