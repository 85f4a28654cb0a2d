-- +goose Up
-- The server splits and normalises the words, so search does not depend on the database's locale.
CREATE TABLE property_words (
    property_id   uuid PRIMARY KEY REFERENCES properties ON DELETE CASCADE,
    search_vector tsvector NOT NULL
);

-- An array of this type is a third of the size of the codes, and faster to compare.
CREATE TYPE amenity AS ENUM (
    'private_pool', 'children_pool', 'indoor_pool', 'not_overlooked', 'majlis', 'separate_majlis',
    'barbecue', 'play_area', 'football_pitch', 'garden', 'sea_view', 'mountain_view',
    'beach_access', 'step_free_access', 'wifi', 'kitchen', 'air_conditioning', 'parking',
    'prayer_room', 'games_room', 'fire_pit', 'sound_system', 'catering', 'bridal_suite'
);

-- What search filters and sorts a published property by. PostgreSQL decodes a row from its
-- first column, so the columns that exclude the most rows come first.
CREATE VIEW computed_search_entries AS
SELECT id, amenities::amenity[], pricing_unit,
       -- Holds are left out, because they change often and are free for their guest. So are the
       -- dates more than the booking horizon before the last blocked one, which are in the past.
       (
           SELECT coalesce(range_agg(daterange(date, date + 1)), '{}') FROM blocked_days
           WHERE property_id = properties.id AND reason <> 'hold'
               AND date >= (SELECT max(date) - 366 FROM blocked_days WHERE property_id = properties.id)
       ) AS booked_dates,
       type, governorate, wilayat, families_only, thursday_is_weekend, capacity, bedroom_count, lat, lng,
       from_price, rating_avg, rating_count, published_at,
       price_weekday, price_weekend, day_use_price_weekday, day_use_price_weekend,
       -- An offset is the time from the midnight that begins a stay's end date to its check-out.
       check_out_time::interval
           + make_interval(days => (pricing_unit = 'event' AND check_out_time <= check_in_time)::int) AS check_out_offset,
       nullif(day_use_end_time, '')::interval AS day_use_end_offset,
       (
           SELECT coalesce(range_agg(daterange(from_date, to_date, '[]')), '{}') FROM seasonal_rates
           WHERE property_id = properties.id
       ) AS seasonal_dates,
       (SELECT search_vector FROM property_words WHERE property_id = properties.id)
FROM properties
WHERE status = 'published';

-- The stored rows of the view. They are a third of the size of a property's, so far more stay in memory.
CREATE TABLE search_entries (
    LIKE computed_search_entries,
    PRIMARY KEY (id),
    FOREIGN KEY (id) REFERENCES properties ON DELETE CASCADE
);

-- Every text search would read the whole pending list of fastupdate.
CREATE INDEX search_entries_text_index ON search_entries USING gin (search_vector) WITH (fastupdate = off);
CREATE INDEX search_entries_newest_index ON search_entries (published_at, id);
CREATE INDEX search_entries_price_index ON search_entries (from_price, id);
-- With lat and lng in the key, the map skips the properties outside its viewport without reading their rows.
CREATE INDEX search_entries_rating_index ON search_entries (rating_avg, rating_count, id, lat, lng);
CREATE INDEX search_entries_region_newest_index ON search_entries (governorate, type, published_at, id);
CREATE INDEX search_entries_region_rating_index ON search_entries (governorate, type, rating_avg, rating_count, id);
CREATE INDEX search_entries_wilayat_index ON search_entries (wilayat, published_at, id);

CREATE INDEX blocked_days_hold_index ON blocked_days (property_id, date) INCLUDE (hold_guest_id) WHERE reason = 'hold';

-- +goose Down
DROP INDEX blocked_days_hold_index;
DROP VIEW computed_search_entries;
DROP TABLE search_entries, property_words;
DROP TYPE amenity;
