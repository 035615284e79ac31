-- +goose Up
CREATE TABLE reversals (
    original_reference text PRIMARY KEY,
    -- The reference of the reversal transactions.
    reference          text NOT NULL UNIQUE,
    -- The provider's reference of its refund; empty if no provider took part.
    refund_reference   text NOT NULL
);

-- +goose Down
DROP TABLE reversals;
