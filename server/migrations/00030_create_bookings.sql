-- +goose Up
CREATE TABLE bookings (
    id                 uuid PRIMARY KEY,
    ref                text NOT NULL UNIQUE,
    property_id        uuid NOT NULL REFERENCES properties,
    guest_id           uuid NOT NULL REFERENCES users,
    owner_id           uuid NOT NULL REFERENCES users,
    status             text NOT NULL CHECK (status IN (
                           'requested', 'awaiting_payment', 'confirmed', 'declined', 'expired',
                           'cancelled_guest', 'cancelled_owner', 'completed')),
    stay_type          text NOT NULL CHECK (stay_type IN ('overnight', 'event', 'day_use')),
    start_date         date NOT NULL,
    end_date           date NOT NULL CHECK (end_date >= start_date),
    check_in_at        timestamptz NOT NULL,
    check_out_at       timestamptz NOT NULL,
    guests             integer NOT NULL,
    subtotal           bigint NOT NULL,
    service_fee        bigint NOT NULL,
    total              bigint NOT NULL CHECK (total = subtotal + service_fee),
    refund_amount      bigint NOT NULL CHECK (refund_amount BETWEEN 0 AND total),
    owner_earning      bigint NOT NULL GENERATED ALWAYS AS (
                           CASE WHEN confirmed_at IS NULL THEN 0 ELSE greatest(subtotal - refund_amount, 0) END
                       ) STORED,
    request_expires_at timestamptz CHECK (request_expires_at IS NOT NULL OR status <> 'requested'),
    hold_started_at    timestamptz,
    hold_expires_at    timestamptz CHECK (hold_expires_at IS NOT NULL OR status <> 'awaiting_payment'),
    confirmed_at       timestamptz,
    reminder_due_at    timestamptz,
    created_at         timestamptz NOT NULL,
    cancel_policy      text NOT NULL,
    families_only      boolean NOT NULL,
    parties_allowed    boolean NOT NULL,
    security_deposit   bigint NOT NULL,
    house_rules        text NOT NULL,
    note               text NOT NULL,
    nightly_prices     jsonb NOT NULL,
    timeline           jsonb NOT NULL
);

CREATE INDEX bookings_property_index ON bookings (property_id, end_date);
CREATE INDEX bookings_guest_index ON bookings (guest_id, check_in_at, id);
CREATE INDEX bookings_owner_index ON bookings (owner_id, check_in_at, id);
CREATE INDEX bookings_owner_creation_index ON bookings (owner_id, created_at, id);

-- The periodic jobs read only these partial indexes.
CREATE INDEX bookings_request_index ON bookings (owner_id, request_expires_at) WHERE status = 'requested';
CREATE INDEX bookings_hold_index ON bookings (hold_expires_at) WHERE status = 'awaiting_payment';
CREATE INDEX bookings_completion_index ON bookings (check_out_at) WHERE status = 'confirmed';
CREATE INDEX bookings_reminder_index ON bookings (reminder_due_at) WHERE status = 'confirmed';

-- +goose Down
DROP TABLE bookings;
