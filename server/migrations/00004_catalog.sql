-- +goose Up
CREATE TABLE networks (
    code  text PRIMARY KEY,
    label text NOT NULL
);

INSERT INTO networks (code, label) VALUES ('netA', 'Network A'), ('netB', 'Network B');

-- A tier applies from min_amount up to the next tier of the same payment type.
CREATE TABLE fee_tiers (
    payment_type text NOT NULL,
    min_amount   bigint NOT NULL CHECK (min_amount >= 0),
    fee          bigint NOT NULL CHECK (fee >= 0),
    PRIMARY KEY (payment_type, min_amount)
);

INSERT INTO fee_tiers (payment_type, min_amount, fee) VALUES ('airtime', 0, 0), ('electricity', 0, 0);

-- +goose Down
DROP TABLE fee_tiers, networks;
