-- +goose Up
ALTER TABLE notifications ADD COLUMN is_read boolean NOT NULL DEFAULT false;

CREATE INDEX notifications_unread_idx ON notifications (user_id) WHERE NOT is_read;

-- Without a row, promotions are off and every other category is on.
CREATE TABLE notification_preferences (
    user_id    uuid NOT NULL REFERENCES users,
    category   text NOT NULL CHECK (category IN ('transactions', 'loans', 'requests', 'promotions')),
    is_enabled boolean NOT NULL,
    PRIMARY KEY (user_id, category)
);

CREATE INDEX notification_preferences_opt_in_idx ON notification_preferences (user_id)
    WHERE category = 'promotions' AND is_enabled;

-- +goose Down
DROP TABLE notification_preferences;
ALTER TABLE notifications DROP COLUMN is_read;
