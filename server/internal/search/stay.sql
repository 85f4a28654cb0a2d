-- These joins give each property its first bookable stay, or drop the property. They are the SQL
-- form of calendar.LoadQuote, and TestSearchAgreesWithAnInMemorySearch compares the two.
-- applyDates supplies the columns of "search".

CROSS JOIN LATERAL (SELECT pricing_unit = 'night' AND NOT search.is_day_use AS is_overnight) kind

-- An overnight stay starts on the first date, and any other stay on any of the dates. The count
-- of booked dates excludes most unavailable properties before any other table is read.
JOIN LATERAL (
    SELECT CASE WHEN is_overnight THEN search.night_count ELSE 1 END AS stay_length,
           CASE WHEN is_overnight THEN 1 ELSE search.date_count END AS candidate_count
) lengths ON bit_count(substring(booked_dates FROM search.first_date - calendar_origin FOR candidate_count + stay_length - 1))
    < candidate_count

CROSS JOIN LATERAL (
    SELECT start_date FROM unnest(search.dates) WITH ORDINALITY AS candidates (start_date, number)
    WHERE number <= candidate_count
        AND bit_count(substring(booked_dates FROM start_date - calendar_origin FOR stay_length)) = 0
        AND start_date + CASE WHEN is_overnight THEN search.night_count ELSE 0 END
            + CASE WHEN search.is_day_use THEN day_use_end_offset ELSE check_out_offset END >= search.min_check_out
        AND NOT EXISTS (
            SELECT FROM blocked_days
            WHERE property_id = search_entries.id AND date >= start_date AND date < start_date + stay_length
                AND reason = 'hold' AND hold_guest_id <> search.viewer_id
        )
    ORDER BY number LIMIT 1
) availability

CROSS JOIN LATERAL (
    SELECT sum(date_price) AS subtotal,
           -- The average, rounded half up.
           (sum(date_price) + count(*) / 2) / count(*) AS price
    FROM unnest(search.dates) AS date
    LEFT JOIN LATERAL (
        SELECT price, day_use_price, min_nights FROM seasonal_rates
        WHERE substring(seasonal_dates FROM date - calendar_origin FOR 1) = B'1'
            AND property_id = search_entries.id AND date BETWEEN from_date AND to_date
        ORDER BY sequence DESC LIMIT 1
    ) rate ON true,
    LATERAL (SELECT date_part('isodow', date) BETWEEN 5 - thursday_is_weekend::int AND 6 AS is_weekend) weekday,
    -- The only SQL expression of a date's price. A sum of bigint values would use slow decimal arithmetic.
    LATERAL (
        SELECT CASE WHEN search.is_day_use
            THEN coalesce(rate.day_use_price, CASE WHEN is_weekend THEN day_use_price_weekend ELSE day_use_price_weekday END)
            ELSE coalesce(rate.price, CASE WHEN is_weekend THEN price_weekend ELSE price_weekday END)
        END::integer AS date_price
    ) priced
    WHERE date >= start_date AND date < start_date + stay_length
    HAVING NOT is_overnight OR count(*) >= coalesce(max(rate.min_nights), 1)
) stay
