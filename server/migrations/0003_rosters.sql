CREATE TABLE rosters (
    slug          text PRIMARY KEY,
    owner_id      uuid REFERENCES accounts ON DELETE SET NULL,
    -- NULL once revoked. The row stays so that its slug answers 410.
    payload       json,
    athlete_count integer GENERATED ALWAYS AS (json_array_length(payload -> 'athletes')) STORED,
    created_at    timestamptz NOT NULL DEFAULT now(),
    updated_at    timestamptz NOT NULL DEFAULT now(),
    CONSTRAINT payload_has_owner CHECK (payload IS NULL OR owner_id IS NOT NULL)
);

CREATE INDEX ON rosters (owner_id);

CREATE FUNCTION notify_roster_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('roster_changes', NEW.slug);
    RETURN NULL;
END
$$;

CREATE TRIGGER notify_roster_change AFTER UPDATE OF payload ON rosters
FOR EACH ROW EXECUTE FUNCTION notify_roster_change();
