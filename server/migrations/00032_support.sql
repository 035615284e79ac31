-- +goose Up
CREATE TABLE tickets (
    id              uuid PRIMARY KEY,
    number          bigint GENERATED ALWAYS AS IDENTITY (START WITH 1001) UNIQUE,
    user_id         uuid NOT NULL REFERENCES users,
    idempotency_key uuid NOT NULL,
    subject         text NOT NULL,
    status          text NOT NULL CHECK (status IN ('open', 'answered', 'closed')),
    transaction_id  uuid REFERENCES transactions,
    created_at      timestamptz NOT NULL,
    UNIQUE (user_id, idempotency_key)
);

CREATE INDEX tickets_user_idx ON tickets (user_id, created_at DESC, id DESC);
CREATE INDEX tickets_status_idx ON tickets (status, created_at DESC, id DESC);

CREATE TABLE ticket_messages (
    id              uuid PRIMARY KEY,
    ticket_id       uuid NOT NULL REFERENCES tickets ON DELETE CASCADE,
    position        integer NOT NULL,
    idempotency_key uuid NOT NULL,
    is_from_support boolean NOT NULL,
    body            text NOT NULL,
    created_at      timestamptz NOT NULL,
    UNIQUE (ticket_id, position)
);

-- The content is the file <ATTACHMENT_DIRECTORY>/<user ID>/<id>.
CREATE TABLE attachments (
    id           uuid PRIMARY KEY,
    ticket_id    uuid NOT NULL REFERENCES tickets ON DELETE CASCADE,
    name         text NOT NULL,
    content_type text NOT NULL,
    sha256       text NOT NULL,
    UNIQUE (ticket_id, sha256)
);

-- A row is deleted once sent.
CREATE TABLE mail_outbox (
    id              uuid PRIMARY KEY,
    user_id         uuid NOT NULL REFERENCES users,
    subject         text NOT NULL,
    text            text NOT NULL,
    attempt_count   integer NOT NULL,
    next_attempt_at timestamptz NOT NULL
);

CREATE INDEX mail_outbox_due_idx ON mail_outbox (next_attempt_at);
CREATE INDEX mail_outbox_user_idx ON mail_outbox (user_id);

-- +goose Down
DROP TABLE mail_outbox;
DROP TABLE attachments;
DROP TABLE ticket_messages;
DROP TABLE tickets;
