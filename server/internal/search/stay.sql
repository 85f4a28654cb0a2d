-- These joins give each property its first bookable stay, or drop the property. They are the SQL
-- form of calendar.LoadQuote, and TestSearchAgreesWithAnInMemorySearch compares the two.

-- booked_dates excludes most unavailable properties before any other table is read.
JOIN LATERAL (
    SELECT pricing_unit = 'night' AND NOT @isDayUse AS is_overnight,
           CAST(@nights AS daterange) AS searched_nights,
           CAST(@dates AS daterange) AS searched_dates
) search ON CASE WHEN is_overnight THEN NOT booked_dates && searched_nights ELSE NOT booked_dates @> searched_dates END

-- The time from the midnight that begins a stay's first date to its check-out.
CROSS JOIN LATERAL (
    SELECT CASE
        WHEN is_overnight THEN make_interval(days => @nightCount) + check_out_time::interval
        WHEN pricing_unit = 'event' THEN make_interval(days => (check_out_time <= check_in_time)::int) + check_out_time::interval
        ELSE nullif(day_use_end_time, '')::interval
    END AS check_out_offset
) timing

-- The searched dates on which a stay is not past the booking cutoff, less the blocked dates.
JOIN LATERAL (
    SELECT multirange(searched_dates * daterange(date(CAST(@cutoff AS timestamp) - check_out_offset), NULL, '()'))
        - coalesce(range_agg(daterange(date, date + 1)), '{}') AS free_dates
    FROM blocked_days
    WHERE property_id = properties.id AND date >= lower(searched_dates) AND date < upper(searched_dates)
        AND hold_guest_id IS DISTINCT FROM @viewerID
) availability ON CASE WHEN is_overnight THEN free_dates @> searched_nights ELSE NOT isempty(free_dates) END

JOIN LATERAL (
    SELECT min(date) AS start_date, sum(date_price)::bigint AS subtotal, round(avg(date_price))::bigint AS price
    -- The subquery hides the array's length from the planner, which then reuses one plan.
    FROM unnest((SELECT CAST(@dateList AS date[]))) AS date
    LEFT JOIN LATERAL (
        SELECT price, day_use_price, min_nights FROM seasonal_rates
        WHERE property_id = properties.id AND date BETWEEN from_date AND to_date
        ORDER BY sequence DESC LIMIT 1
    ) rate ON true,
    LATERAL (SELECT date_part('isodow', date) BETWEEN 5 - thursday_is_weekend::int AND 6 AS is_weekend) weekday,
    -- The only SQL expression of a date's price.
    LATERAL (
        SELECT CASE WHEN @isDayUse
            THEN coalesce(rate.day_use_price, CASE WHEN is_weekend THEN day_use_price_weekend END, day_use_price_weekday)
            ELSE coalesce(rate.price, CASE WHEN is_weekend THEN price_weekend END, price_weekday)
        END AS date_price
    ) priced
    WHERE CASE WHEN is_overnight THEN searched_nights @> date ELSE date = lower(free_dates) END
    HAVING NOT is_overnight OR count(*) >= coalesce(max(rate.min_nights), 1)
) stay ON true
