-- +goose Up
-- The SHA-256 of the key that the device's biometrics unlock, or NULL.
ALTER TABLE devices ADD COLUMN biometric_key_hash bytea;

-- +goose Down
ALTER TABLE devices DROP COLUMN biometric_key_hash;
