DROP TABLE wallet_transactions, gift_sends, gifts, diamond_shards, wallets;
DROP FUNCTION reject_ledger_change;
