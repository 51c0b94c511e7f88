-- +goose Up
-- The ICU collation is explicit, because lower() ignores Cyrillic under the C locale.
CREATE FUNCTION fold_search_text(source text) RETURNS text
    LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
    RETURN replace(lower(normalize(source, NFC) COLLATE "ru-x-icu"), 'ё', 'е') COLLATE "C";

ALTER TABLE associations
    ADD COLUMN search_text text COLLATE "C" NOT NULL GENERATED ALWAYS AS (fold_search_text(name || ' ' || region)) STORED;

-- Every pair of adjacent characters within a word. pg_trgm would need three characters, and sees no
-- Cyrillic letters under the C locale.
CREATE FUNCTION list_bigrams(source text) RETURNS text[]
    LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
    RETURN ARRAY(
        SELECT substr(source, start, 2) FROM generate_series(1, length(source) - 1) AS start
        WHERE strpos(substr(source, start, 2), ' ') = 0);

CREATE INDEX ON associations USING gin (list_bigrams(search_text)) WITH (fastupdate = off);

CREATE TABLE applications (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    association_id uuid NOT NULL REFERENCES associations,
    kind text NOT NULL CHECK (kind IN ('join', 'extra_plot')),
    full_name text,
    plot_numbers text NOT NULL,
    phone text,
    comment text,
    status text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected')),
    reason text,
    -- Not a reference: the decision outlives the register entry that it named.
    member_external_id text,
    created_at timestamptz NOT NULL,
    decided_at timestamptz,
    CHECK ((status = 'pending') = (decided_at IS NULL)),
    CHECK ((status = 'approved') = (member_external_id IS NOT NULL)),
    CHECK ((status = 'rejected') = (reason IS NOT NULL))
);
CREATE INDEX ON applications (user_id, created_at, id);
CREATE INDEX ON applications (association_id, status, created_at, id);
CREATE UNIQUE INDEX ON applications (user_id) WHERE kind = 'join' AND status = 'pending';
