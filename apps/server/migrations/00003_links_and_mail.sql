-- +goose Up
CREATE INDEX ON sessions (expires_at);

CREATE TABLE link_tokens (
    token_hash bytea PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    purpose text NOT NULL CHECK (purpose IN ('password_reset', 'email_confirmation')),
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON link_tokens (user_id);
CREATE INDEX ON link_tokens (expires_at);

-- A row holds only IDs, and is deleted once its mail is sent. user_id has no foreign key, so that
-- queueing a mail neither waits for an account's deletion nor fails on it.
CREATE TABLE outbox_entries (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL,
    kind text NOT NULL,
    record_ids jsonb,
    is_urgent boolean NOT NULL,
    created_at timestamptz NOT NULL,
    next_attempt_at timestamptz NOT NULL
);
CREATE INDEX ON outbox_entries (is_urgent DESC, next_attempt_at);

-- key_hash covers the limit and the e-mail address, which need not belong to a user.
CREATE TABLE rate_limit_attempts (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    key_hash bytea NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON rate_limit_attempts (key_hash, expires_at);

-- The votes that members have been mailed about.
CREATE TABLE vote_announcements (
    vote_id uuid PRIMARY KEY
);
