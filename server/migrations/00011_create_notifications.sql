-- +goose Up
CREATE TABLE notifications (
    id         uuid PRIMARY KEY,
    user_id    uuid        NOT NULL REFERENCES users,
    kind       text        NOT NULL,
    template   text        NOT NULL,
    params     jsonb       NOT NULL,
    target     jsonb       NOT NULL,
    is_read    boolean     NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE INDEX notifications_user_id_idx ON notifications (user_id, created_at, id);
CREATE INDEX notifications_unread_idx ON notifications (user_id) WHERE NOT is_read;
CREATE INDEX notifications_conversation_id_idx ON notifications ((target ->> 'conversationId'))
    WHERE target ->> 'conversationId' IS NOT NULL;

-- A user without a row has every switch on.
CREATE TABLE notification_settings (
    user_id   uuid PRIMARY KEY REFERENCES users,
    bookings  boolean NOT NULL,
    messages  boolean NOT NULL,
    reminders boolean NOT NULL,
    payouts   boolean NOT NULL
);

-- Sign-out deletes the session, and its push token with it.
CREATE TABLE push_tokens (
    token      text PRIMARY KEY,
    platform   text NOT NULL CHECK (platform IN ('ios', 'android')),
    user_id    uuid NOT NULL REFERENCES users,
    session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE
);

CREATE INDEX push_tokens_user_id_idx ON push_tokens (user_id);

-- +goose Down
DROP TABLE push_tokens, notification_settings, notifications;
