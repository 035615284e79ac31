-- +goose Up
CREATE TABLE transactions (
    id                 uuid PRIMARY KEY,
    reference          text NOT NULL,
    -- NULL for a guest purchase.
    user_id            uuid REFERENCES users,
    type               text NOT NULL,
    direction          text NOT NULL CHECK (direction IN ('in', 'out')),
    channel            text NOT NULL CHECK (channel IN ('wallet', 'mobile_money')),
    status             text NOT NULL CHECK (status IN ('pending', 'success', 'failed', 'reversed')),
    counterparty       text NOT NULL,
    counterparty_name  text NOT NULL,
    network            text NOT NULL,
    destination        text NOT NULL DEFAULT '',
    institution_code   text NOT NULL DEFAULT '',
    product_code       text NOT NULL DEFAULT '',
    description        text NOT NULL DEFAULT '',
    note               text NOT NULL DEFAULT '',
    amount             bigint NOT NULL CHECK (amount > 0),
    fee                bigint NOT NULL CHECK (fee >= 0),
    failure_reason     text NOT NULL,
    tokens             jsonb,
    units              text NOT NULL,
    sms_phone          text NOT NULL,
    token_resend_count integer NOT NULL,
    created_at         timestamptz NOT NULL,
    settled_at         timestamptz,
    -- The two sides of a payment between wallets share a reference.
    UNIQUE (reference, direction)
);

CREATE INDEX transactions_history_idx ON transactions (user_id, created_at, id);
CREATE INDEX transactions_debits_idx ON transactions (user_id, created_at) WHERE direction = 'out';
CREATE INDEX transactions_tokens_idx ON transactions (user_id, created_at) WHERE tokens IS NOT NULL;
CREATE INDEX transactions_pending_idx ON transactions (user_id) WHERE status = 'pending';

CREATE TABLE payment_keys (
    user_id        uuid NOT NULL,
    key            uuid NOT NULL,
    -- Both are NULL for a voided key.
    request_hash   bytea,
    transaction_id uuid REFERENCES transactions DEFERRABLE INITIALLY DEFERRED,
    created_at     timestamptz NOT NULL,
    PRIMARY KEY (user_id, key)
);

-- +goose Down
DROP TABLE payment_keys, transactions;
