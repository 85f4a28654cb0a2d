-- +goose Up
CREATE TABLE users (
    id           uuid PRIMARY KEY,
    auth_id      text NOT NULL UNIQUE,
    display_name text NOT NULL,
    phone        text NOT NULL,
    locale       text NOT NULL CHECK (locale IN ('ar', 'en')),
    is_owner     boolean NOT NULL DEFAULT false,
    created_at   timestamptz NOT NULL,
    deleted_at   timestamptz
);

CREATE UNIQUE INDEX users_phone_key ON users (phone) WHERE deleted_at IS NULL;

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE INDEX sessions_user_id_idx ON sessions (user_id);

CREATE TABLE sign_in_codes (
    id            uuid PRIMARY KEY,
    phone_hash    bytea NOT NULL,
    code_hash     bytea NOT NULL,
    attempt_count integer NOT NULL,
    created_at    timestamptz NOT NULL,
    expires_at    timestamptz NOT NULL,
    used_at       timestamptz
);

CREATE INDEX sign_in_codes_phone_hash_idx ON sign_in_codes (phone_hash, created_at);

-- +goose Down
DROP TABLE sign_in_codes, sessions, users;
