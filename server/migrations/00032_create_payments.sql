-- +goose Up
CREATE TABLE payments (
    id             uuid PRIMARY KEY,
    booking_id     uuid NOT NULL REFERENCES bookings,
    status         text NOT NULL CHECK (status IN ('pending', 'authorised', 'refused', 'cancelled', 'refunded')),
    psp_reference  text NOT NULL,
    amount         bigint NOT NULL CHECK (amount > 0),
    refund_amount  bigint NOT NULL CHECK (refund_amount BETWEEN 0 AND amount),
    refusal_reason text NOT NULL,
    created_at     timestamptz NOT NULL
);

CREATE INDEX payments_booking_index ON payments (booking_id, created_at, id);
CREATE UNIQUE INDEX payments_pending_index ON payments (booking_id) WHERE status = 'pending';

CREATE TABLE refunds (
    id            uuid PRIMARY KEY,
    payment_id    uuid NOT NULL UNIQUE REFERENCES payments,
    booking_id    uuid NOT NULL REFERENCES bookings,
    reason        text NOT NULL CHECK (reason IN ('cancellation', 'late_payment', 'amount_mismatch')),
    amount        bigint NOT NULL CHECK (amount > 0),
    failure_count integer NOT NULL,
    last_error    text NOT NULL,
    created_at    timestamptz NOT NULL,
    completed_at  timestamptz
);

CREATE INDEX refunds_pending_index ON refunds (created_at, id) WHERE completed_at IS NULL;

-- +goose Down
DROP TABLE refunds, payments;
