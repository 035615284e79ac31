-- +goose Up
CREATE TABLE bundles (
    network       text NOT NULL REFERENCES networks,
    -- The network's own product code, which is sent with each purchase.
    code          text PRIMARY KEY,
    kind          text NOT NULL CHECK (kind IN ('voice', 'data')),
    name          text NOT NULL,
    validity_days integer NOT NULL CHECK (validity_days > 0),
    price         bigint NOT NULL CHECK (price > 0),
    is_on_sale    boolean NOT NULL
);

-- Of the payments that follow the same previous payment, the primary key admits one.
CREATE TABLE tax_payments (
    tax_reference   text NOT NULL,
    sequence_number integer NOT NULL,
    transaction_id  uuid NOT NULL REFERENCES transactions,
    PRIMARY KEY (tax_reference, sequence_number)
);

INSERT INTO fee_tiers (payment_type, min_amount, fee) VALUES ('bundle', 0, 0), ('tax', 0, 0);

-- +goose Down
DELETE FROM fee_tiers WHERE payment_type IN ('bundle', 'tax');
DROP TABLE tax_payments, bundles;
