-- +goose Up
CREATE TABLE wallets (
    user_id                      uuid PRIMARY KEY REFERENCES users,
    balance                      bigint NOT NULL CHECK (balance >= 0),
    daily_out_limit              bigint NOT NULL CHECK (daily_out_limit >= 0),
    status                       text NOT NULL CHECK (status IN ('active', 'frozen', 'closed')),
    capped_until                 timestamptz,
    is_capped_until_verification boolean NOT NULL
) WITH (fillfactor = 70);

CREATE TABLE ledger_entries (
    id             bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    posting_id     uuid NOT NULL,
    transaction_id uuid NOT NULL,
    account_kind   text NOT NULL,
    -- The nil UUID for an account that the operator owns.
    owner_id       uuid NOT NULL,
    amount         bigint NOT NULL CHECK (amount <> 0),
    created_at     timestamptz NOT NULL
);

CREATE INDEX ledger_entries_account_idx ON ledger_entries (owner_id, account_kind, created_at);
CREATE INDEX ledger_entries_transaction_idx ON ledger_entries (transaction_id);

-- +goose StatementBegin
CREATE FUNCTION reject_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'table % is append-only', TG_TABLE_NAME;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER ledger_entries_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger_entries
    FOR EACH STATEMENT EXECUTE FUNCTION reject_change();

-- +goose Down
DROP TABLE ledger_entries, wallets;
DROP FUNCTION reject_change;
