-- +goose Up
-- properties.booked_dates repeats the blocked days that are not holds, and changes in the same
-- statement as they do. Holds are left out because they change often and are free for their guest.
-- +goose StatementBegin
CREATE FUNCTION update_booked_dates() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP IN ('UPDATE', 'DELETE') THEN
        UPDATE properties SET booked_dates = booked_dates - dates
        FROM (
            SELECT property_id, range_agg(daterange(date, date + 1)) AS dates
            FROM old_days WHERE reason <> 'hold' GROUP BY property_id
        ) removed
        WHERE id = property_id;
    END IF;
    IF TG_OP IN ('INSERT', 'UPDATE') THEN
        -- No search covers a date more than the booking horizon before a newly blocked one.
        UPDATE properties SET booked_dates = booked_dates * multirange(daterange(lower(dates) - 366, NULL)) + dates
        FROM (
            SELECT property_id, range_agg(daterange(date, date + 1)) AS dates
            FROM new_days WHERE reason <> 'hold' GROUP BY property_id
        ) added
        WHERE id = property_id;
    END IF;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER blocked_days_inserted AFTER INSERT ON blocked_days
    REFERENCING NEW TABLE AS new_days EXECUTE FUNCTION update_booked_dates();
CREATE TRIGGER blocked_days_updated AFTER UPDATE ON blocked_days
    REFERENCING OLD TABLE AS old_days NEW TABLE AS new_days EXECUTE FUNCTION update_booked_dates();
CREATE TRIGGER blocked_days_deleted AFTER DELETE ON blocked_days
    REFERENCING OLD TABLE AS old_days EXECUTE FUNCTION update_booked_dates();

-- +goose Down
DROP FUNCTION update_booked_dates CASCADE;
