-- +goose Up
CREATE TABLE institutions (
    -- A bank's BIC, or the e-wallet provider's code for a partner.
    code        text PRIMARY KEY,
    name        text NOT NULL,
    destination text NOT NULL CHECK (destination IN ('bank', 'ewallet')),
    is_active   boolean NOT NULL DEFAULT true
);

INSERT INTO institutions (code, name, destination) VALUES
    ('ABBRRWRW', 'AB Bank', 'bank'),
    ('BKORRWRW', 'Access Bank', 'bank'),
    ('AFRWRWRW', 'Bank of Africa', 'bank'),
    ('BKIGRWRW', 'Bank of Kigali', 'bank'),
    ('BPRWRWRW', 'BPR Bank', 'bank'),
    ('ECOCRWRW', 'Ecobank', 'bank'),
    ('EQBLRWRW', 'Equity Bank', 'bank'),
    ('GTBIRWRK', 'GTBank', 'bank'),
    ('IMRWRWRW', 'I&M Bank', 'bank'),
    ('UOBRRWRW', 'Urwego', 'bank');

INSERT INTO fee_tiers (payment_type, min_amount, fee) VALUES
    ('transfer_user', 0, 0),
    ('transfer_ewallet', 0, 20),
    ('transfer_bank', 0, 20),
    ('transfer_mobile_money', 0, 20);

-- +goose Down
DELETE FROM fee_tiers WHERE payment_type IN ('transfer_user', 'transfer_ewallet', 'transfer_bank', 'transfer_mobile_money');
DROP TABLE institutions;
