-- +goose Up
-- Byte order lets the unique index on reference serve prefix ranges.
ALTER TABLE transactions ALTER reference TYPE text COLLATE "C";

CREATE INDEX transactions_type_idx ON transactions (user_id, type, created_at, id);
CREATE INDEX transactions_name_idx ON transactions (user_id, counterparty_name, created_at, id)
    WHERE counterparty_name <> '';
-- No row is inserted with one of these statuses, so a payment does not write to these indexes.
CREATE INDEX transactions_unsuccessful_idx ON transactions (user_id, status, created_at, id)
    WHERE status IN ('failed', 'reversed');
CREATE INDEX transactions_unsuccessful_type_idx ON transactions (user_id, status, type, created_at, id)
    WHERE status IN ('failed', 'reversed');

-- Splits text into lower-case words without accents, apostrophes, dots or commas.
-- It is not STRICT, because PostgreSQL would then plan its body in each statement instead of inlining it.
CREATE FUNCTION split_search_words(text) RETURNS text[] LANGUAGE sql IMMUTABLE
RETURN array_remove(
    regexp_split_to_array(lower(regexp_replace(normalize($1, NFKD), '[\u0300-\u036f''\u2019.,]', '', 'g')), '[\s-]+'),
    ''
);

-- The words of each distinct name in a user's history. It grows with names, not with transactions.
CREATE TABLE counterparty_words (
    user_id uuid NOT NULL,
    word    text COLLATE "C" NOT NULL,
    name    text NOT NULL,
    PRIMARY KEY (user_id, word, name)
);

INSERT INTO counterparty_words
SELECT DISTINCT user_id, unnest(split_search_words(counterparty_name)), counterparty_name
FROM transactions WHERE user_id IS NOT NULL;

-- +goose StatementBegin
CREATE FUNCTION store_counterparty_words() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO counterparty_words
    SELECT user_id, unnest(split_search_words(counterparty_name)), counterparty_name
    FROM inserted WHERE user_id IS NOT NULL AND counterparty_name <> ''
    ON CONFLICT DO NOTHING;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER transactions_store_counterparty_words AFTER INSERT ON transactions
    REFERENCING NEW TABLE AS inserted FOR EACH STATEMENT
    EXECUTE FUNCTION store_counterparty_words();

-- +goose Down
DROP TRIGGER transactions_store_counterparty_words ON transactions;
DROP TABLE counterparty_words;
DROP FUNCTION store_counterparty_words, split_search_words;
DROP INDEX transactions_type_idx, transactions_name_idx, transactions_unsuccessful_idx, transactions_unsuccessful_type_idx;
ALTER TABLE transactions ALTER reference TYPE text COLLATE "default";
