-- +goose Up
CREATE TABLE meters (
    id uuid PRIMARY KEY,
    association_id uuid NOT NULL,
    external_id text NOT NULL,
    content_hash bytea NOT NULL,
    plot_id uuid NOT NULL,
    type text NOT NULL CHECK (type IN ('electricity_single', 'electricity_day', 'electricity_night', 'water')),
    serial text NOT NULL,
    archived boolean NOT NULL,
    UNIQUE (association_id, external_id),
    UNIQUE (id, association_id),
    FOREIGN KEY (plot_id, association_id) REFERENCES plots (id, association_id)
);
CREATE INDEX ON meters (plot_id);

-- The board's own readings have an external_id; members' readings have none.
CREATE TABLE readings (
    id uuid PRIMARY KEY,
    association_id uuid NOT NULL,
    external_id text,
    content_hash bytea,
    meter_id uuid NOT NULL,
    value numeric(10, 3) NOT NULL CHECK (value >= 0 AND value <> 'NaN'),
    date date NOT NULL,
    -- Time-ordered, to sort the readings of one date. id cannot, because a client generates it.
    sort_id uuid NOT NULL,
    status text NOT NULL CHECK (status IN ('sent', 'accepted', 'rejected')),
    -- A replaced reading is in no list. It stays so that a retry or a late decision recognizes its id.
    is_replaced boolean NOT NULL CHECK (status = 'sent' OR NOT is_replaced),
    photo_id uuid REFERENCES uploads,
    reason text CHECK ((reason IS NOT NULL) = (status = 'rejected')),
    submitted_at timestamptz NOT NULL,
    submitted_by uuid REFERENCES users ON DELETE SET NULL,
    UNIQUE (association_id, external_id),
    FOREIGN KEY (meter_id, association_id) REFERENCES meters (id, association_id)
);
CREATE INDEX ON readings (meter_id, date, sort_id);
CREATE UNIQUE INDEX readings_one_a_day ON readings (meter_id, date)
    WHERE external_id IS NULL AND status <> 'rejected' AND NOT is_replaced;
CREATE INDEX ON readings (association_id, submitted_at, sort_id) WHERE external_id IS NULL AND NOT is_replaced;
CREATE INDEX ON readings (association_id, submitted_at, sort_id) WHERE status = 'sent' AND NOT is_replaced;
CREATE INDEX ON readings (photo_id) WHERE photo_id IS NOT NULL;
CREATE INDEX ON readings (submitted_by) WHERE submitted_by IS NOT NULL;

-- The one definition of consumption. It is computed on read, because a decision changes it.
CREATE VIEW reading_history AS
SELECT readings.*, (
    SELECT readings.value - previous.value
    FROM (
        SELECT value FROM readings AS earlier
        WHERE meter_id = readings.meter_id AND status = 'accepted' AND (date, sort_id) < (readings.date, readings.sort_id)
        ORDER BY date DESC, sort_id DESC LIMIT 1
    ) AS previous
    WHERE readings.status <> 'rejected' AND readings.value >= previous.value
) AS consumption
FROM readings;
