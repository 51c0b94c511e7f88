-- +goose Up
CREATE TABLE votes (
    id uuid PRIMARY KEY,
    association_id uuid NOT NULL REFERENCES associations,
    external_id text NOT NULL,
    content_hash bytea NOT NULL,
    title text NOT NULL,
    opens_at timestamptz NOT NULL,
    closes_at timestamptz NOT NULL,
    quorum_pct integer NOT NULL,
    eligible_count integer NOT NULL,
    status text NOT NULL CHECK (status IN ('draft', 'open', 'closed')),
    paper_ballot_count integer NOT NULL,
    questions jsonb NOT NULL,
    -- The count of the app's ballots. It is written by the close, so none exists to leak before it.
    tally jsonb,
    CHECK ((status = 'closed') = (tally IS NOT NULL)),
    UNIQUE (association_id, external_id)
);
CREATE INDEX ON votes (association_id, closes_at, id);
CREATE INDEX ON votes (closes_at) WHERE status = 'open';

-- A ballot names its register entry by value. It outlives the account and the entry, and an entry
-- that is deleted and sent again cannot vote twice.
CREATE TABLE ballots (
    id uuid PRIMARY KEY,
    vote_id uuid NOT NULL REFERENCES votes,
    member_external_id text NOT NULL,
    full_name text NOT NULL,
    answers jsonb NOT NULL,
    cast_at timestamptz NOT NULL,
    UNIQUE (vote_id, member_external_id)
);

CREATE TABLE news_items (
    id uuid PRIMARY KEY,
    association_id uuid NOT NULL REFERENCES associations,
    external_id text NOT NULL,
    content_hash bytea NOT NULL,
    type text NOT NULL CHECK (type IN ('announcement', 'event', 'about')),
    title text NOT NULL,
    body text NOT NULL,
    event_at timestamptz,
    place text,
    published_at timestamptz NOT NULL,
    UNIQUE (association_id, external_id)
);
CREATE INDEX ON news_items (association_id, published_at, id);

-- The association's about_text is one more item. It has the association's id, and no title of its own.
CREATE VIEW news_feed AS
SELECT id, association_id, type, title, body, event_at, place, published_at FROM news_items
UNION ALL
SELECT id, id, 'about', '', about_text, NULL, NULL, about_updated_at FROM associations WHERE about_text IS NOT NULL;
