-- +goose Up
-- Merchants and agents. No payment to a merchant references this table: the foreign key
-- check would lock the merchant's row.
CREATE TABLE businesses (
    id                      uuid PRIMARY KEY,
    kind                    text NOT NULL CHECK (kind IN ('merchant', 'agent')),
    code                    text NOT NULL,
    name                    text NOT NULL,
    city                    text NOT NULL,
    is_active               boolean NOT NULL,
    api_key_hash            bytea NOT NULL UNIQUE,
    payout_provider         text NOT NULL,
    payout_number           text NOT NULL,
    payout_institution_code text NOT NULL,
    created_at              timestamptz NOT NULL,
    UNIQUE (kind, code)
);

CREATE INDEX businesses_active_idx ON businesses (kind) WHERE is_active;

CREATE TABLE payouts (
    business_id    uuid NOT NULL REFERENCES businesses,
    -- The operator's idempotency key.
    label          text NOT NULL,
    transaction_id uuid NOT NULL REFERENCES transactions,
    PRIMARY KEY (business_id, label)
);

INSERT INTO fee_tiers (payment_type, min_amount, fee) VALUES ('merchant', 0, 0);

-- +goose Down
DELETE FROM fee_tiers WHERE payment_type = 'merchant';
DROP TABLE payouts, businesses;
