-- +goose Up
CREATE TABLE media (
    id         uuid PRIMARY KEY,
    owner_id   uuid NOT NULL REFERENCES users,
    blurhash   text NOT NULL,
    created_at timestamptz NOT NULL
);

CREATE INDEX media_owner_index ON media (owner_id);

-- +goose Down
DROP TABLE media;
