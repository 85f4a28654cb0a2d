-- +goose Up
CREATE TABLE outbox_tasks (
    id              bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    kind            text        NOT NULL,
    payload         jsonb       NOT NULL,
    idempotency_key uuid        NOT NULL,
    attempt_count   integer     NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL,
    last_error      text        NOT NULL DEFAULT '',
    created_at      timestamptz NOT NULL
);

CREATE INDEX outbox_tasks_next_attempt_at_idx ON outbox_tasks (next_attempt_at, id);

-- +goose Down
DROP TABLE outbox_tasks;
