DROP TABLE live_supporters, live_viewers, live_streams;
