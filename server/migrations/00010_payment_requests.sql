-- +goose Up
CREATE TABLE payment_requests (
    id                    uuid PRIMARY KEY,
    -- A user, or a business if requester_is_merchant.
    requester_id          uuid NOT NULL,
    requester_is_merchant boolean NOT NULL,
    requester_account     text NOT NULL,
    requester_name        text NOT NULL,
    idempotency_key       uuid NOT NULL,
    payer_id              uuid NOT NULL REFERENCES users,
    payer_phone           text NOT NULL,
    payer_name            text NOT NULL,
    amount                bigint NOT NULL CHECK (amount > 0),
    reason                text NOT NULL,
    status                text NOT NULL CHECK (status IN ('pending', 'approved', 'declined', 'cancelled', 'expired')),
    decline_reason        text NOT NULL,
    transaction_reference text NOT NULL,
    created_at            timestamptz NOT NULL,
    expires_at            timestamptz NOT NULL,
    UNIQUE (requester_id, idempotency_key)
);

CREATE INDEX payment_requests_payer_idx ON payment_requests (payer_id, created_at, id);
CREATE INDEX payment_requests_requester_idx ON payment_requests (requester_id, created_at, id);
CREATE INDEX payment_requests_open_idx ON payment_requests (payer_id, requester_id) WHERE status = 'pending';
CREATE INDEX payment_requests_expiry_idx ON payment_requests (expires_at) WHERE status = 'pending';

-- +goose Down
DROP TABLE payment_requests;
