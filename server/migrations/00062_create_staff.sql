-- +goose Up
CREATE TABLE staff_tokens (
    id         uuid PRIMARY KEY,
    staff_name text NOT NULL,
    token_hash bytea NOT NULL UNIQUE,
    created_at timestamptz NOT NULL,
    revoked_at timestamptz
);

CREATE TABLE audit_entries (
    id             uuid PRIMARY KEY,
    staff_token_id uuid NOT NULL REFERENCES staff_tokens,
    staff_name     text NOT NULL,
    action         text NOT NULL,
    target_id      uuid NOT NULL,
    created_at     timestamptz NOT NULL
);

CREATE INDEX audit_entries_created_at_idx ON audit_entries (created_at, id);

-- +goose Down
DROP TABLE audit_entries, staff_tokens;
