-- +goose Up
-- A guest's key is a row of payment_keys whose user_id is the nil UUID.
CREATE TABLE guest_purchases (
    transaction_id       uuid PRIMARY KEY REFERENCES transactions,
    stage                text NOT NULL CHECK (stage IN
        ('collecting', 'not_collected', 'vending', 'delivered', 'refunding', 'refund_failed', 'refunded')),
    language             text NOT NULL,
    payer_phone          text NOT NULL,
    payer_provider       text NOT NULL,
    vending_provider     text NOT NULL,
    refund_attempt_count integer NOT NULL,
    -- NULL unless a failed refund has an automatic attempt left.
    next_refund_at       timestamptz CHECK (next_refund_at IS NULL OR stage = 'refund_failed')
);

CREATE INDEX guest_purchases_held_idx ON guest_purchases (transaction_id) WHERE stage IN ('vending', 'refunding', 'refund_failed');
CREATE INDEX guest_purchases_refund_due_idx ON guest_purchases (next_refund_at) WHERE next_refund_at IS NOT NULL;

-- +goose Down
DROP TABLE guest_purchases;
