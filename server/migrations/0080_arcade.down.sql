DROP TABLE arcade_weekly_bests;
DROP INDEX game_tables_runs_by_host;
