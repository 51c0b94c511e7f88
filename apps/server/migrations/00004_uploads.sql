-- +goose Up
-- A row exists before its file is written and until its file is deleted, so no file is orphaned.
CREATE TABLE uploads (
    id uuid PRIMARY KEY,
    association_id uuid NOT NULL REFERENCES associations,
    -- uploader_user_id is also null once that account is deleted, so it cannot mark the board.
    is_from_board boolean NOT NULL,
    uploader_user_id uuid REFERENCES users ON DELETE SET NULL,
    name text NOT NULL,
    content_type text NOT NULL CHECK (content_type IN ('image/jpeg', 'image/png', 'application/pdf')),
    size_bytes bigint NOT NULL CHECK (size_bytes > 0),
    state text NOT NULL CHECK (state IN ('pending', 'stored', 'attached', 'discarded')),
    -- Who reads an attached upload besides the board. With neither left, it is due for deletion.
    plot_id uuid REFERENCES plots ON DELETE SET NULL,
    thread_user_id uuid REFERENCES users ON DELETE SET NULL,
    created_at timestamptz NOT NULL,
    CHECK (plot_id IS NULL OR thread_user_id IS NULL)
);
CREATE INDEX ON uploads (uploader_user_id, created_at);
CREATE INDEX ON uploads (plot_id) WHERE plot_id IS NOT NULL;
CREATE INDEX ON uploads (thread_user_id) WHERE thread_user_id IS NOT NULL;
CREATE INDEX ON uploads (state) WHERE plot_id IS NULL AND thread_user_id IS NULL;
