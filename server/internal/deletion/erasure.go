package deletion

import (
	"context"
	"fmt"

	"agaseke/server/internal/database"
	"agaseke/server/internal/user"
)

// erasures run in order, with the account's @userID, @phone and @fullName. A table of personal
// data gets a line here, or else is listed as retained in erasure_test.go and docs/data-deletion.md.
var erasures = []string{
	"DELETE FROM devices WHERE user_id = @userID",
	"DELETE FROM credentials WHERE user_id = @userID",
	"DELETE FROM one_time_codes WHERE phone = @phone",
	"DELETE FROM verifications WHERE phone = @phone",
	"DELETE FROM payment_keys WHERE user_id = @userID",
	"DELETE FROM counterparty_words WHERE user_id = @userID",
	"DELETE FROM saved_recipients WHERE user_id = @userID OR (account = @phone AND name = @fullName)",
	"DELETE FROM notifications WHERE user_id = @userID",
	eraseCounterpartyNotifications,
	"DELETE FROM notification_preferences WHERE user_id = @userID",
	"DELETE FROM tickets WHERE user_id = @userID",
	"DELETE FROM mail_outbox WHERE user_id = @userID",
	"DELETE FROM payment_requests WHERE (payer_id = @userID OR requester_id = @userID) AND status <> 'approved'",
}

// eraseCounterpartyNotifications erases the notifications that name the user to other users.
const eraseCounterpartyNotifications = `
	DELETE FROM notifications WHERE (user_id, subject_id) IN (
		SELECT other.user_id, other.id FROM transactions own JOIN transactions other USING (reference) WHERE own.user_id = @userID
		UNION ALL SELECT payer_id, id FROM payment_requests WHERE requester_id = @userID
		UNION ALL SELECT requester_id, id FROM payment_requests WHERE payer_id = @userID
	)`

func erasePersonalData(ctx context.Context, tx *database.Tx, account user.User) error {
	parameters := map[string]any{"userID": account.ID, "phone": account.Phone, "fullName": account.FullName}
	for _, statement := range erasures {
		if err := tx.WithContext(ctx).Exec(statement, parameters).Error; err != nil {
			return fmt.Errorf("%s: %w", statement, err)
		}
	}
	return nil
}
