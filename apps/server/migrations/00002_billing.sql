-- +goose Up
CREATE TABLE accruals (
    id uuid PRIMARY KEY,
    association_id uuid NOT NULL,
    external_id text NOT NULL,
    content_hash bytea NOT NULL,
    plot_id uuid NOT NULL,
    period date NOT NULL,
    period_kind text NOT NULL CHECK (period_kind IN ('month', 'quarter', 'year')),
    item text NOT NULL,
    category text NOT NULL CHECK (category IN ('membership', 'target', 'electricity', 'water', 'other')),
    amount_kop bigint NOT NULL,
    due_date date NOT NULL,
    formula_text text NOT NULL,
    formula_inputs jsonb NOT NULL,
    UNIQUE (association_id, external_id),
    UNIQUE (id, plot_id),
    FOREIGN KEY (plot_id, association_id) REFERENCES plots (id, association_id)
);
-- Monthly imports scatter a plot's rows over the tables. This index and the keys of penalties and
-- allocations start with plot_id and include the amounts, so a debt is summed from a few index pages.
CREATE INDEX ON accruals (plot_id, period, id) INCLUDE (amount_kop, due_date);

CREATE TABLE penalties (
    accrual_id uuid NOT NULL,
    plot_id uuid NOT NULL,
    position integer NOT NULL,
    from_date date NOT NULL,
    to_date date NOT NULL,
    days integer NOT NULL,
    rate_pct numeric NOT NULL,
    base_kop bigint,
    amount_kop bigint NOT NULL CHECK (amount_kop >= 0),
    PRIMARY KEY (plot_id, accrual_id, position) INCLUDE (amount_kop),
    FOREIGN KEY (accrual_id, plot_id) REFERENCES accruals (id, plot_id) ON DELETE CASCADE
);

CREATE TABLE payments (
    id uuid PRIMARY KEY,
    association_id uuid NOT NULL,
    external_id text NOT NULL,
    content_hash bytea NOT NULL,
    plot_id uuid NOT NULL,
    date date NOT NULL,
    amount_kop bigint NOT NULL CHECK (amount_kop > 0),
    source text NOT NULL,
    UNIQUE (association_id, external_id),
    UNIQUE (id, plot_id),
    FOREIGN KEY (plot_id, association_id) REFERENCES plots (id, association_id)
);
CREATE INDEX ON payments (plot_id, date, id) INCLUDE (amount_kop);

-- plot_id in both references keeps an allocation within one plot.
CREATE TABLE allocations (
    accrual_id uuid NOT NULL,
    payment_id uuid NOT NULL,
    plot_id uuid NOT NULL,
    amount_kop bigint NOT NULL CHECK (amount_kop > 0),
    PRIMARY KEY (plot_id, accrual_id, payment_id) INCLUDE (amount_kop),
    FOREIGN KEY (accrual_id, plot_id) REFERENCES accruals (id, plot_id),
    FOREIGN KEY (payment_id, plot_id) REFERENCES payments (id, plot_id) ON DELETE CASCADE
);
CREATE INDEX ON allocations (payment_id);

-- The one definition of an outstanding sum. Debts, lists and breakdowns all read it.
CREATE VIEW accrual_balances AS
SELECT
    accruals.id, accruals.plot_id, accruals.period, accruals.period_kind, accruals.item,
    accruals.category, accruals.amount_kop, accruals.due_date, accruals.formula_text,
    accruals.formula_inputs,
    penalty.total_kop AS penalty_kop,
    paid.total_kop AS paid_kop,
    accruals.amount_kop + penalty.total_kop - paid.total_kop AS outstanding_kop
FROM accruals
CROSS JOIN LATERAL (
    SELECT coalesce(sum(amount_kop), 0)::bigint AS total_kop FROM penalties
    WHERE plot_id = accruals.plot_id AND accrual_id = accruals.id
) AS penalty
CROSS JOIN LATERAL (
    SELECT coalesce(sum(amount_kop), 0)::bigint AS total_kop FROM allocations
    WHERE plot_id = accruals.plot_id AND accrual_id = accruals.id
) AS paid;
