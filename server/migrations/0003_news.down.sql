DROP TABLE news_items;
