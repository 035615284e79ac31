-- +goose Up
CREATE TABLE saved_recipients (
    id               uuid PRIMARY KEY,
    user_id          uuid NOT NULL REFERENCES users,
    kind             text NOT NULL CHECK (kind IN ('phone', 'meter', 'account')),
    account          text NOT NULL,
    institution_code text NOT NULL,
    institution_name text NOT NULL,
    destination      text NOT NULL,
    network          text NOT NULL,
    name             text NOT NULL,
    nickname         text NOT NULL,
    created_at       timestamptz NOT NULL,
    UNIQUE (user_id, account, institution_code)
);

-- Serves the order of saved recipients, a meter's last token and a quote's warnings.
CREATE INDEX transactions_counterparty_idx ON transactions (user_id, counterparty, created_at);

-- +goose Down
DROP INDEX transactions_counterparty_idx;
DROP TABLE saved_recipients;
