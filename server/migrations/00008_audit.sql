-- +goose Up
CREATE TABLE audit_records (
    id         uuid PRIMARY KEY,
    operator   text NOT NULL CHECK (operator <> ''),
    reason     text NOT NULL CHECK (reason <> ''),
    action     text NOT NULL,
    arguments  jsonb NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE INDEX audit_records_time_idx ON audit_records (created_at, id);

CREATE TRIGGER audit_records_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_records
    FOR EACH STATEMENT EXECUTE FUNCTION reject_change();

-- +goose Down
DROP TABLE audit_records;
