-- +goose Up
CREATE TABLE properties (
    id                    uuid PRIMARY KEY,
    owner_id              uuid NOT NULL REFERENCES users,
    status                text NOT NULL CHECK (status IN ('draft', 'published', 'suspended')),
    pricing_unit          text NOT NULL CHECK (pricing_unit IN ('night', 'event')),
    type                  text NOT NULL,
    governorate           text NOT NULL,
    wilayat               text NOT NULL,
    lat                   double precision,
    lng                   double precision,
    capacity              integer NOT NULL CHECK (capacity >= 0),
    bedroom_count         integer CHECK (bedroom_count >= 0),
    bathroom_count        integer CHECK (bathroom_count >= 0),
    amenities             text[] NOT NULL,
    price_weekday         bigint NOT NULL CHECK (price_weekday >= 0),
    price_weekend         bigint CHECK (price_weekend > 0),
    from_price            bigint NOT NULL GENERATED ALWAYS AS (least(price_weekday, price_weekend)) STORED,
    thursday_is_weekend   boolean NOT NULL,
    day_use_price_weekday bigint CHECK (day_use_price_weekday > 0),
    day_use_price_weekend bigint CHECK (day_use_price_weekend > 0),
    security_deposit      bigint NOT NULL CHECK (security_deposit >= 0),
    check_in_time         text NOT NULL,
    check_out_time        text NOT NULL,
    day_use_end_time      text NOT NULL,
    booking_mode          text NOT NULL CHECK (booking_mode IN ('instant', 'request')),
    cancel_policy         text NOT NULL CHECK (cancel_policy IN ('flexible', 'moderate', 'strict')),
    families_only         boolean NOT NULL,
    parties_allowed       boolean NOT NULL,
    rating_avg            double precision NOT NULL,
    rating_count          bigint NOT NULL,
    restore_status        text NOT NULL,
    published_at          timestamptz,
    created_at            timestamptz NOT NULL,
    card_images           text NOT NULL,
    licence_number        text NOT NULL,
    licence_verified_at   timestamptz,
    name_ar               text NOT NULL,
    name_en               text NOT NULL,
    address               text NOT NULL,
    description           text NOT NULL,
    description_en        text NOT NULL,
    house_rules           text NOT NULL
);

CREATE INDEX properties_owner_index ON properties (owner_id, created_at DESC, id DESC);

CREATE TABLE photos (
    id          uuid PRIMARY KEY,
    property_id uuid NOT NULL REFERENCES properties ON DELETE CASCADE,
    media_id    uuid NOT NULL REFERENCES media,
    blurhash    text NOT NULL,
    position    integer NOT NULL,
    UNIQUE (property_id, position) INCLUDE (media_id, blurhash)
);

CREATE INDEX photos_media_index ON photos (media_id);

CREATE TABLE favourites (
    user_id     uuid NOT NULL REFERENCES users,
    property_id uuid NOT NULL REFERENCES properties ON DELETE CASCADE,
    created_at  timestamptz NOT NULL,
    PRIMARY KEY (user_id, property_id)
);

CREATE INDEX favourites_property_index ON favourites (property_id);

-- +goose Down
DROP TABLE favourites, photos, properties;
