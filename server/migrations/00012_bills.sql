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

INSERT INTO bundles (network, code, kind, name, validity_days, price, is_on_sale)
SELECT network, prefix || suffix, kind, name, validity_days, price, true
FROM (VALUES ('netA', 'A-'), ('netB', 'B-')) AS prefixes (network, prefix),
     (VALUES
         ('VOICE-250', 'voice', '250 min', 1, 200),
         ('VOICE-1000', 'voice', '1000 min', 30, 2000),
         ('DATA-1500MB', 'data', '1.5 GB', 1, 500),
         ('DATA-3GB', 'data', '3 GB', 7, 2000),
         ('DATA-7GB', 'data', '7 GB', 30, 5000),
         ('DATA-30GB', 'data', '30 GB', 30, 10000)
     ) AS offers (suffix, kind, name, validity_days, price);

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
