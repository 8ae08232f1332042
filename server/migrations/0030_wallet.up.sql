CREATE TABLE wallets (
    user_id uuid PRIMARY KEY REFERENCES users,
    coins   bigint NOT NULL DEFAULT 0 CONSTRAINT wallets_coins_not_negative CHECK (coins >= 0),
    -- Refunded coins that had been spent. The next top-up settles them.
    debt    bigint NOT NULL DEFAULT 0 CHECK (debt >= 0),
    CHECK (NOT (coins > 0 AND debt > 0))
);

-- A member's diamonds are the sum of their rows. One row would make every gift to that member wait
-- for the previous gift's commit.
CREATE TABLE diamond_shards (
    user_id     uuid NOT NULL REFERENCES users,
    shard_index smallint NOT NULL,
    diamonds    bigint NOT NULL CHECK (diamonds >= 0),
    PRIMARY KEY (user_id, shard_index)
) WITH (fillfactor = 50);

CREATE TABLE gifts (
    id            text PRIMARY KEY,
    name          text NOT NULL,
    english_name  text NOT NULL,
    tier          text NOT NULL CHECK (tier IN ('basic', 'premium', 'vip')),
    price_coins   integer NOT NULL CHECK (price_coins > 0),
    animation_key text NOT NULL UNIQUE,
    icon_key      text NOT NULL UNIQUE,
    is_retired    boolean NOT NULL DEFAULT false
);

INSERT INTO gifts (id, name, english_name, tier, price_coins, animation_key, icon_key)
SELECT id, name, english_name, tier, price_coins, 'gift-assets/' || id || '.json', 'gift-assets/' || id || '.png'
FROM (VALUES
    ('finjan', 'فنجال', 'Finjan', 'basic', 10),
    ('dates', 'تمر', 'Dates', 'basic', 30),
    ('rose', 'ورد طائفي', 'Taif rose', 'basic', 50),
    ('misbaha', 'مسبحة', 'Misbaha', 'basic', 80),
    ('dallah', 'دلّة', 'Dallah', 'premium', 150),
    ('mabkhara', 'مبخرة', 'Mabkhara', 'premium', 300),
    ('oud', 'دهن عود', 'Oud oil', 'premium', 500),
    ('sword', 'سيف', 'Sword', 'premium', 900),
    ('tent', 'بيت شعر', 'Bedouin tent', 'vip', 2000),
    ('oasis', 'واحة', 'Oasis', 'vip', 3500),
    ('fort', 'قصر نجدي', 'Najdi fort', 'vip', 6000),
    ('falcon', 'صقر حر', 'Falcon', 'vip', 9999)
) AS catalogue (id, name, english_name, tier, price_coins);

-- The next two tables have no foreign keys: rows of users and gifts are never deleted, and each check
-- would make all concurrent gifts share a lock on the same receiver and the same gift.
CREATE TABLE gift_sends (
    id           uuid PRIMARY KEY,
    request_id   text NOT NULL,
    gift_id      text NOT NULL,
    sender_id    uuid NOT NULL,
    receiver_id  uuid NOT NULL CHECK (receiver_id <> sender_id),
    context_type text NOT NULL,
    context_id   uuid NOT NULL,
    quantity     integer NOT NULL CHECK (quantity > 0),
    coins        integer NOT NULL CHECK (coins > 0),
    created_at   timestamptz NOT NULL,
    UNIQUE (sender_id, request_id)
);
CREATE INDEX gift_sends_by_context ON gift_sends (context_id);

CREATE TABLE wallet_transactions (
    user_id     uuid NOT NULL,
    created_at  timestamptz NOT NULL,
    id          uuid NOT NULL DEFAULT gen_random_uuid(),
    kind        text NOT NULL CHECK (kind IN ('topup', 'gift_out', 'gift_in', 'refund')),
    -- The change of the balance: diamonds for gift_in, and otherwise coins.
    amount      bigint NOT NULL,
    debt_change bigint NOT NULL DEFAULT 0,
    -- The id of a gift_sends row or of a store_transactions row.
    ref         uuid NOT NULL,
    PRIMARY KEY (user_id, created_at, id)
);

CREATE FUNCTION reject_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'table % is append-only', TG_TABLE_NAME;
END $$;

CREATE TRIGGER is_append_only BEFORE UPDATE OR DELETE ON wallet_transactions
    FOR EACH STATEMENT EXECUTE FUNCTION reject_ledger_change();
CREATE TRIGGER is_append_only BEFORE UPDATE OR DELETE ON gift_sends
    FOR EACH STATEMENT EXECUTE FUNCTION reject_ledger_change();
