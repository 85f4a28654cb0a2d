-- These joins give each property its first bookable stay, or drop the property. They are the SQL
-- form of calendar.LoadQuote, and TestSearchAgreesWithAnInMemorySearch compares the two.

-- booked_dates excludes most unavailable properties before any other table is read.
JOIN LATERAL (
    SELECT pricing_unit = 'night' AND NOT @isDayUse AS is_overnight,
           CAST(@nights AS daterange) AS searched_nights,
           CAST(@dates AS daterange) AS searched_dates
) search ON CASE WHEN is_overnight THEN NOT booked_dates && searched_nights ELSE NOT booked_dates @> searched_dates END

-- A stay that starts on or before this date is past the booking cutoff.
CROSS JOIN LATERAL (
    SELECT date(CAST(@cutoff AS timestamp) - CASE WHEN @isDayUse THEN day_use_end_offset ELSE check_out_offset END)
        - CASE WHEN is_overnight THEN @nightCount ELSE 0 END AS cutoff_date
) cutoff

JOIN LATERAL (
    SELECT multirange(searched_dates * daterange(cutoff_date + 1, NULL))
        - booked_dates - coalesce(range_agg(daterange(date, date + 1)), '{}') AS free_dates
    FROM blocked_days
    WHERE property_id = search_entries.id AND date >= lower(searched_dates) AND date < upper(searched_dates)
        AND reason = 'hold' AND hold_guest_id <> @viewerID
) availability ON CASE WHEN is_overnight THEN free_dates @> searched_nights ELSE NOT isempty(free_dates) END

JOIN LATERAL (
    SELECT min(date) AS start_date, sum(date_price) AS subtotal,
           -- The average, rounded half up.
           (sum(date_price) + count(*) / 2) / count(*) AS price
    -- The subquery hides the array's length from the planner, which then reuses one plan.
    FROM unnest((SELECT CAST(@dateList AS date[]))) AS date
    LEFT JOIN LATERAL (
        SELECT price, day_use_price, min_nights FROM seasonal_rates
        WHERE seasonal_dates @> date AND property_id = search_entries.id AND date BETWEEN from_date AND to_date
        ORDER BY sequence DESC LIMIT 1
    ) rate ON true,
    LATERAL (SELECT date_part('isodow', date) BETWEEN 5 - thursday_is_weekend::int AND 6 AS is_weekend) weekday,
    -- The only SQL expression of a date's price. A sum of bigint values would use slow decimal arithmetic.
    LATERAL (
        SELECT CASE WHEN @isDayUse
            THEN coalesce(rate.day_use_price, CASE WHEN is_weekend THEN day_use_price_weekend END, day_use_price_weekday)
            ELSE coalesce(rate.price, CASE WHEN is_weekend THEN price_weekend END, price_weekday)
        END::integer AS date_price
    ) priced
    WHERE CASE WHEN is_overnight THEN searched_nights @> date ELSE date = lower(free_dates) END
    HAVING NOT is_overnight OR count(*) >= coalesce(max(rate.min_nights), 1)
) stay ON true
