-- +goose Up
-- A row is deleted once sent, because its text can hold an electricity token.
CREATE TABLE sms_outbox (
    id              uuid PRIMARY KEY,
    phone           text NOT NULL,
    text            text NOT NULL,
    attempt_count   integer NOT NULL,
    next_attempt_at timestamptz NOT NULL
);

CREATE INDEX sms_outbox_due_idx ON sms_outbox (next_attempt_at);

CREATE TABLE notifications (
    id           uuid PRIMARY KEY,
    user_id      uuid NOT NULL REFERENCES users,
    category     text NOT NULL,
    message_id   text NOT NULL,
    data         jsonb NOT NULL,
    subject_type text NOT NULL,
    subject_id   uuid NOT NULL,
    -- The SMS policy that is still to be applied, or ''.
    pending_sms  text NOT NULL CHECK (pending_sms IN ('', 'when_disconnected', 'always')),
    created_at   timestamptz NOT NULL
);

CREATE INDEX notifications_user_idx ON notifications (user_id, created_at DESC, id DESC);
CREATE INDEX notifications_pending_sms_idx ON notifications (created_at) WHERE pending_sms <> '';

-- +goose Down
DROP TABLE notifications;
DROP TABLE sms_outbox;
