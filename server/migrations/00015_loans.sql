-- +goose Up
ALTER TABLE users ADD COLUMN is_partner boolean NOT NULL DEFAULT false;

-- The key facts disclose no repayment fee, so none may be charged.
ALTER TABLE fee_tiers ADD CONSTRAINT fee_tiers_loan_repayment_is_free CHECK (payment_type <> 'loan_repayment' OR fee = 0);

CREATE TABLE loan_products (
    id                        uuid PRIMARY KEY,
    code                      text NOT NULL UNIQUE,
    name                      jsonb NOT NULL,
    is_business               boolean NOT NULL,
    min_amount                bigint NOT NULL CHECK (min_amount > 0),
    max_amount                bigint NOT NULL CHECK (max_amount >= min_amount),
    terms_months              jsonb NOT NULL,
    monthly_rate_basis_points bigint NOT NULL CHECK (monthly_rate_basis_points >= 0),
    fee_basis_points          bigint NOT NULL CHECK (fee_basis_points >= 0),
    is_offered                boolean NOT NULL
);

CREATE TABLE partner_programs (
    code                        text PRIMARY KEY,
    partner_id                  uuid NOT NULL REFERENCES users,
    interest_share_basis_points bigint NOT NULL CHECK (interest_share_basis_points BETWEEN 0 AND 10000),
    pays_loan_fee               boolean NOT NULL,
    is_open                     boolean NOT NULL
);

CREATE INDEX partner_programs_partner_idx ON partner_programs (partner_id);

-- One row is an application and, after approval, its loan. The product's and the program's
-- terms are copied here, so that an edit of either changes no existing loan.
CREATE TABLE loans (
    id                         uuid PRIMARY KEY,
    reference                  text NOT NULL UNIQUE,
    user_id                    uuid NOT NULL REFERENCES users,
    product_id                 uuid NOT NULL REFERENCES loan_products,
    product_name               jsonb NOT NULL,
    amount                     bigint NOT NULL CHECK (amount > 0),
    term_months                integer NOT NULL CHECK (term_months > 0),
    monthly_rate_basis_points  bigint NOT NULL,
    fee                        bigint NOT NULL CHECK (fee >= 0),
    purpose                    text NOT NULL,
    business                   jsonb,
    status                     text NOT NULL
        CHECK (status IN ('submitted', 'under_review', 'rejected', 'cancelled', 'disbursed', 'closed')),
    timeline                   jsonb NOT NULL,
    rejection_reason           text NOT NULL DEFAULT '',
    sponsor_id                 uuid REFERENCES users,
    sponsor_share_basis_points bigint NOT NULL DEFAULT 0,
    sponsored_fee              bigint NOT NULL DEFAULT 0,
    created_at                 timestamptz NOT NULL,
    disbursed_at               timestamptz
);

CREATE UNIQUE INDEX loans_open_key ON loans (user_id, product_id) WHERE status IN ('submitted', 'under_review', 'disbursed');
CREATE INDEX loans_user_idx ON loans (user_id, created_at, id);
CREATE INDEX loans_status_idx ON loans (status, created_at, id);
CREATE INDEX loans_sponsor_idx ON loans (sponsor_id, created_at, id) WHERE sponsor_id IS NOT NULL;

CREATE TABLE installments (
    loan_id        uuid NOT NULL REFERENCES loans,
    number         integer NOT NULL,
    due_date       date NOT NULL,
    principal      bigint NOT NULL CHECK (principal > 0),
    interest       bigint NOT NULL CHECK (interest >= 0),
    paid_amount    bigint NOT NULL CHECK (paid_amount BETWEEN 0 AND principal + interest),
    -- When the reminder or the late notice is due; NULL once both are sent or the installment is paid.
    next_notice_at timestamptz,
    PRIMARY KEY (loan_id, number)
);

CREATE INDEX installments_notice_idx ON installments (next_notice_at) WHERE next_notice_at IS NOT NULL;

CREATE TABLE standing_orders (
    loan_id           uuid PRIMARY KEY REFERENCES loans,
    amount            bigint NOT NULL CHECK (amount > 0),
    day_of_month      integer NOT NULL CHECK (day_of_month BETWEEN 1 AND 28),
    is_active         boolean NOT NULL,
    -- The start of the pending run, which names its month, and that run's next attempt.
    scheduled_at      timestamptz NOT NULL,
    next_attempt_at   timestamptz NOT NULL,
    -- The end of the day on which the pending run first failed to pay.
    retry_until       timestamptz,
    -- The scheduled_at of the last run that paid.
    paid_scheduled_at timestamptz,
    leased_until      timestamptz,
    last_result       text NOT NULL DEFAULT '',
    last_amount       bigint NOT NULL DEFAULT 0,
    last_attempt_at   timestamptz
);

CREATE INDEX standing_orders_due_idx ON standing_orders (next_attempt_at) WHERE is_active;

CREATE TABLE partner_fees (
    id          uuid PRIMARY KEY,
    partner_id  uuid NOT NULL REFERENCES users,
    loan_id     uuid NOT NULL REFERENCES loans,
    -- earned: a share of repaid interest. paid: a loan fee that the partner paid for a borrower.
    kind        text NOT NULL CHECK (kind IN ('earned', 'paid')),
    amount      bigint NOT NULL CHECK (amount > 0),
    month       text NOT NULL CHECK (month ~ '^\d{4}-\d{2}$'),
    is_paid_out boolean NOT NULL
);

CREATE INDEX partner_fees_partner_idx ON partner_fees (partner_id, month);
CREATE INDEX partner_fees_unpaid_idx ON partner_fees (partner_id, month) WHERE kind = 'earned' AND NOT is_paid_out;

-- +goose Down
DROP TABLE partner_fees, standing_orders, installments, loans, partner_programs, loan_products;
ALTER TABLE fee_tiers DROP CONSTRAINT fee_tiers_loan_repayment_is_free;
ALTER TABLE users DROP COLUMN is_partner;
