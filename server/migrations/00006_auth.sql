-- +goose Up
CREATE TABLE credentials (
    user_id                  uuid PRIMARY KEY REFERENCES users,
    pin_hash                 text NOT NULL,
    failed_pin_count         integer NOT NULL,
    locked_until             timestamptz,
    -- One lease per PIN comparison in progress. All are void after pin_leases_expire_at.
    pin_lease_ids            uuid[] NOT NULL DEFAULT '{}',
    pin_leases_expire_at     timestamptz NOT NULL DEFAULT '-infinity',
    -- The wrong national IDs of Forgot PIN, on the day of national_id_failed_at.
    failed_national_id_count integer NOT NULL,
    national_id_failed_at    timestamptz
) WITH (fillfactor = 70);

CREATE TABLE one_time_codes (
    id            uuid PRIMARY KEY,
    phone         text NOT NULL,
    purpose       text NOT NULL,
    code_hash     text NOT NULL,
    attempt_count integer NOT NULL,
    is_used       boolean NOT NULL,
    created_at    timestamptz NOT NULL
);

CREATE INDEX one_time_codes_phone_idx ON one_time_codes (phone, created_at);
CREATE INDEX one_time_codes_expiry_idx ON one_time_codes (created_at);

CREATE TABLE verifications (
    token_hash bytea PRIMARY KEY,
    phone      text NOT NULL,
    purpose    text NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE INDEX verifications_expiry_idx ON verifications (expires_at);

-- Every row is a trusted device.
CREATE TABLE devices (
    id             uuid PRIMARY KEY,
    user_id        uuid NOT NULL REFERENCES users,
    token_hash     bytea NOT NULL UNIQUE,
    name           text NOT NULL,
    platform       text NOT NULL,
    -- Added while the wallet was capped until verification, so its owner is unproven.
    is_provisional boolean NOT NULL,
    created_at     timestamptz NOT NULL,
    last_seen_at   timestamptz NOT NULL
);

CREATE INDEX devices_user_idx ON devices (user_id);

-- Revoking a session deletes its row.
CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users,
    device_id  uuid NOT NULL UNIQUE REFERENCES devices,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE INDEX sessions_user_idx ON sessions (user_id);
CREATE INDEX sessions_expiry_idx ON sessions (expires_at);

-- +goose Down
DROP TABLE sessions, devices, verifications, one_time_codes, credentials;
