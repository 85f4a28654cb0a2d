-- +goose Up
CREATE TABLE support_tickets (
    id          uuid PRIMARY KEY,
    user_id     uuid NOT NULL REFERENCES users,
    client_id   uuid,
    category    text NOT NULL CHECK (category IN ('inquiry', 'payment_technical', 'complaint', 'suggestion')),
    status      text NOT NULL CHECK (status IN ('open', 'answered', 'closed')),
    text        text NOT NULL,
    booking_id  uuid REFERENCES bookings,
    property_id uuid REFERENCES properties ON DELETE SET NULL,
    review_id   uuid REFERENCES reviews,
    created_at  timestamptz NOT NULL,
    updated_at  timestamptz NOT NULL,
    UNIQUE (user_id, client_id)
);

CREATE INDEX support_tickets_updated_at_idx ON support_tickets (updated_at, id);

CREATE TABLE ticket_replies (
    id            uuid PRIMARY KEY,
    ticket_id     uuid NOT NULL REFERENCES support_tickets,
    client_id     uuid,
    is_from_staff boolean NOT NULL,
    text          text NOT NULL,
    created_at    timestamptz NOT NULL,
    UNIQUE (ticket_id, client_id)
);

-- +goose Down
DROP TABLE ticket_replies, support_tickets;
