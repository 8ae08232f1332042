DROP TABLE game_records, game_seats, game_tables;
