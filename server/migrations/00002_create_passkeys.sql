-- +goose Up
CREATE TABLE passkeys (
    id            uuid PRIMARY KEY,
    user_id       uuid NOT NULL REFERENCES users,
    name          text NOT NULL,
    credential_id bytea NOT NULL UNIQUE,
    credential    json NOT NULL,
    created_at    timestamptz NOT NULL,
    last_used_at  timestamptz
);

CREATE INDEX passkeys_user_id_idx ON passkeys (user_id);

CREATE TABLE passkey_challenges (
    id           uuid PRIMARY KEY,
    user_id      uuid REFERENCES users,
    session_data json NOT NULL,
    expires_at   timestamptz NOT NULL
);

-- +goose Down
DROP TABLE passkey_challenges, passkeys;
