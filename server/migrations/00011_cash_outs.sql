-- +goose Up
CREATE TABLE cash_outs (
    transaction_id   uuid PRIMARY KEY REFERENCES transactions,
    user_id          uuid NOT NULL REFERENCES users,
    agent_id         uuid NOT NULL REFERENCES businesses,
    status           text NOT NULL CHECK (status IN ('active', 'redeemed', 'cancelled', 'expired', 'blocked')),
    encrypted_code   bytea NOT NULL,
    wrong_code_count integer NOT NULL,
    -- The Idempotency-Key of the redemption.
    redemption_key   uuid,
    expires_at       timestamptz NOT NULL
);

CREATE UNIQUE INDEX cash_outs_active_idx ON cash_outs (user_id) WHERE status = 'active';
CREATE UNIQUE INDEX cash_outs_redemption_idx ON cash_outs (agent_id, redemption_key) WHERE redemption_key IS NOT NULL;
CREATE INDEX cash_outs_due_idx ON cash_outs (expires_at) WHERE status = 'active';
CREATE INDEX cash_outs_customer_idx ON cash_outs (user_id, agent_id, expires_at);

INSERT INTO fee_tiers (payment_type, min_amount, fee) VALUES
    ('cashout', 0, 80),
    ('cashout', 1001, 200),
    ('cashout', 5001, 240),
    ('cashout', 10001, 300),
    ('cashout', 20001, 500),
    ('cashout', 40001, 950),
    ('cashout', 75001, 1750),
    ('cashout', 150001, 2500),
    ('cashout', 300001, 4300),
    ('cashout', 500001, 7000);

-- +goose Down
DELETE FROM fee_tiers WHERE payment_type = 'cashout';
DROP TABLE cash_outs;
