-- +goose Up
CREATE TABLE conversations (
    id              uuid PRIMARY KEY,
    property_id     uuid        NOT NULL REFERENCES properties ON DELETE CASCADE,
    guest_id        uuid        NOT NULL REFERENCES users,
    owner_id        uuid        NOT NULL REFERENCES users,
    last_message_at timestamptz,
    created_at      timestamptz NOT NULL,
    UNIQUE (property_id, guest_id),
    CHECK (guest_id <> owner_id)
);

CREATE INDEX conversations_guest_id_idx ON conversations (guest_id);
CREATE INDEX conversations_owner_id_idx ON conversations (owner_id);

CREATE TABLE messages (
    id              uuid PRIMARY KEY,
    conversation_id uuid        NOT NULL REFERENCES conversations ON DELETE CASCADE,
    sender_id       uuid        NOT NULL REFERENCES users,
    recipient_id    uuid        NOT NULL REFERENCES users,
    client_id       uuid        NOT NULL,
    text            text        NOT NULL,
    contains_iban   boolean     NOT NULL,
    is_read         boolean     NOT NULL,
    created_at      timestamptz NOT NULL,
    UNIQUE (conversation_id, created_at),
    CONSTRAINT messages_client_id_key UNIQUE (sender_id, conversation_id, client_id)
);

CREATE INDEX messages_unread_idx ON messages (recipient_id, conversation_id) WHERE NOT is_read;

-- +goose Down
DROP TABLE messages, conversations;
