-- +goose Up
CREATE TABLE users (
    id          uuid PRIMARY KEY,
    phone       text NOT NULL,
    full_name   text NOT NULL,
    national_id text NOT NULL,
    language    text NOT NULL CHECK (language IN ('en', 'fr', 'rw')),
    created_at  timestamptz NOT NULL,
    -- A closed account keeps its identity record and frees its phone number and national ID.
    closed_at   timestamptz
);

CREATE UNIQUE INDEX users_phone_key ON users (phone) WHERE closed_at IS NULL;
CREATE UNIQUE INDEX users_national_id_key ON users (national_id) WHERE closed_at IS NULL;

-- +goose Down
DROP TABLE users;
