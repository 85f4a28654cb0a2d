-- +goose Up
-- These triggers recompute a search entry in each statement that changes one of its sources,
-- so search is never stale.

-- +goose StatementBegin
CREATE FUNCTION refresh_search_entry(changed_id uuid) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
    -- After the lock, the view includes what every concurrent writer has committed.
    PERFORM FROM properties WHERE id = changed_id FOR NO KEY UPDATE;
    DELETE FROM search_entries WHERE id = changed_id;
    INSERT INTO search_entries SELECT * FROM computed_search_entries WHERE id = changed_id;
END
$$;

CREATE FUNCTION refresh_search_entry_by_id() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM refresh_search_entry(NEW.id);
    RETURN NULL;
END
$$;

CREATE FUNCTION refresh_search_entry_by_property_id() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM refresh_search_entry(coalesce(NEW.property_id, OLD.property_id));
    RETURN NULL;
END
$$;

CREATE FUNCTION refresh_search_entries_of_days() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM refresh_search_entry(property_id) FROM changed_days
    WHERE reason <> 'hold' OR TG_OP = 'UPDATE'
    GROUP BY property_id ORDER BY property_id;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER refresh_search_entry AFTER INSERT OR UPDATE ON properties
    FOR EACH ROW EXECUTE FUNCTION refresh_search_entry_by_id();
CREATE TRIGGER refresh_search_entry AFTER INSERT OR UPDATE ON property_words
    FOR EACH ROW EXECUTE FUNCTION refresh_search_entry_by_property_id();
CREATE TRIGGER refresh_search_entry AFTER INSERT OR UPDATE OR DELETE ON seasonal_rates
    FOR EACH ROW EXECUTE FUNCTION refresh_search_entry_by_property_id();

-- One statement can change a year of days, so these run once for all its rows.
CREATE TRIGGER refresh_search_entries_on_insert AFTER INSERT ON blocked_days
    REFERENCING NEW TABLE AS changed_days EXECUTE FUNCTION refresh_search_entries_of_days();
CREATE TRIGGER refresh_search_entries_on_update AFTER UPDATE ON blocked_days
    REFERENCING NEW TABLE AS changed_days EXECUTE FUNCTION refresh_search_entries_of_days();
CREATE TRIGGER refresh_search_entries_on_delete AFTER DELETE ON blocked_days
    REFERENCING OLD TABLE AS changed_days EXECUTE FUNCTION refresh_search_entries_of_days();

-- +goose Down
DROP FUNCTION refresh_search_entry, refresh_search_entry_by_id, refresh_search_entry_by_property_id,
    refresh_search_entries_of_days CASCADE;
