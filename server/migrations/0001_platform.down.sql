DROP TABLE idempotency_keys, file_deletions, schedules, channel_presence, server_processes, pending_events;
