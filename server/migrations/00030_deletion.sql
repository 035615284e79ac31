-- +goose Up
-- Set while a deletion request can be cancelled.
ALTER TABLE users ADD COLUMN deletion_due_at timestamptz;
CREATE INDEX users_deletion_due_idx ON users (deletion_due_at) WHERE deletion_due_at IS NOT NULL;

-- Finds a deleted user among other users' recipients.
CREATE INDEX saved_recipients_account_idx ON saved_recipients (account);

-- With a fee, the closing transfer could not empty a wallet.
ALTER TABLE fee_tiers ADD CONSTRAINT fee_tiers_closing_transfer_is_free CHECK (payment_type <> 'closing_transfer' OR fee = 0);

-- +goose Down
ALTER TABLE fee_tiers DROP CONSTRAINT fee_tiers_closing_transfer_is_free;
DROP INDEX saved_recipients_account_idx;
ALTER TABLE users DROP COLUMN deletion_due_at;
