-- +goose Up
CREATE TABLE threads (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    association_id uuid NOT NULL REFERENCES associations,
    subject text NOT NULL,
    -- Equals created_at of the thread's last message.
    updated_at timestamptz NOT NULL
);
CREATE INDEX ON threads (user_id, updated_at, id);
CREATE INDEX ON threads (association_id, updated_at, id);

CREATE TABLE messages (
    id uuid PRIMARY KEY,
    thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
    author text NOT NULL CHECK (author IN ('member', 'board')),
    text text NOT NULL,
    attachment_id uuid REFERENCES uploads,
    -- Whether the side that did not write the message has read it. Unread counts are derived from it.
    is_read boolean NOT NULL,
    -- Strictly increases in commit order within a thread.
    created_at timestamptz NOT NULL,
    UNIQUE (thread_id, created_at),
    CHECK (text <> '' OR attachment_id IS NOT NULL)
);
CREATE INDEX ON messages (thread_id, author) WHERE NOT is_read;
CREATE INDEX ON messages (attachment_id) WHERE attachment_id IS NOT NULL;
