-- What the stores have said about each purchase. Coins and Plus are derived from these rows, so
-- receipts and notifications may arrive in any order and any number of times.
CREATE TABLE store_transactions (
    id                    uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    store                 text NOT NULL CHECK (store IN ('apple', 'google')),
    transaction_id        text NOT NULL,
    original_id           text NOT NULL,
    product_id            text NOT NULL,
    quantity              integer NOT NULL CHECK (quantity > 0),
    -- Null until a member claims a purchase that names none.
    user_id               uuid REFERENCES users,
    credited_coins        integer NOT NULL DEFAULT 0 CHECK (credited_coins >= 0),
    expires_at            timestamptz,
    observed_at           timestamptz NOT NULL,
    grace_expires_at      timestamptz,
    grace_observed_at     timestamptz NOT NULL DEFAULT '-infinity',
    -- In thousandths of a percent.
    refund_share          integer NOT NULL DEFAULT 0 CHECK (refund_share BETWEEN 0 AND 100000),
    refund_observed_at    timestamptz NOT NULL DEFAULT '-infinity',
    is_replaced           boolean NOT NULL DEFAULT false,
    needs_acknowledgement boolean NOT NULL,
    UNIQUE (store, transaction_id)
);
CREATE INDEX store_transactions_by_original ON store_transactions (store, original_id);
CREATE INDEX store_transactions_by_user ON store_transactions (user_id);
CREATE INDEX store_transactions_unacknowledged ON store_transactions (id) WHERE needs_acknowledgement;
