-- +goose Up
-- Gives every filter value of a search entry a bounded size, so that an index can hold them all.
-- Entries are derived data, so there is no Down section: the Down of version 42 drops them.
LOCK TABLE properties;
DROP TABLE search_entries;
DROP VIEW computed_search_entries;

-- PostgreSQL decodes a row from its first column, so the columns that exclude the most rows come first.
CREATE VIEW computed_search_entries AS
SELECT id,
       -- Bit n, counted from the lowest, is set for the nth value of the type amenity.
       (
           SELECT coalesce(bit_or(1::bigint << (array_position(enum_range(NULL::amenity), code) - 1)), 0)
           FROM unnest(amenities::amenity[]) AS code
       ) AS amenity_bits,
       published_at, rating_avg, lat, lng, rating_count::integer, capacity,
       pricing_unit = 'night' AS is_nightly, families_only, thursday_is_weekend,
       from_price::integer, price_weekday::integer, coalesce(price_weekend, price_weekday)::integer AS price_weekend,
       -- Bit n of booked_dates and seasonal_dates, counted from 1, is the date calendar_origin + n.
       calendar_origin,
       (SELECT search_vector FROM property_words WHERE property_id = properties.id),
       -- Holds are left out, because they change often and are free for their guest.
       (
           SELECT coalesce(bit_or(B'1'::bit(367) >> (date - calendar_origin - 1)), B'0')::bit(367) FROM blocked_days
           WHERE property_id = properties.id AND reason <> 'hold' AND date > calendar_origin
       ) AS booked_dates,
       type COLLATE "C", governorate COLLATE "C", wilayat COLLATE "C",
       (
           SELECT coalesce(bit_or(B'1'::bit(367) >> (day_number - 1)), B'0')::bit(367)
           FROM seasonal_rates, generate_series(from_date - calendar_origin, to_date - calendar_origin) AS day_number
           WHERE property_id = properties.id AND to_date > calendar_origin
       ) AS seasonal_dates,
       -- An offset is the time from the midnight that begins a stay's end date to its check-out.
       check_out_time::interval
           + make_interval(days => (pricing_unit = 'event' AND check_out_time <= check_in_time)::int) AS check_out_offset,
       nullif(day_use_end_time, '')::interval AS day_use_end_offset,
       day_use_price_weekday::integer,
       coalesce(day_use_price_weekend, day_use_price_weekday)::integer AS day_use_price_weekend,
       bedroom_count,
       least(from_price, (
           SELECT min(price) FROM seasonal_rates WHERE property_id = properties.id AND to_date > calendar_origin
       ))::integer AS lowest_price
FROM properties, LATERAL (
    -- The last date in use is within the booking horizon, so every date up to the origin is in the past.
    SELECT coalesce(max(last_date), 'epoch') - 367 AS calendar_origin FROM (
        SELECT max(date) FROM blocked_days WHERE property_id = properties.id
        UNION ALL
        SELECT max(to_date) FROM seasonal_rates WHERE property_id = properties.id
    ) AS last_dates (last_date)
) calendar
WHERE status = 'published';

CREATE TABLE search_entries AS TABLE computed_search_entries;

ALTER TABLE search_entries
    ADD PRIMARY KEY (id),
    ADD FOREIGN KEY (id) REFERENCES properties ON DELETE CASCADE,
    -- An index-only scan reads every table page that has changed since the last vacuum.
    SET (autovacuum_vacuum_scale_factor = 0.002);

-- Without text, a search by governorate can read this index alone, whatever its filters and order.
CREATE INDEX search_entries_region_index ON search_entries (governorate, type, published_at, id) INCLUDE (
    amenity_bits, rating_avg, lat, lng, rating_count, capacity, is_nightly, families_only, thursday_is_weekend,
    from_price, price_weekday, price_weekend, calendar_origin, booked_dates, wilayat, seasonal_dates,
    check_out_offset, day_use_end_offset, day_use_price_weekday, day_use_price_weekend, bedroom_count
);
-- So does a nationwide search in the default order, which skips most rows in a holiday week.
CREATE INDEX search_entries_newest_index ON search_entries (published_at, id) INCLUDE (
    amenity_bits, rating_avg, lat, lng, rating_count, capacity, is_nightly, families_only, thursday_is_weekend,
    from_price, price_weekday, price_weekend, calendar_origin, booked_dates, wilayat, seasonal_dates,
    governorate, type, check_out_offset, day_use_end_offset, day_use_price_weekday, day_use_price_weekend, bedroom_count
);
CREATE INDEX search_entries_region_rating_index ON search_entries (governorate, type, rating_avg, rating_count, id);
CREATE INDEX search_entries_wilayat_index ON search_entries (wilayat, published_at, id);
CREATE INDEX search_entries_price_index ON search_entries (from_price, id);
CREATE INDEX search_entries_lowest_price_index ON search_entries (lowest_price);
CREATE INDEX search_entries_position_index ON search_entries USING gist (point(lng, lat));
-- With lat and lng in the key, the map skips the properties outside its viewport without reading their rows.
CREATE INDEX search_entries_rating_index ON search_entries (rating_avg, rating_count, id, lat, lng);
-- Every text search would read the whole pending list of fastupdate.
CREATE INDEX search_entries_text_index ON search_entries USING gin (search_vector) WITH (fastupdate = off);

ANALYZE search_entries;
