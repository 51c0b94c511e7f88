-- +goose Up
-- Sorts digit runs by value, so that plot 2 precedes plot 10.
CREATE COLLATION natural_order (provider = icu, locale = 'ru-u-kn-true');

CREATE TABLE associations (
    id uuid PRIMARY KEY,
    api_key_hash bytea NOT NULL UNIQUE,
    name text NOT NULL,
    region text NOT NULL,
    time_zone text NOT NULL,
    inn text,
    payee_name text,
    account text,
    bic text,
    bank_name text,
    corr_account text,
    about_text text,
    about_updated_at timestamptz,
    phone text,
    payments_cutoff_date date
);

CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    password_hash text NOT NULL,
    email_confirmed boolean NOT NULL,
    notifications_enabled boolean NOT NULL,
    locale text NOT NULL CHECK (locale IN ('en', 'ru')),
    created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- Every table that the records API fills starts with the same four columns. References between
-- them include association_id, so that no row can point into another association.
CREATE TABLE plots (
    id uuid PRIMARY KEY,
    association_id uuid NOT NULL REFERENCES associations,
    external_id text NOT NULL,
    content_hash bytea NOT NULL,
    number text COLLATE natural_order NOT NULL,
    area_m2 numeric(9, 2) NOT NULL CHECK (area_m2 >= 0),
    UNIQUE (association_id, external_id),
    UNIQUE (id, association_id)
);

CREATE TABLE members (
    id uuid PRIMARY KEY,
    association_id uuid NOT NULL REFERENCES associations,
    external_id text NOT NULL,
    content_hash bytea NOT NULL,
    user_id uuid REFERENCES users ON DELETE SET NULL,
    email text,
    full_name text NOT NULL,
    phone text,
    can_vote boolean NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (association_id, external_id),
    UNIQUE (id, association_id)
);
CREATE INDEX ON members (email);
-- Partial, or the planner can answer `user_id IS NULL` by reading every association's unlinked entries.
CREATE UNIQUE INDEX ON members (user_id) WHERE user_id IS NOT NULL;

CREATE TABLE plot_ownerships (
    member_id uuid NOT NULL,
    plot_id uuid NOT NULL,
    association_id uuid NOT NULL,
    PRIMARY KEY (member_id, plot_id),
    FOREIGN KEY (member_id, association_id) REFERENCES members (id, association_id) ON DELETE CASCADE,
    FOREIGN KEY (plot_id, association_id) REFERENCES plots (id, association_id)
);
CREATE INDEX ON plot_ownerships (plot_id);

CREATE TABLE documents (
    id uuid PRIMARY KEY,
    association_id uuid NOT NULL,
    external_id text NOT NULL,
    content_hash bytea NOT NULL,
    plot_id uuid NOT NULL,
    title text NOT NULL,
    received_at date,
    UNIQUE (association_id, external_id),
    FOREIGN KEY (plot_id, association_id) REFERENCES plots (id, association_id)
);
CREATE INDEX ON documents (plot_id);

CREATE TABLE audit_entries (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    association_id uuid NOT NULL REFERENCES associations,
    action text NOT NULL,
    details jsonb NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON audit_entries (association_id, id);
