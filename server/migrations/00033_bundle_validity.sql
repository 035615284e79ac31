-- +goose Up
-- Copied from the catalog, so that an edit of the bundle changes no receipt.
ALTER TABLE transactions ADD COLUMN validity_days integer NOT NULL DEFAULT 0;

-- +goose Down
ALTER TABLE transactions DROP COLUMN validity_days;
