DROP TABLE store_transactions;
