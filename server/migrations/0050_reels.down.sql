DROP TABLE reel_comments, reel_likes, clip_views, clips, sounds;
