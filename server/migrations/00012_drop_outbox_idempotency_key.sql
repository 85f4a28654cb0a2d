-- +goose Up
-- A task that must not repeat has its own key in its payload, such as the id of a refund.
ALTER TABLE outbox_tasks DROP COLUMN idempotency_key;

-- +goose Down
ALTER TABLE outbox_tasks ADD COLUMN idempotency_key uuid NOT NULL DEFAULT gen_random_uuid();
