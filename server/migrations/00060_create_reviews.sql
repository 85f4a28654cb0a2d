-- +goose Up
CREATE TABLE reviews (
    id          uuid PRIMARY KEY,
    booking_id  uuid NOT NULL UNIQUE REFERENCES bookings,
    property_id uuid NOT NULL REFERENCES properties,
    guest_id    uuid NOT NULL REFERENCES users,
    stars       integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
    text        text NOT NULL,
    hidden      boolean NOT NULL,
    created_at  timestamptz NOT NULL
);

CREATE INDEX reviews_property_id_idx ON reviews (property_id, created_at, id) INCLUDE (stars) WHERE NOT hidden;
CREATE INDEX reviews_guest_id_idx ON reviews (guest_id);

-- +goose Down
DROP TABLE reviews;
