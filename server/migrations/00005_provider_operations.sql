-- +goose Up
CREATE TABLE provider_operations (
    -- The X-CorrelationID of every attempt.
    id                    uuid PRIMARY KEY,
    transaction_id        uuid NOT NULL REFERENCES transactions,
    reference             text NOT NULL,
    kind                  text NOT NULL CHECK (kind IN ('collection', 'payout', 'vending')),
    provider              text NOT NULL,
    account_number        text NOT NULL,
    institution_code      text NOT NULL,
    amount                bigint NOT NULL CHECK (amount > 0),
    product               text NOT NULL,
    product_code          text NOT NULL,
    status                text NOT NULL CHECK (status IN ('pending', 'success', 'failed')),
    failure_reason        text NOT NULL,
    flag                  text NOT NULL,
    last_error            text NOT NULL,
    is_accepted           boolean NOT NULL,
    server_correlation_id text NOT NULL,
    provider_reference    text NOT NULL,
    manual_reference      text NOT NULL,
    attempt_count         integer NOT NULL,
    claim_count           integer NOT NULL,
    callback_count        integer NOT NULL,
    poll_count            integer NOT NULL,
    poll_limit            bigint NOT NULL,
    next_check_at         timestamptz,
    leased_until          timestamptz,
    created_at            timestamptz NOT NULL,
    settled_at            timestamptz,
    CHECK (status <> 'pending' OR next_check_at IS NOT NULL)
);

CREATE INDEX provider_operations_transaction_idx ON provider_operations (transaction_id);
CREATE INDEX provider_operations_due_idx ON provider_operations (next_check_at) WHERE next_check_at IS NOT NULL;
CREATE INDEX provider_operations_unresolved_idx ON provider_operations (id) WHERE status = 'pending' OR flag <> '';

-- +goose Down
DROP TABLE provider_operations;
