-- These joins give each property its first bookable stay, or drop the property. They are the SQL
-- form of calendar.LoadQuote, and TestSearchAgreesWithAnInMemorySearch compares the two.
-- applyDates supplies the columns of "search".

-- The count of booked dates excludes most unavailable properties before any other table is read.
JOIN LATERAL (SELECT is_nightly AND NOT search.is_day_use AS is_overnight) kind ON CASE WHEN is_overnight
    THEN bit_count(substring(booked_dates FROM search.first_date - calendar_origin FOR search.night_count)) = 0
    ELSE bit_count(substring(booked_dates FROM search.first_date - calendar_origin FOR search.date_count)) < search.date_count
END

-- An overnight stay starts on the first date, and any other stay on any of the dates.
CROSS JOIN LATERAL (
    SELECT CASE WHEN is_overnight THEN search.night_count ELSE 1 END AS stay_length,
           CASE WHEN is_overnight THEN 1 ELSE search.date_count END AS candidate_count
) lengths

-- The first bookable stay, with its regular prices.
CROSS JOIN LATERAL (
    SELECT start_date, start_number::int, stay_length AS length,
           CASE WHEN search.is_day_use THEN day_use_price_weekday ELSE price_weekday END AS weekday_price,
           CASE WHEN search.is_day_use THEN day_use_price_weekend ELSE price_weekend END AS weekend_price,
           CASE WHEN thursday_is_weekend THEN search.long_weekend_dates ELSE search.weekend_dates END AS weekend_dates
    FROM unnest(search.dates) WITH ORDINALITY AS candidates (start_date, start_number)
    WHERE start_number <= candidate_count
        AND bit_count(substring(booked_dates FROM start_date - calendar_origin FOR stay_length)) = 0
        AND start_date + CASE WHEN is_overnight THEN search.night_count ELSE 0 END
            + CASE WHEN search.is_day_use THEN day_use_end_offset ELSE check_out_offset END >= search.min_check_out
        AND NOT EXISTS (
            SELECT FROM blocked_days
            WHERE property_id = search_entries.id AND date >= start_date AND date < start_date + stay_length
                AND reason = 'hold' AND hold_guest_id <> search.viewer_id
        )
    ORDER BY candidates.start_number LIMIT 1
) stay

-- Only the dates with a seasonal rate are read one by one. Each other date costs the
-- weekday price, and each weekend date among them the difference as well.
CROSS JOIN LATERAL (
    SELECT coalesce(sum(rate.price), 0)
           + weekday_price * (stay.length - count(rate.price))
           + (weekend_price - weekday_price) * (
               bit_count(substring(stay.weekend_dates FROM start_number FOR stay.length))
               - count(rate.price) FILTER (WHERE get_bit(stay.weekend_dates, date - search.first_date) = 1)
           ) AS subtotal,
           stay.length
    FROM unnest(search.dates) AS date, LATERAL (
        -- A sum of bigint values would use slow decimal arithmetic.
        SELECT CASE WHEN search.is_day_use THEN day_use_price ELSE price END::int AS price, min_nights FROM seasonal_rates
        WHERE property_id = search_entries.id AND date BETWEEN from_date AND to_date
        ORDER BY sequence DESC LIMIT 1
    ) rate
    WHERE bit_count(substring(seasonal_dates FROM start_date - calendar_origin FOR stay.length)) > 0
        AND date >= start_date AND date < start_date + stay.length
        AND substring(seasonal_dates FROM date - calendar_origin FOR 1) = B'1'
    HAVING stay.length >= coalesce(max(rate.min_nights), 1) OR NOT is_overnight
    -- OFFSET keeps the planner from copying the subtotal into each condition on the price.
    OFFSET 0
) priced

-- The average, rounded half up.
CROSS JOIN LATERAL (SELECT (subtotal + priced.length / 2) / priced.length AS price) average
