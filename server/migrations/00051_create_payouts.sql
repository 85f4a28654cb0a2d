-- +goose Up
CREATE TABLE bank_accounts (
    owner_id       uuid PRIMARY KEY REFERENCES users,
    holder_name    text  NOT NULL,
    encrypted_iban bytea NOT NULL,
    masked_iban    text  NOT NULL
);

CREATE TABLE payout_batches (
    id           uuid PRIMARY KEY,
    number       integer     NOT NULL UNIQUE GENERATED ALWAYS AS IDENTITY,
    payout_count integer     NOT NULL,
    amount       bigint      NOT NULL,
    created_at   timestamptz NOT NULL
);

CREATE TABLE payouts (
    id             uuid PRIMARY KEY,
    owner_id       uuid        NOT NULL REFERENCES users,
    batch_id       uuid REFERENCES payout_batches,
    amount         bigint      NOT NULL CHECK (amount > 0),
    status         text        NOT NULL CHECK (status IN ('scheduled', 'paid', 'failed')),
    holder_name    text        NOT NULL,
    encrypted_iban bytea,
    masked_iban    text        NOT NULL,
    created_at     timestamptz NOT NULL,
    paid_at        timestamptz
);

CREATE INDEX payouts_owner_id_idx ON payouts (owner_id, created_at, id);
CREATE INDEX payouts_batch_id_idx ON payouts (batch_id);

CREATE TABLE payout_items (
    payout_id   uuid    NOT NULL REFERENCES payouts,
    booking_id  uuid    NOT NULL REFERENCES bookings,
    amount      bigint  NOT NULL CHECK (amount > 0),
    is_released boolean NOT NULL,
    PRIMARY KEY (payout_id, booking_id)
);

-- A booking is in at most one payout that has not failed.
CREATE UNIQUE INDEX payout_items_booking_id_key ON payout_items (booking_id) WHERE NOT is_released;

-- +goose Down
DROP TABLE payout_items, payouts, payout_batches, bank_accounts;
